import type { DocumentAccess } from '../platform/DocumentAccess';
import type { Storage } from '../storage/Storage';
import type { DocumentLibrary } from './DocumentLibrary';
import type { FileQueues } from './FileQueues';
import type { RecoveryStore } from './recovery/RecoveryStore';

/** The objects that all sessions of a workspace share. */
export interface SessionContext {
  documentAccess: DocumentAccess;
  storage: Storage;
  fileQueues: FileQueues;
  recovery: RecoveryStore;
  library: DocumentLibrary;
}
