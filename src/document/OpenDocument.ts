import type { Mutex } from 'async-mutex';
import type { EditingMode } from '../editor-protocol/configuration';
import type { ChangeSetJson } from '../editor-protocol/events';
import type { DocumentContents, DocumentErrorCode } from '../platform/DocumentAccess';
import { AutosaveTimer } from './AutosaveTimer';
import type { DocumentPreferences } from './DocumentLibrary';
import { type Draft, hasUnsavedText, setDraftText } from './draft';
import { EditorConnection } from './EditorConnection';
import { FileSynchronizer } from './FileSynchronizer';
import { getDefaultEditingMode } from './getDefaultEditingMode';
import { SnapshotRecorder } from './history/SnapshotRecorder';
import { JournalWriter } from './recovery/JournalWriter';
import type { SessionContext } from './SessionContext';
import type { OpenSessionState, ReadOnlyReason } from './sessionState';
import { applyChanges } from './text/applyChanges';
import { createFileText, type FileText } from './text/fileText';

export type ConflictChoice = 'keepMine' | 'loadTheirs' | 'saveCopy';

export interface OpenDocumentOptions {
  context: SessionContext;
  queue: Mutex;
  draft: Draft;
  /** The journal that draft was recovered from, if any. */
  journalId: string | null;
  readOnlyReason: ReadOnlyReason | null;
  preferences: DocumentPreferences;
  /** Called whenever getState may have changed. */
  onStateChange: () => void;
}

export function getReadOnlyReason(contents: DocumentContents): ReadOnlyReason | null {
  if (!contents.isUtf8) return 'notUtf8';
  return contents.isWritable ? null : 'notWritable';
}

/** A loaded document. Routes the page's edits and the user's commands to the file, journal and history. */
export class OpenDocument {
  readonly editor: EditorConnection;
  private readonly context: SessionContext;
  private readonly draft: Draft;
  private readonly journal: JournalWriter;
  private readonly recorder: SnapshotRecorder;
  private readonly file: FileSynchronizer;
  private readonly autosave = new AutosaveTimer(() => void this.saveDocument());
  private readonly onStateChange: () => void;
  private readOnlyReason: ReadOnlyReason | null;
  private chosenEditingMode: EditingMode | null;
  private isSavingAs = false;
  private isClosed = false;

  constructor(options: OpenDocumentOptions) {
    const { context, queue, draft, journalId, preferences, onStateChange } = options;
    this.context = context;
    this.draft = draft;
    this.onStateChange = onStateChange;
    this.readOnlyReason = options.readOnlyReason;
    this.chosenEditingMode = preferences.editingMode;
    this.journal = new JournalWriter(draft, context.storage.journals, journalId, onStateChange);
    this.recorder = new SnapshotRecorder(draft, context.storage.snapshots);
    this.file = new FileSynchronizer(draft, queue, this.journal, this.recorder, context, onStateChange);
    this.editor = new EditorConnection(
      {
        getEditorText: () => ({
          fileText: draft.revision.fileText,
          isReadOnly: this.readOnlyReason !== null,
        }),
        applyEdit: (changes, isReplaceAll) => this.applyEdit(changes, isReplaceAll),
      },
      preferences.position,
    );
  }

  getState(): OpenSessionState {
    const { reference } = this.draft;
    return {
      phase: 'open',
      reference,
      editingMode: this.chosenEditingMode ?? getDefaultEditingMode(reference.displayName),
      readOnlyReason: this.readOnlyReason,
      saveState: this.file.getSaveState(),
      isRecoverable: !(this.journal.hasFailed && hasUnsavedText(this.draft)),
    };
  }

  /** Compares a recovered draft with the outcome of the load's read. Call inside the file's queue. */
  async reconcileRecoveredText(readResult: DocumentContents | DocumentErrorCode): Promise<void> {
    if (typeof readResult === 'string') {
      this.file.reportError(readResult);
    } else if ((await this.file.reconcileContents(readResult)) && hasUnsavedText(this.draft)) {
      if (readResult.isUtf8) await this.recorder.recordFile('opened', readResult);
      if (!readResult.isWritable) this.file.reportError('permissionDenied');
    }
    if (typeof readResult !== 'string' && !hasUnsavedText(this.draft)) {
      this.readOnlyReason = getReadOnlyReason(readResult);
    }
    await this.journal.flush();
  }

  async saveDocument(): Promise<void> {
    this.autosave.cancelSave();
    await Promise.all([this.file.saveDraft(), this.writePosition()]);
  }

  async closeDocument(): Promise<void> {
    this.isClosed = true;
    this.autosave.cancelSave();
    this.editor.stopWaitingForReload();
    const lease = this.context.library.acquireLease(() => this.draft.reference);
    await Promise.all([this.file.closeFile(), this.writePosition()]);
    await this.context.library.releaseLease(lease);
  }

