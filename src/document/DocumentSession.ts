import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentCommand } from '../editor-protocol/commands';
import type { EditingMode } from '../editor-protocol/configuration';
import type { EditorEvent } from '../editor-protocol/events';
import type { DocumentReference } from '../platform/DocumentAccess';
import type { SnapshotSummary } from '../storage/SnapshotRepository';
import type { DocumentLease } from './DocumentLibrary';
import { DocumentLoader } from './DocumentLoader';
import type { ConflictChoice, OpenDocument } from './OpenDocument';
import type { SessionContext } from './SessionContext';
import type { SessionState } from './sessionState';

export type { ConflictChoice };

let sessionCount = 0;

/**
 * One opening of one document, from its load to its close. Commands do nothing unless the phase is open, and
 * reject only where noted.
 */
export class DocumentSession {
  readonly id = ++sessionCount;
  /** A keystroke updates it only if the save state changes. */
  readonly store: StoreApi<SessionState>;
  private readonly loader: DocumentLoader;
  private readonly lease: DocumentLease;
  private readonly loading: Promise<void>;
  private document: OpenDocument | null = null;
  private page: { sendCommand: (command: DocumentCommand) => void } | null = null;

  /** Use Workspace.openDocument. previousKey differs from reference.documentKey after "Locate…". */
  constructor(
    private readonly context: SessionContext,
    reference: DocumentReference,
    previousKey: string,
  ) {
    this.store = createStore<SessionState>(() => ({ phase: 'loading', reference }));
    this.lease = context.library.acquireLease(() => this.store.getState().reference);
    this.loader = new DocumentLoader(context, reference, previousKey, {
      onOpen: (document) => this.attachDocument(document),
      onStateChange: () => this.publishState(),
    });
    this.loading = this.loadDocument();
  }

  /** Resolves when the phase is no longer loading. */
  whenLoaded(): Promise<void> {
    return this.loading;
  }

  /** Call after each ready event of the page. Returns the function that disconnects it. */
  connectEditor(sendCommand: (command: DocumentCommand) => void): () => void {
    const page = { sendCommand };
    this.page = page;
    this.document?.editor.connectPage(sendCommand);
    return () => {
      if (this.page !== page) return;
      this.page = null;
      this.document?.editor.disconnectPage();
    };
  }

  /** Ignores the events of other sessions. An edit that arrives after the close is still saved. */
  handleEditorEvent(event: EditorEvent): void {
    this.document?.editor.handleEvent(event);
  }

  /** Also stores the position. Uses no timer, because Android stops timers in the background. */
  async saveDocument(): Promise<void> {
    await this.document?.saveDocument();
  }

  /** Reloads a clean document that another app changed, or reports a conflict. */
  async checkForExternalChange(): Promise<void> {
    await this.document?.checkForExternalChange();
  }

  /** Continues in a new file. Rejects if createDocument does. */
  async saveAs(): Promise<void> {
    await this.document?.saveAs();
  }

  /** Rejects if a choice needs createDocument and that rejects. The conflict then remains. */
  async resolveConflict(choice: ConflictChoice): Promise<void> {
    await this.document?.resolveConflict(choice);
  }

  setEditingMode(editingMode: EditingMode): void {
    this.document?.setEditingMode(editingMode);
  }

  /** Newest first. Rejects on failure. */
  listSnapshots(): Promise<SnapshotSummary[]> {
    return this.context.storage.snapshots.listSnapshots(this.getDocumentKey());
  }

  /** The text has the file's own line endings. Rejects on failure. */
  async readSnapshotText(id: number): Promise<string> {
    return (await this.context.storage.snapshots.readSnapshot(this.getDocumentKey(), id)).text;
  }

  /** Takes a snapshot of the current text first. Rejects on failure and for a read-only document. */
  async restoreSnapshot(id: number): Promise<void> {
    if (!this.document) throw new Error(`Cannot restore snapshot ${id}: the document is not open`);
    await this.document.restoreSnapshot(id);
  }

  /** Rejects on failure. */
  deleteSnapshot(id: number): Promise<void> {
    return this.context.storage.snapshots.deleteSnapshot(this.getDocumentKey(), id);
  }

  /** Use Workspace.closeDocument. The final save joins the file's queue synchronously. */
  async closeSession(): Promise<void> {
    this.loader.cancelLoad();
    await (this.document?.closeDocument() ?? this.loading);
    await this.context.library.releaseLease(this.lease);
  }

  private async loadDocument(): Promise<void> {
    const errorCode = await this.loader.loadDocument();
    if (errorCode === null) return;
    this.store.setState({ phase: 'failed', reference: this.store.getState().reference, errorCode }, true);
  }

  private attachDocument(document: OpenDocument): void {
    this.document = document;
    if (this.page) document.editor.connectPage(this.page.sendCommand);
    this.publishState();
  }

  private publishState(): void {
    const state = this.document?.getState();
    if (state && !isEqual(state, this.store.getState())) this.store.setState(state, true);
  }

  private getDocumentKey(): string {
    return this.store.getState().reference.documentKey;
  }
}
