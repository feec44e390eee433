import type { DocumentContents } from '../platform/DocumentAccess';
import { type Draft, hasUnsavedText } from './draft';
import { type FileText, joinChunks } from './text/fileText';

export type ContentsKind =
  /** The file holds the draft's unsaved text. */
  | 'currentText'
  /** The file is as the app last read or wrote it. */
  | 'unchanged'
  /** The pending write finished, but its result was not recorded. */
  | 'completedWrite'
  /** The file holds a prefix of the pending write. */
  | 'interruptedWrite'
  | 'externalChange';

/** A decoder reports the bytes of a cut UTF-8 sequence as one to three replacement characters. */
const MAX_CUT_SEQUENCE_LENGTH = 3;

function isEqualText(contents: DocumentContents, fileText: FileText): boolean {
  return (
    contents.isUtf8 &&
    contents.hasByteOrderMark === fileText.hasByteOrderMark &&
    contents.text === joinChunks(fileText.chunks)
  );
}

function isPrefix(contents: DocumentContents, fileText: FileText): boolean {
  const ending = contents.text.slice(-MAX_CUT_SEQUENCE_LENGTH);
  const cutLength = contents.isUtf8 ? 0 : ending.length - ending.replace(/\uFFFD+$/, '').length;
  const prefix = contents.text.slice(0, contents.text.length - cutLength);
  const hasMatchingMark = prefix === '' || contents.hasByteOrderMark === fileText.hasByteOrderMark;
  return hasMatchingMark && joinChunks(fileText.chunks).startsWith(prefix);
}

/** Decides whose text a file holds. */
export function classifyContents(contents: DocumentContents, draft: Draft): ContentsKind {
  const { contentHash, pendingRevision } = draft.fileState;
  if (hasUnsavedText(draft) && isEqualText(contents, draft.revision.fileText)) return 'currentText';
  if (contents.contentHash === contentHash) return 'unchanged';
  if (pendingRevision && isEqualText(contents, pendingRevision.fileText)) return 'completedWrite';
  if (pendingRevision && isPrefix(contents, pendingRevision.fileText)) return 'interruptedWrite';
  return 'externalChange';
}
