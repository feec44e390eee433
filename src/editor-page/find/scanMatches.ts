import type { Text } from '@codemirror/state';
import type { Match, SearchPattern } from './SearchPattern';

/** In UTF-16 code units. Bounds the memory of a scan and the time between two of its yields. */
export const CHUNK_LENGTH = 16 * 1024;

/** Yields the non-overlapping matches of doc in order, as one array for each chunk of text. */
export function* scanMatches(doc: Text, pattern: SearchPattern): Generator<Match[], void, void> {
  let chunkStart = 0;
  while (chunkStart < doc.length) {
    // The overlap holds a match that starts at the end of the chunk, and the character after that match.
    const text = doc.sliceString(chunkStart, chunkStart + CHUNK_LENGTH + pattern.maxMatchLength + 1);
    const matches: Match[] = [];
    let match = pattern.findMatch(text, 0);
    while (match && match.from < CHUNK_LENGTH) {
      matches.push({ from: chunkStart + match.from, to: chunkStart + match.to });
      match = pattern.findMatch(text, match.to);
    }
    yield matches;
    chunkStart = Math.max(chunkStart + CHUNK_LENGTH, matches[matches.length - 1]?.to ?? 0);
  }
}
