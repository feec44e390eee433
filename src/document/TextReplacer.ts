import type { DocumentContents } from '../platform/DocumentAccess';
import { type Draft, getReadOnlyReason, setDraftText } from './draft';
import type { EditorConnection } from './EditorConnection';
import type { FileSynchronizer } from './FileSynchronizer';
import type { SnapshotRecorder } from './history/SnapshotRecorder';
import type { JournalWriter } from './recovery/JournalWriter';
import { createFileText, type FileText } from './text/fileText';

/**
 * Replaces the whole text of an open document. The draft changes only when the page has accepted the new
 * text, and the replaced text becomes a snapshot.
 */
export class TextReplacer {
  constructor(
    private readonly draft: Draft,
    private readonly editor: EditorConnection,
    private readonly file: FileSynchronizer,
    private readonly journal: JournalWriter,
    private readonly recorder: SnapshotRecorder,
    private readonly onTextChange: () => void,
  ) {}

  /** Switches to another app's version of the file, unless the page has an edit in flight. */
  async loadContents(contents: DocumentContents, reason: 'reload' | 'conflictMine'): Promise<void> {
    const { draft } = this;
    const knownHash = draft.fileState.contentHash;
    const fileText = createFileText(contents);
    const readOnlyReason = getReadOnlyReason(contents);
    await this.editor.reloadText(fileText, readOnlyReason !== null, () => {
      const isTextPreserved =
        draft.readOnlyReason === 'notUtf8' ? Promise.resolve(true) : this.recorder.recordDraft(reason);
      draft.readOnlyReason = readOnlyReason;
      setDraftText(draft, fileText);
      // A write that started while the page was answering has made contents stale.
      if (draft.fileState.contentHash === knownHash && draft.fileState.pendingRevision === null) {
        this.file.markSaved(contents.contentHash);
      }
      this.finishReplacement(isTextPreserved);
    });
  }

  /** Rejects, with nothing changed, unless the current text is preserved as a snapshot. */
  async restoreText(fileText: FileText): Promise<void> {
    const { draft } = this;
    const { revision, readOnlyReason } = draft;
    if (readOnlyReason !== null) throw new Error(`Cannot restore: readOnlyReason is ${readOnlyReason}`);
    if (!(await this.recorder.recordDraft('restore'))) {
      throw new Error('Cannot restore: the snapshot of the current text failed');
    }
    const commit = (): void => {
      setDraftText(draft, fileText);
      this.finishReplacement(Promise.resolve(true));
    };
    if (draft.revision !== revision || !(await this.editor.reloadText(fileText, false, commit))) {
      throw new Error(`Cannot restore: the document changed after revision ${revision.sequenceNumber}`);
    }
  }

  private finishReplacement(isTextPreserved: Promise<boolean>): void {
    this.recorder.resetInterval();
    void this.journal.restartJournal(isTextPreserved);
    this.onTextChange();
  }
}