  async checkForExternalChange(): Promise<void> {
    // The save dialog can replace this document's own file with an empty one, which must not be loaded.
    if (this.isSavingAs || this.isClosed) return;
    const contents = await this.file.findExternalChange();
    if (contents && !hasUnsavedText(this.draft)) await this.loadContents(contents, 'reload');
    // An edit that made the page refuse the reload becomes a conflict here.
    if (hasUnsavedText(this.draft)) await this.saveDocument();
  }

  async saveAs(): Promise<void> {
    if (this.isSavingAs || this.readOnlyReason === 'notUtf8') return;
    this.isSavingAs = true;
    try {
      const reference = await this.context.documentAccess.createDocument(this.draft.reference.displayName);
      if (!reference) return;
      await this.file.switchFile(reference);
    } finally {
      this.isSavingAs = false;
    }
    this.recorder.resetInterval();
    if (this.readOnlyReason !== null) {
      this.readOnlyReason = null;
      this.editor.loadText();
      this.onStateChange();
    }
    if (this.chosenEditingMode) this.setEditingMode(this.chosenEditingMode);
    await (this.isClosed ? this.closeDocument() : this.writePosition());
  }

  async resolveConflict(choice: ConflictChoice): Promise<void> {
    if (this.file.getSaveState().status !== 'conflict') return;
    if (choice === 'loadTheirs') {
      const contents = await this.file.findExternalChange();
      if (contents) await this.loadContents(contents, 'conflictMine');
      else await this.saveDocument();
      return;
    }
    // A file that is no longer UTF-8 is never overwritten, so keepMine then falls back to a copy.
    if (choice === 'keepMine' && (await this.file.overwriteFile())) return;
    // If the dialog fails, the conflict remains and the user can choose again.
    await this.saveAs().catch(() => undefined);
  }

  setEditingMode(editingMode: EditingMode): void {
    this.chosenEditingMode = editingMode;
    this.onStateChange();
    void this.context.library.writeEditingMode(this.draft.reference.documentKey, editingMode);
  }

  async restoreSnapshot(id: number): Promise<void> {
    const { documentKey } = this.draft.reference;
    const fileText = createFileText(await this.context.storage.snapshots.readSnapshot(documentKey, id));
    if (this.readOnlyReason !== null) {
      throw new Error(`Cannot restore snapshot ${id}: readOnlyReason is ${this.readOnlyReason}`);
    }
    const { revision } = this.draft;
    if (!(await this.recorder.recordDraft('restore'))) {
      throw new Error(`Cannot restore snapshot ${id}: the snapshot of the current text failed`);
    }
    const isAccepted =
      this.draft.revision === revision &&
      !this.isClosed &&
      (await this.editor.reloadText({ fileText, isReadOnly: false }, () =>
        this.replaceText(fileText, Promise.resolve(true)),
      ));
    if (!isAccepted) throw new Error(`Cannot restore snapshot ${id}: the document changed meanwhile`);
    await this.saveDocument();
  }

  private applyEdit(changes: ChangeSetJson, isReplaceAll: boolean): void {
    this.recorder.recordBeforeEdit(changes, isReplaceAll);
    setDraftText(this.draft, applyChanges(this.draft.revision.fileText, changes));
    this.journal.appendEdit(changes);
    this.handleTextChange();
  }

  private async loadContents(contents: DocumentContents, reason: 'reload' | 'conflictMine'): Promise<void> {
    if (this.isClosed || this.isSavingAs) return;
    const { fileState } = this.draft;
    const fileText = createFileText(contents);
    const readOnlyReason = getReadOnlyReason(contents);
    await this.editor.reloadText({ fileText, isReadOnly: readOnlyReason !== null }, () => {
      const isTextPreserved =
        this.readOnlyReason === 'notUtf8' ? Promise.resolve(true) : this.recorder.recordDraft(reason);
      // A write that started while the page was answering has made contents stale.
      const isCurrent = this.draft.fileState.contentHash === fileState.contentHash;
      this.readOnlyReason = readOnlyReason;
      this.replaceText(fileText, isTextPreserved, isCurrent ? contents.contentHash : undefined);
    });
  }

  /** contentHash is given if the file holds fileText. */
  private replaceText(fileText: FileText, isTextPreserved: Promise<boolean>, contentHash?: string): void {
    setDraftText(this.draft, fileText);
    if (contentHash !== undefined) this.file.markSaved(contentHash);
    this.recorder.resetInterval();
    void this.journal.restartJournal(isTextPreserved);
    this.handleTextChange();
  }

  private handleTextChange(): void {
    this.onStateChange();
    // Messages that the page posted before the close can arrive after it.
    if (this.isClosed) void this.closeDocument();
    else if (hasUnsavedText(this.draft)) this.autosave.scheduleSave();
  }

  private writePosition(): Promise<void> {
    return this.context.library.writePosition(this.draft.reference.documentKey, this.editor.position);
  }
}
