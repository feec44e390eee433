import type { FakeDocumentAccess } from '../../test/fakes/FakeDocumentAccess';
import { type DocumentMethod, DOCUMENTS_ENDPOINT } from '../documentsEndpoint';

/** Calls a method of the FakeDocumentAccess that runs in the preview's server. */
export async function callDocumentsEndpoint<Method extends DocumentMethod>(
  method: Method,
  ...parameters: Parameters<FakeDocumentAccess[Method]>
): Promise<Awaited<ReturnType<FakeDocumentAccess[Method]>>> {
  const response = await fetch(`${DOCUMENTS_ENDPOINT}/${method}`, {
    method: 'POST',
    body: JSON.stringify(parameters),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { code: error.code });
  return result;
}
