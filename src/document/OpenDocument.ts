import type { Mutex } from 'async-mutex';
import type { EditingMode } from '../editor-protocol/configuration';
import type { ChangeSetJson } from '../editor-protocol/events';
import type { DocumentContents, DocumentErrorCode } from '../platform/DocumentAccess';
import { AutosaveTimer } from './AutosaveTimer';
import type { DocumentPreferences } from './DocumentLibrary';
import { type Draft, getReadOnlyReason, hasUnsavedText, setDraftText } from './draft';
import { EditorConnection } from './EditorConnection';
import { FileSynchronizer } from './FileSynchronizer';
import { getDefaultEditingMode } from './getDefaultEditingMode';
import { SnapshotRecorder } from './history/SnapshotRecorder';
import { JournalWriter } from './recovery/JournalWriter';
import type { SessionContext } from './SessionContext';
import type { OpenSessionState } from './sessionState';
import { applyChanges } from './text/applyChanges';
import { createFileText } from './text/fileText';
import { TextReplacer } from './TextReplacer';

export type ConflictChoice = 'keepMine' | 'loadTheirs' | 'saveCopy';

export interface OpenDocumentOptions {
  context: SessionContext;
  queue: Mutex;
  draft: Draft;
  /** The journal that draft was recovered from, if any. */
  journalId: string | null;
  preferences: DocumentPreferences;
  /** Called whenever getState may have changed. */
  onStateChange: () => void;
}

/** A loaded document. Routes the page's edits and the user's commands to the file, journal and history. */
export class OpenDocument {
  readonly editor: EditorConnection;
  private readonly context: SessionContext;
  private readonly draft: Draft;
  private readonly journal: JournalWriter;
  private readonly recorder: SnapshotRecorder;
  private readonly file: FileSynchronizer;
  private readonly replacer: TextReplacer;
  private readonly autosave = new AutosaveTimer(() => void this.saveDocument());
  private readonly onStateChange: () => void;
  private chosenEditingMode: EditingMode | null;
  private isSavingAs = false;
  private isClosed = false;

  constructor({ context, queue, draft, journalId, preferences, onStateChange }: OpenDocumentOptions) {
    this.context = context;
    this.draft = draft;
    this.onStateChange = onStateChange;
    this.chosenEditingMode = preferences.editingMode;
    this.journal = new JournalWriter(draft, context.storage.journals, journalId, onStateChange);
    this.recorder = new SnapshotRecorder(draft, context.storage.snapshots);
    this.file = new FileSynchronizer(draft, queue, this.journal, this.recorder, context, onStateChange);
    this.editor = new EditorConnection(draft, preferences.position, (changes, isReplaceAll) =>
      this.applyEdit(changes, isReplaceAll),
    );
    this.replacer = new TextReplacer(draft, this.editor, this.file, this.journal, this.recorder, () =>
      this.handleTextChange(),
    );
  }

  getState(): OpenSessionState {
    const { reference, readOnlyReason } = this.draft;
    return {
      phase: 'open',
      reference,
      editingMode: this.chosenEditingMode ?? getDefaultEditingMode(reference.displayName),
      readOnlyReason,
      saveState: this.file.getSaveState(),
      isRecoverable: !(this.journal.hasFailed && hasUnsavedText(this.draft)),
    };
  }

  /** Compares a recovered draft with the outcome of the load's read. Call inside the file's queue. */
  async reconcileRecoveredText(readResult: DocumentContents | DocumentErrorCode): Promise<void> {
    if (typeof readResult === 'string') {
      this.file.reportError(readResult);
      return;
    }
    const isLastSavedText = readResult.contentHash === this.draft.fileState.contentHash;
    if (!(await this.file.reconcileContents(readResult))) return;
    if (!hasUnsavedText(this.draft)) {
      this.draft.readOnlyReason = getReadOnlyReason(readResult);
    } else if (!readResult.isWritable) {
      this.file.reportError('permissionDenied');
    } else if (isLastSavedText) {
      await this.recorder.recordFile('opened', readResult);
    }
  }

