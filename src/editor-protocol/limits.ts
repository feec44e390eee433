/** The largest file that the app opens or writes, including its byte order mark. */
export const MAX_DOCUMENT_BYTE_COUNT = 20 * 1024 * 1024;
