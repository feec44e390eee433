import type { FakeDocumentAccess } from '../test/fakes/FakeDocumentAccess';

export const DOCUMENTS_ENDPOINT = '/documents';

/** The methods of FakeDocumentAccess that the browser can call. */
export const DOCUMENT_METHODS = [
  'listFileNames',
  'getReference',
  'createFile',
  'readDocument',
  'cancelRead',
  'writeDocument',
  'releaseDocument',
  'setFault',
] as const satisfies (keyof FakeDocumentAccess)[];

export type DocumentMethod = (typeof DOCUMENT_METHODS)[number];