  /** Takes over the recovered journal, and saves its text unless that needs the user's attention. */
  adoptRecoveredText(): Promise<void> {
    return this.file.getSaveState().status === 'dirty' ? this.file.saveDraft() : this.journal.flush();
  }

  async saveDocument(): Promise<void> {
    this.autosave.cancelSave();
    await Promise.all([this.file.saveDraft(), this.writePosition()]);
  }

  async closeDocument(): Promise<void> {
    this.isClosed = true;
    this.autosave.cancelSave();
    this.editor.closeConnection();
    const lease = this.context.library.acquireLease(() => this.draft.reference);
    await Promise.all([this.file.closeFile(), this.writePosition()]);
    await this.context.library.releaseLease(lease);
  }

  async checkForExternalChange(): Promise<void> {
    // The save dialog can replace this document's own file with an empty one, which must not be loaded.
    if (this.isSavingAs || this.isClosed) return;
    const contents = await this.file.findExternalChange();
    if (this.isSavingAs || this.isClosed) return;
    if (contents && !hasUnsavedText(this.draft)) await this.replacer.loadContents(contents, 'reload');
    // An edit that made the page refuse the reload becomes a conflict here.
    if (hasUnsavedText(this.draft)) await this.saveDocument();
  }

  async saveAs(): Promise<void> {
    if (this.isSavingAs || this.draft.readOnlyReason === 'notUtf8') return;
    this.isSavingAs = true;
    try {
      await this.recordBeforeSaveDialog();
      const reference = await this.context.documentAccess.createDocument(this.draft.reference.displayName);
      if (!reference) return;
      // If the document was closed while the dialog was open, the new file needs its own close.
      await Promise.all([this.file.switchFile(reference), this.isClosed && this.closeDocument()]);
    } finally {
      this.isSavingAs = false;
    }
    this.recorder.resetInterval();
    if (this.draft.readOnlyReason !== null) {
      this.draft.readOnlyReason = null;
      this.editor.loadText();
      this.onStateChange();
    }
    if (this.chosenEditingMode) this.setEditingMode(this.chosenEditingMode);
    await this.writePosition();
  }

  async resolveConflict(choice: ConflictChoice): Promise<void> {
    if (this.file.getSaveState().status !== 'conflict') return;
    if (choice === 'loadTheirs') {
      const contents = await this.file.findExternalChange();
      await (contents ? this.replacer.loadContents(contents, 'conflictMine') : this.saveDocument());
      return;
    }
    // A file that is no longer UTF-8 is never overwritten, so keepMine then falls back to a copy.
    if (choice === 'keepMine' && (await this.file.overwriteFile())) return;
    await this.saveAs();
  }

  setEditingMode(editingMode: EditingMode): void {
    this.chosenEditingMode = editingMode;
    this.onStateChange();
    void this.context.library.writeEditingMode(this.draft.reference.documentKey, editingMode);
  }

  async restoreSnapshot(id: number): Promise<void> {
    const storedText = await this.context.storage.snapshots.readSnapshot(
      this.draft.reference.documentKey,
      id,
    );
    await this.replacer.restoreText(createFileText(storedText));
    await this.saveDocument();
  }

  /** The dialog empties this document's own file if the user chooses to replace it. */
  private async recordBeforeSaveDialog(): Promise<void> {
    if (this.file.getSaveState().status === 'conflict') {
      const contents = await this.file.findExternalChange();
      if (contents?.isUtf8) await this.recorder.recordFile('conflictTheirs', contents);
    }
    await this.recorder.recordDraft('periodic');
  }

  private applyEdit(changes: ChangeSetJson, isReplaceAll: boolean): void {
    this.recorder.recordBeforeEdit(changes, isReplaceAll);
    setDraftText(this.draft, applyChanges(this.draft.revision.fileText, changes));
    this.journal.appendEdit(changes);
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
