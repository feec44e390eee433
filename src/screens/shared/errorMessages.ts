import type { DocumentErrorCode } from '../../platform/DocumentAccess';

/** Why a file could not be created or written, in the writer's words. */
export const WRITE_ERROR_CAUSES: Record<DocumentErrorCode, string> = {
  notFound: 'The file was moved or deleted.',
  permissionDenied: 'The app isn’t allowed to write there.',
  offline: 'The file isn’t available offline.',
  diskFull: 'The drive is full.',
  tooLarge: 'The text is over the 20 MB limit.',
  conflict: 'Another app changed the file.',
  ioError: 'The drive reported an error.',
};
