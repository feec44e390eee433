import type { EditingMode } from '../editor-protocol/configuration';
import type { DocumentErrorCode, DocumentReference } from '../platform/DocumentAccess';

export type ReadOnlyReason = 'notUtf8' | 'notWritable';

export type SaveState =
  | { status: 'clean' }
  | { status: 'dirty' }
  | { status: 'saving' }
  /** Lasts until a save succeeds, through later edits and retries. */
  | { status: 'error'; errorCode: Exclude<DocumentErrorCode, 'conflict'> }
  /** Another app changed the file while the document had unsaved text. Autosave is paused. */
  | { status: 'conflict' };

export interface OpenSessionState {
  phase: 'open';
  reference: DocumentReference;
  editingMode: EditingMode;
  readOnlyReason: ReadOnlyReason | null;
  saveState: SaveState;
  /** False if unsaved text exists only in memory, because the journal could not be written. */
  isRecoverable: boolean;
}

export type SessionState =
  | { phase: 'loading'; reference: DocumentReference }
  | { phase: 'failed'; reference: DocumentReference; errorCode: DocumentErrorCode }
  | OpenSessionState;
