import type { DocumentContents, DocumentReference } from '../platform/DocumentAccess';
import type { ReadOnlyReason } from './sessionState';
import { createFileText, type FileText } from './text/fileText';

export interface Revision {
  /** Increases with every change of the draft's text. Unlike the page's numbers, it survives a reload. */
  readonly sequenceNumber: number;
  readonly fileText: FileText;
}

/** What the app knows about the contents of a file. */
export interface FileState {
  /** The hash of the file when the app last read or wrote it. */
  readonly contentHash: string;
  /** The revision that has contentHash, or null if there is none or the file was deleted. */
  readonly savedSequenceNumber: number | null;
  /** The text of a write that started and has not succeeded. The file may hold a prefix of it. */
  readonly pendingRevision: Revision | null;
}

/** The mutable state that the collaborators of an open document share, and that the journal stores. */
export interface Draft {
  reference: DocumentReference;
  revision: Revision;
  fileState: FileState;
  readOnlyReason: ReadOnlyReason | null;
  /** Milliseconds since the epoch. */
  editedAtMs: number;
}

export function createFileState(contentHash: string, savedSequenceNumber: number | null): FileState {
  return { contentHash, savedSequenceNumber, pendingRevision: null };
}

export function getReadOnlyReason(contents: DocumentContents): ReadOnlyReason | null {
  if (!contents.isUtf8) return 'notUtf8';
  return contents.isWritable ? null : 'notWritable';
}

export function createDraft(contents: DocumentContents): Draft {
  return {
    reference: contents.reference,
    revision: { sequenceNumber: 0, fileText: createFileText(contents) },
    fileState: createFileState(contents.contentHash, 0),
    readOnlyReason: getReadOnlyReason(contents),
    editedAtMs: Date.now(),
  };
}

export function setDraftText(draft: Draft, fileText: FileText): void {
  draft.revision = { sequenceNumber: draft.revision.sequenceNumber + 1, fileText };
  draft.editedAtMs = Date.now();
}

export function hasUnsavedText(draft: Draft): boolean {
  return draft.revision.sequenceNumber !== draft.fileState.savedSequenceNumber;
}
