import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import type { DocumentErrorCode, DocumentReference } from '../../platform/DocumentAccess';
import type { DialogAction } from '../../ui/Dialog';

export type LoadFailureChoice = 'remove' | 'locate' | 'retry';

interface LoadFailure {
  icon: LucideIcon;
  title: string;
  message: string;
  actions: DialogAction<LoadFailureChoice>[];
}

const REMOVE = { choice: 'remove', label: 'Remove from recents' } as const;
const LOCATE = { choice: 'locate', label: 'Locate…' } as const;
const RETRY = { choice: 'retry', label: 'Try again', variant: 'primary' } as const;

/** Returns what to tell and offer the writer when a file could not be read. */
export function describeLoadFailure(errorCode: DocumentErrorCode, reference: DocumentReference): LoadFailure {
  const { displayName, locationLabel } = reference;
  switch (errorCode) {
    case 'notFound':
      return {
        icon: FileQuestionMark,
        title: 'This file was moved or deleted.',
        message: `${displayName} is no longer ${locationLabel ? `in ${locationLabel}` : 'where it was'}.`,
        actions: [{ ...REMOVE, variant: 'primary' }, LOCATE],
      };
    case 'permissionDenied':
      return {
        icon: FileLock,
        title: 'Access to this file was lost.',
        message: `Choose ${displayName} again to let the app open it.`,
        actions: [{ ...LOCATE, variant: 'primary' }, REMOVE],
      };
    case 'offline':
      return {
        icon: CloudOff,
        title: 'File not available offline',
        message: 'It hasn’t been downloaded to this device yet. Connect, then try again.',
        actions: [RETRY],
      };
    case 'tooLarge':
      return {
        icon: FileX,
        title: 'This file is too large.',
        message: `Focused Writing opens files up to 20 MB. ${displayName} was left as it is.`,
        actions: [],
      };
    default:
      return {
        icon: CircleAlert,
        title: 'Couldn’t open this file',
        message: `The drive reported an error while reading ${displayName}.`,
        actions: [RETRY],
      };
  }
}
