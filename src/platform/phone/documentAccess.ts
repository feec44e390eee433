import NativeDocumentAccess from '../../../modules/document-access/src/NativeDocumentAccess';
import type { DocumentAccess, DocumentContents, DocumentReference, WriteRequest } from '../DocumentAccess';

/** A cloud provider without a connection can block a read indefinitely. */
const READ_TIMEOUT_MS = 60_000;

async function readDocument(bookmark: string, maxByteCount: number): Promise<DocumentContents> {
  const timeoutId = setTimeout(() => NativeDocumentAccess.cancelRead(bookmark), READ_TIMEOUT_MS);
  try {
    return await NativeDocumentAccess.readDocument(bookmark, maxByteCount);
  } finally {
    clearTimeout(timeoutId);
  }
}

function writeDocument(request: WriteRequest): Promise<string> {
  // On iOS, React Native drops a leading U+FEFF from string arguments, so those are passed as a count.
  const leadingMarkCount = request.text.search(/[^\uFEFF]|$/);
  return NativeDocumentAccess.writeDocument(
    request.bookmark,
    request.text.slice(leadingMarkCount),
    leadingMarkCount + (request.hasByteOrderMark ? 1 : 0),
    request.expectedHash,
    request.maxByteCount,
  );
}

const incomingDocumentListeners = new Set<(reference: DocumentReference) => void>();

async function dispatchIncomingDocuments(): Promise<void> {
  for (const reference of await NativeDocumentAccess.takeIncomingDocuments()) {
    // The listeners are read after the await, so a listener that was replaced meanwhile loses no file.
    incomingDocumentListeners.forEach((listener) => listener(reference));
  }
}

function subscribeToIncomingDocuments(listener: (reference: DocumentReference) => void): () => void {
  incomingDocumentListeners.add(listener);
  const subscription = NativeDocumentAccess.onIncomingDocument(dispatchIncomingDocuments);
  // The file that launched the app was queued before JavaScript started.
  void dispatchIncomingDocuments();
  return () => {
    subscription.remove();
    incomingDocumentListeners.delete(listener);
  };
}

export const documentAccess: DocumentAccess = {
  pickDocument: () => NativeDocumentAccess.pickDocument(),
  createDocument: (suggestedName) => NativeDocumentAccess.createDocument(suggestedName),
  readDocument,
  cancelRead: (bookmark) => NativeDocumentAccess.cancelRead(bookmark),
  writeDocument,
  releaseDocument: (bookmark) => NativeDocumentAccess.releaseDocument(bookmark),
  subscribeToIncomingDocuments,
};
