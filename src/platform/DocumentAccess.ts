export interface DocumentReference {
  /** The system's persistent access token. Two bookmarks of one file can differ. */
  bookmark: string;
  /** Identifies the file. */
  documentKey: string;
  displayName: string;
  /** The name of the containing directory or provider. Empty if the system does not report one. */
  locationLabel: string;
}

export interface DocumentContents {
  /** Refreshed: any field can differ from the reference that was read, if the file was moved or renamed. */
  reference: DocumentReference;
  /** Without the byte order mark. If isUtf8 is false, invalid sequences and NULs are U+FFFD. */
  text: string;
  /** False if the bytes are invalid UTF-8 or contain a NUL. */
  isUtf8: boolean;
  hasByteOrderMark: boolean;
  isWritable: boolean;
  /** The SHA-256 of the file's bytes, in hexadecimal. */
  contentHash: string;
}

export interface WriteRequest {
  bookmark: string;
  text: string;
  hasByteOrderMark: boolean;
  /** The write rejects with conflict unless the file has this contentHash. null skips the comparison. */
  expectedHash: string | null;
  /** The write rejects with tooLarge, before it changes the file, if the encoded text exceeds this. */
  maxByteCount: number;
}

/** Access to the user's files. Every rejection is an Error whose code is a DocumentErrorCode. */
export interface DocumentAccess {
  /** Shows the system's picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<DocumentReference | null>;
  /** Shows the system's save dialog and creates an empty file. Resolves to null if the user cancels. */
  createDocument(suggestedName: string): Promise<DocumentReference | null>;
  readDocument(bookmark: string, maxByteCount: number): Promise<DocumentContents>;
  /** Makes a pending readDocument of bookmark reject with offline. */
  cancelRead(bookmark: string): void;
  /** Resolves to the new contentHash. After a rejection, the file may hold a prefix of the text. */
  writeDocument(request: WriteRequest): Promise<string>;
  /** Gives up the persistent access of bookmark. On Android, all bookmarks of one file are equal. */
  releaseDocument(bookmark: string): Promise<void>;
  /** Reports each file from "Open with", including the one that launched the app. Returns the unsubscriber. */
  subscribeToIncomingDocuments(listener: (reference: DocumentReference) => void): () => void;
}

const DOCUMENT_ERROR_CODES = [
  'notFound',
  'permissionDenied',
  'offline',
  'diskFull',
  'tooLarge',
  'conflict',
  'ioError',
] as const;

export type DocumentErrorCode = (typeof DOCUMENT_ERROR_CODES)[number];

/** Returns the code of a DocumentAccess rejection, or ioError for any other error. */
export function getErrorCode(error: unknown): DocumentErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  return DOCUMENT_ERROR_CODES.find((knownCode) => knownCode === code) ?? 'ioError';
}
