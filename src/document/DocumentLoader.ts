import type { Mutex } from 'async-mutex';
import { MAX_DOCUMENT_BYTE_COUNT } from '../editor-protocol/limits';
import {
  type DocumentContents,
  type DocumentErrorCode,
  type DocumentReference,
  getErrorCode,
} from '../platform/DocumentAccess';
import { createDraft } from './draft';
import { getReadOnlyReason, OpenDocument } from './OpenDocument';
import type { SessionContext } from './SessionContext';

/** Builds an OpenDocument from a file, its recovered text and its stored preferences. */
export class DocumentLoader {
  private isCancelled = false;
  private isReading = false;

  /** previousKey is the key that the document's data is stored under. It differs after "Locate…". */
  constructor(
    private readonly context: SessionContext,
    private readonly reference: DocumentReference,
    private readonly previousKey: string,
    private readonly onStateChange: () => void,
  ) {}

  /** Never rejects. A cancelled load yields offline, or a document that the caller has to close. */
  async loadDocument(): Promise<OpenDocument | DocumentErrorCode> {
    const { fileQueues } = this.context;
    const { documentKey } = this.reference;
    if (this.previousKey !== documentKey) await fileQueues.getQueue(this.previousKey).waitForUnlock();
    const queue = fileQueues.getQueue(documentKey);
    return queue.runExclusive(async () => {
      const readResult = this.isCancelled ? 'offline' : await this.readFile();
      return this.isCancelled ? 'offline' : this.createDocument(readResult, queue);
    });
  }

  cancelLoad(): void {
    this.isCancelled = true;
    // Until this load has the queue, a pending read of an equal bookmark belongs to another session.
    if (this.isReading) this.context.documentAccess.cancelRead(this.reference.bookmark);
  }

  private async readFile(): Promise<DocumentContents | DocumentErrorCode> {
    this.isReading = true;
    try {
      return await this.context.documentAccess.readDocument(this.reference.bookmark, MAX_DOCUMENT_BYTE_COUNT);
    } catch (error) {
      return getErrorCode(error);
    } finally {
      this.isReading = false;
    }
  }

  private async createDocument(
    readResult: DocumentContents | DocumentErrorCode,
    queue: Mutex,
  ): Promise<OpenDocument | DocumentErrorCode> {
    const { context, onStateChange } = this;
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
    const options = { context, queue, preferences, onStateChange, journalId: null, readOnlyReason: null };
    if (contents) void library.addRecent(reference);
    if (!recovered) {
      if (typeof readResult === 'string') return readResult;
      const readOnlyReason = getReadOnlyReason(readResult);
      return new OpenDocument({ ...options, draft: createDraft(readResult), readOnlyReason });
    }

    // The draft is copied because its closed session may still apply a late edit to it.
    const draft = { ...recovered.draft, reference };
    recovery.releaseDraft(recovered.draft);
    await recovery.archiveDrafts(supersededDrafts, documentKey);
    const document = new OpenDocument({ ...options, draft, journalId: recovered.journalId });
    await document.reconcileRecoveredText(readResult);
    return document;
  }
}
