import type { Text } from '@codemirror/state';
import type { Task } from '../../text/runInSlices';
import { MatchList } from './MatchList';
import { CHUNK_LENGTH, scanMatches } from './scanMatches';
import type { SearchPattern } from './SearchPattern';

/** Applies only to documents of more than LARGE_DOCUMENT_BYTE_COUNT. */
const MAX_MATCH_COUNT = 10_000;
export const LARGE_DOCUMENT_BYTE_COUNT = 5 * 1024 * 1024;

function* isLargeDocument(doc: Text): Task<boolean> {
  if (doc.length > LARGE_DOCUMENT_BYTE_COUNT) return true;
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (let offset = 0; offset < doc.length; offset += CHUNK_LENGTH) {
    byteCount += encoder.encode(doc.sliceString(offset, offset + CHUNK_LENGTH)).length;
    yield;
  }
  return byteCount > LARGE_DOCUMENT_BYTE_COUNT;
}

export function* collectMatches(doc: Text, pattern: SearchPattern): Task<MatchList> {
  const startOffsets: number[] = [];
  const endOffsets: number[] = [];
  for (const matches of scanMatches(doc, pattern)) {
    for (const { from, to } of matches) {
      if (startOffsets.length === MAX_MATCH_COUNT && (yield* isLargeDocument(doc))) {
        return new MatchList(startOffsets, endOffsets, true);
      }
      startOffsets.push(from);
      endOffsets.push(to);
    }
    yield;
  }
  return new MatchList(startOffsets, endOffsets);
}
