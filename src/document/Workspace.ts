import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentAccess, DocumentReference } from '../platform/DocumentAccess';
import type { RecentDocument } from '../storage/RecentRepository';
import type { Storage } from '../storage/Storage';
import { DocumentLibrary, type LibraryLists } from './DocumentLibrary';
import { DocumentSession } from './DocumentSession';
import { FileQueues } from './FileQueues';
import { type RecoveredDocument, RecoveryStore } from './recovery/RecoveryStore';
import type { SessionContext } from './SessionContext';

export type { RecentDocument, RecoveredDocument };

export interface WorkspaceState extends LibraryLists {
  session: DocumentSession | null;
}

/** The open document and the library. Lives as long as the app. No method rejects. */
export class Workspace {
  readonly store: StoreApi<WorkspaceState> = createStore<WorkspaceState>(() => ({
    session: null,
    recents: [],
    recoveredDocuments: [],
  }));
  private readonly context: SessionContext;

  constructor({ documentAccess, storage }: { documentAccess: DocumentAccess; storage: Storage }) {
    const recovery = new RecoveryStore(storage);
    const library = new DocumentLibrary(documentAccess, storage, recovery, (lists) =>
      this.store.setState(lists),
    );
    this.context = { documentAccess, storage, recovery, library, fileQueues: new FileQueues() };
  }

  /** Needed once, at launch. The workspace refreshes the lists after its own changes. */
  refreshLibrary(): Promise<void> {
    return this.context.library.refreshLists();
  }

  /** Closes any open session and starts loading reference, with its recovered text if it has any. */
  openDocument(reference: DocumentReference): DocumentSession {
    return this.replaceSession(reference, reference.documentKey);
  }

  /** Opens located, which takes over the recent, position, mode, versions and recovered text of missing. */
  relocateDocument(missing: DocumentReference, located: DocumentReference): DocumentSession {
    return this.replaceSession(located, missing.documentKey);
  }

  /** Sets session to null synchronously. Resolves once the document is saved or listed as recovered. */
  async closeDocument(): Promise<void> {
    const closing = this.store.getState().session?.closeSession();
    this.store.setState({ session: null });
    await closing;
  }

  /** Keeps the file, its versions and its recovered text. */
  removeRecent(documentKey: string): Promise<void> {
    return this.context.library.removeRecent(documentKey);
  }

  /** Turns the recovered text of reference into a version, so that it is no longer offered or restored. */
  async dismissRecoveredText({ documentKey, bookmark }: DocumentReference): Promise<void> {
    const { recovery, library } = this.context;
    await recovery.archiveDrafts(await recovery.findDrafts([documentKey]), documentKey);
    await library.refreshLists();
    await library.releaseUnusedBookmarks([bookmark]);
  }

  private replaceSession(reference: DocumentReference, previousKey: string): DocumentSession {
    void this.store.getState().session?.closeSession();
    const session = new DocumentSession(this.context, reference, previousKey);
    this.store.setState({ session });
    return session;
  }
}
