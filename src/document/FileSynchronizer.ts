import type { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { MAX_DOCUMENT_BYTE_COUNT } from '../editor-protocol/limits';
import {
  type DocumentContents,
  type DocumentErrorCode,
  type DocumentReference,
  getErrorCode,
} from '../platform/DocumentAccess';
import { classifyContents } from './classifyContents';
import { createFileState, type Draft, hasUnsavedText } from './draft';
import type { SnapshotRecorder } from './history/SnapshotRecorder';
import type { JournalWriter } from './recovery/JournalWriter';
import type { SessionContext } from './SessionContext';
import type { SaveState } from './sessionState';
import { joinChunks } from './text/fileText';

/** The SHA-256 of zero bytes. */
const EMPTY_CONTENT_HASH = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

type SaveFailure = Extract<SaveState, { status: 'error' | 'conflict' }>;

/** Performs every read and write of an open document's file, in the file's queue. No method rejects. */
export class FileSynchronizer {
  private failure: SaveFailure | null = null;
  private isWriting = false;
  /** A save that has not started yet. */
  private queuedSave: Promise<void> | null = null;

  constructor(
    private readonly draft: Draft,
    private readonly queue: Mutex,
    private readonly journal: JournalWriter,
    private readonly recorder: SnapshotRecorder,
    private readonly context: SessionContext,
    private readonly onStateChange: () => void,
  ) {}

  getSaveState(): SaveState {
    if (this.failure) return this.failure;
    if (this.isWriting) return { status: 'saving' };
    return { status: hasUnsavedText(this.draft) ? 'dirty' : 'clean' };
  }

  /** Requests that arrive during a write share one later write. */
  saveDraft(): Promise<void> {
    this.queuedSave ??= this.queue.runExclusive(() => {
      this.queuedSave = null;
      return this.performSave();
    });
    return this.queuedSave;
  }

  /** Saves, then closes the journal, as one task, so that a reopening session reads after both. */
  closeFile(): Promise<void> {
    return this.queue.runExclusive(async () => {
      if (hasUnsavedText(this.draft)) await this.performSave();
      await this.journal.closeJournal();
      if (hasUnsavedText(this.draft) && this.journal.hasFailed) this.context.recovery.retainDraft(this.draft);
      else this.context.recovery.releaseDraft(this.draft);
    });
  }

  /** Resolves to the file's contents if another app changed them. With unsaved text, that is a conflict. */
  findExternalChange(): Promise<DocumentContents | null> {
    return this.queue.runExclusive(async () => {
      const contents = await this.readFile();
      return contents && !(await this.reconcileContents(contents)) ? contents : null;
    });
  }

  /** Replaces the other app's text, after taking a snapshot of it. Resolves to false if it is not UTF-8. */
  overwriteFile(): Promise<boolean> {
    return this.queue.runExclusive(async () => {
      if (this.failure?.status !== 'conflict') return true;
      const contents = await this.readFile();
      if (!contents) return true;
      // A snapshot holds text, so it cannot preserve these bytes.
      if (!contents.isUtf8) return false;
      await this.recorder.recordFile('conflictTheirs', contents);
      this.draft.fileState = createFileState(contents.contentHash, null);
      this.setFailure(null);
      await this.writeFile();
      return true;
    });
  }

  /** Continues in the empty file that createDocument returned. Joins the queues synchronously. */
  switchFile(reference: DocumentReference): Promise<void> {
    const { fileQueues, recovery, library } = this.context;
    const { documentKey } = reference;
    const earlierTasks = fileQueues.waitForQueuedTasks(documentKey);
    // A session that opens the new file from now on has to wait for the write.
    fileQueues.assignQueue(documentKey, this.queue);
    return this.queue.runExclusive(async () => {
      await earlierTasks;
      const previousReference = this.draft.reference;
      if (documentKey !== previousReference.documentKey) {
        await recovery.archiveDrafts(await recovery.findDrafts([documentKey]), documentKey);
      }
      this.draft.reference = reference;
      this.draft.fileState = createFileState(EMPTY_CONTENT_HASH, null);
      this.setFailure(null);
      await this.writeFile();
      await library.addRecent(reference);
      await library.releaseUnusedBookmarks([previousReference.bookmark]);
    });
  }

  /** Records that the draft's current text is what the file holds. */
  markSaved(contentHash: string): void {
    this.draft.fileState = createFileState(contentHash, this.draft.revision.sequenceNumber);
    this.setFailure(null);
  }

  reportError(errorCode: DocumentErrorCode): void {
    this.setFailure(errorCode === 'conflict' ? { status: 'conflict' } : { status: 'error', errorCode });
  }

  /** Updates the draft's fileState from contents. Resolves to false if they are another app's change. */
  async reconcileContents(contents: DocumentContents): Promise<boolean> {
    const { draft } = this;
    switch (classifyContents(contents, draft)) {
      case 'externalChange':
        draft.fileState = { ...draft.fileState, pendingRevision: null };
        this.setFailure(hasUnsavedText(draft) ? { status: 'conflict' } : null);
        return false;
      case 'unchanged':
        draft.fileState = { ...draft.fileState, pendingRevision: null };
        break;
      case 'currentText':
        this.markSaved(contents.contentHash);
        break;
      case 'completedWrite':
        draft.fileState = createFileState(contents.contentHash, null);
        break;
      case 'interruptedWrite':
        // The prefix could also be another app's deletion.
        await this.recorder.recordFile('interruptedWrite', contents);
        draft.fileState = createFileState(contents.contentHash, null);
        break;
    }
    if (this.failure?.status === 'conflict' || !hasUnsavedText(draft)) this.setFailure(null);
    return true;
  }

  private async performSave(): Promise<void> {
    if (await this.prepareWrite()) await this.writeFile();
    else await this.journal.flush();
  }

  /** Resolves to true if the draft has to be written and may be. */
  private async prepareWrite(): Promise<boolean> {
    if (this.failure?.status === 'conflict') return false;
    // A failed write may have truncated the file, which only a read can tell from another app's change.
    if (this.failure) {
      const contents = await this.readFile();
      if (!contents || !(await this.reconcileContents(contents))) return false;
      if (!contents.isWritable && hasUnsavedText(this.draft)) {
        this.reportError('permissionDenied');
        return false;
      }
    }
    return hasUnsavedText(this.draft);
  }

  private async writeFile(): Promise<void> {
    const { draft } = this;
    const { revision, fileState } = draft;
    draft.fileState = { ...fileState, pendingRevision: revision };
    this.isWriting = true;
    this.onStateChange();
    await this.journal.flush();
    try {
      const contentHash = await this.context.documentAccess.writeDocument({
        bookmark: draft.reference.bookmark,
        text: joinChunks(revision.fileText.chunks),
        hasByteOrderMark: revision.fileText.hasByteOrderMark,
        expectedHash: fileState.contentHash,
        maxByteCount: MAX_DOCUMENT_BYTE_COUNT,
      });
      // The draft stays dirty if an edit replaced draft.revision while writeDocument was pending.
      draft.fileState = createFileState(contentHash, revision.sequenceNumber);
      this.failure = null;
    } catch (error) {
      await this.handleWriteError(getErrorCode(error));
    }
    this.isWriting = false;
    this.onStateChange();
    await this.journal.flush();
  }

  private async handleWriteError(errorCode: DocumentErrorCode): Promise<void> {
    // These two rejections happen before the file changes, so a prefix in the file is not this write's.
    if (errorCode === 'conflict' || errorCode === 'tooLarge') {
      this.draft.fileState = { ...this.draft.fileState, pendingRevision: null };
    }
    if (errorCode !== 'conflict') {
      this.reportError(errorCode);
      return;
    }
    const contents = await this.readFile();
    const isOwnText = contents !== null && (await this.reconcileContents(contents));
    // The other app has undone its change since the write, so a retry will succeed.
    if (isOwnText && hasUnsavedText(this.draft)) this.reportError('ioError');
  }

  private handleReadError(errorCode: DocumentErrorCode): void {
    const { draft } = this;
    // The draft is the only copy of a deleted file's text, so the journal has to keep it.
    if (errorCode === 'notFound' && draft.readOnlyReason === null) {
      draft.fileState = { ...draft.fileState, savedSequenceNumber: null };
    }
    if (hasUnsavedText(draft)) this.reportError(errorCode);
  }

  /** Resolves to null on failure. */
  private async readFile(): Promise<DocumentContents | null> {
    const { documentAccess, fileQueues, library } = this.context;
    const { reference } = this.draft;
    let contents: DocumentContents;
    try {
      contents = await documentAccess.readDocument(reference.bookmark, MAX_DOCUMENT_BYTE_COUNT);
    } catch (error) {
      this.handleReadError(getErrorCode(error));
      return null;
    }
    if (!isEqual(contents.reference, reference)) {
      fileQueues.assignQueue(contents.reference.documentKey, this.queue);
      this.draft.reference = contents.reference;
      this.onStateChange();
      await library.moveDocument(reference.documentKey, contents.reference);
    }
    return contents;
  }

  private setFailure(failure: SaveFailure | null): void {
    this.failure = failure;
    this.onStateChange();
  }
}
