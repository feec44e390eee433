import type { DocumentAccess, DocumentReference } from '../../src/platform/DocumentAccess';
import { callDocumentsEndpoint } from './callDocumentsEndpoint';
import { showOpenPicker, showSavePicker } from './pickers';

const incomingDocumentListeners = new Set<(reference: DocumentReference) => void>();

export const documentAccess: DocumentAccess = {
  async pickDocument() {
    const fileName = await showOpenPicker(await callDocumentsEndpoint('listFileNames'));
    return fileName === null ? null : callDocumentsEndpoint('getReference', fileName);
  },
  async createDocument(suggestedName) {
    const fileName = await showSavePicker(suggestedName);
    return fileName === null ? null : callDocumentsEndpoint('createFile', fileName);
  },
  readDocument: (bookmark, maxByteCount) => callDocumentsEndpoint('readDocument', bookmark, maxByteCount),
  cancelRead: (bookmark) => void callDocumentsEndpoint('cancelRead', bookmark),
  writeDocument: (request) => callDocumentsEndpoint('writeDocument', request),
  releaseDocument: (bookmark) => callDocumentsEndpoint('releaseDocument', bookmark),
  subscribeToIncomingDocuments(listener) {
    incomingDocumentListeners.add(listener);
    return () => incomingDocumentListeners.delete(listener);
  },
};

/** Acts as the file manager's "Open with". */
export async function openFromFileManager(fileName: string): Promise<void> {
  const reference = await callDocumentsEndpoint('getReference', fileName);
  incomingDocumentListeners.forEach((listener) => listener(reference));
}
