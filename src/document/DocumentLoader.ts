import type { Mutex } from 'async-mutex';
import { MAX_DOCUMENT_BYTE_COUNT } from '../editor-protocol/limits';
import {
  type DocumentContents,
  type DocumentErrorCode,
  type DocumentReference,
  getErrorCode,
} from '../platform/DocumentAccess';
import { createDraft } from './draft';
import { OpenDocument } from './OpenDocument';
import type { SessionContext } from './SessionContext';

export interface LoadListener {
  onOpen: (document: OpenDocument) => void;
  /** Called whenever the state of the document may have changed. */
  onStateChange: () => void;
}

type ReadResult = DocumentContents | DocumentErrorCode;

/** Builds an OpenDocument from a file, its recovered text and its stored preferences. */
export class DocumentLoader {
  private isCancelled = false;
  private isReading = false;

  /** previousKey is the key that the document's data is stored under. It differs after "Locate…". */
  constructor(
    private readonly context: SessionContext,
    private readonly reference: DocumentReference,
    private readonly previousKey: string,
    private readonly listener: LoadListener,
  ) {}

  /** Resolves to null after listener.onOpen, or to the cause of the failure. A cancelled load is offline. */
  async loadDocument(): Promise<DocumentErrorCode | null> {
    const { fileQueues } = this.context;
    const { documentKey } = this.reference;
    if (this.previousKey !== documentKey) await fileQueues.waitForQueuedTasks(this.previousKey);
    const queue = fileQueues.getQueue(documentKey);
    return queue.runExclusive(async () => {
      const readResult = this.isCancelled ? 'offline' : await this.readFile();
      return this.isCancelled ? 'offline' : this.openDocument(readResult, queue);
    });
  }

  cancelLoad(): void {
    this.isCancelled = true;
    // Until this load has the queue, a pending read of an equal bookmark belongs to another session.
    if (this.isReading) this.context.documentAccess.cancelRead(this.reference.bookmark);
  }

  private async readFile(): Promise<ReadResult> {
    this.isReading = true;
    try {
      return await this.context.documentAccess.readDocument(this.reference.bookmark, MAX_DOCUMENT_BYTE_COUNT);
    } catch (error) {
      return getErrorCode(error);
    } finally {
      this.isReading = false;
    }
  }

  private async openDocument(readResult: ReadResult, queue: Mutex): Promise<DocumentErrorCode | null> {
    const { context } = this;
    const { library, recovery, fileQueues } = context;
    const contents = typeof readResult === 'string' ? null : readResult;
    const reference = contents?.reference ?? this.reference;
    const { documentKey } = reference;
    // A located file that is unreadable or binary was probably picked by mistake, so it inherits nothing.
    const previousKey = contents?.isUtf8 ? this.previousKey : this.reference.documentKey;
    fileQueues.assignQueue(documentKey, queue);
    if (previousKey !== documentKey) await library.moveDocument(previousKey, reference);
    const [preferences, [recovered, ...supersededDrafts]] = await Promise.all([
      library.readPreferences(documentKey),
      recovery.findDrafts([previousKey, documentKey]),
    ]);

    const options = { context, queue, preferences, onStateChange: this.listener.onStateChange };
    let document: OpenDocument;
    if (recovered) {
      // The draft is copied because its closed session may still apply a late edit to it.
      const draft = { ...recovered.draft, reference };
      document = new OpenDocument({ ...options, draft, journalId: recovered.journalId });
      await recovery.archiveDrafts(supersededDrafts, documentKey);
      await document.reconcileRecoveredText(readResult);
    } else if (typeof readResult === 'string') {
      return readResult;
    } else {
      document = new OpenDocument({ ...options, draft: createDraft(readResult), journalId: null });
    }

    // Up to here the recovered text is untouched, so a cancelled load leaves it to the next session.
    if (this.isCancelled) return 'offline';
    if (recovered) {
      recovery.releaseDraft(recovered.draft);
      void document.adoptRecoveredText();
    }
    void (contents ? library.addRecent(reference) : library.refreshLists());
    this.listener.onOpen(document);
    return null;
  }
}
