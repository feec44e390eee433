import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileLock from 'lucide-react-native/icons/file-lock';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import type { OpenSessionState } from '../../document/sessionState';
import { Banner, type BannerProps } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { Column } from '../../ui/Column';
import { type Environment, useEnvironment } from '../shared/environment';
import { WRITE_ERROR_CAUSES } from '../shared/errorMessages';
import { locateDocument } from '../shared/openingActions';
import { saveDocumentAs } from '../shared/savingActions';
import { askAboutConflict, CONFLICT_TITLE } from './askAboutConflict';

function describeBanner(
  state: OpenSessionState,
  session: DocumentSession,
  environment: Environment,
): BannerProps | null {
  const saveAsAction = { label: 'Save As…', onPress: () => saveDocumentAs(environment.navigation, session) };

  if (state.saveState.status === 'conflict') {
    return {
      tone: 'danger',
      icon: CircleAlert,
      title: CONFLICT_TITLE,
      message: 'Saving is paused until you choose which version to keep.',
      actions: [{ label: 'Choose…', onPress: () => askAboutConflict(environment, session) }],
    };
  }
  if (state.saveState.status === 'error') {
    const { errorCode } = state.saveState;
    const isUnreachable = errorCode === 'notFound' || errorCode === 'permissionDenied';
    const locateAction = { label: 'Locate…', onPress: () => locateDocument(environment, state.reference) };
    const recoveryNote = state.isRecoverable
      ? 'Your writing is safe in the app.'
      : 'The app couldn’t keep a recovery copy either, so save before you leave.';
    return {
      tone: 'danger',
      icon: CircleAlert,
      title: 'Couldn’t save — retry or Save As',
      message: `${WRITE_ERROR_CAUSES[errorCode]} ${recoveryNote}`,
      actions: [
        { label: 'Retry', onPress: () => session.saveDocument() },
        saveAsAction,
        ...(isUnreachable ? [locateAction] : []),
      ],
    };
  }
  if (state.readOnlyReason === 'notUtf8') {
    return {
      tone: 'neutral',
      icon: FileExclamationPoint,
      title: 'This file isn’t UTF-8 plain text',
      message: 'It’s open read-only, so nothing in it gets damaged.',
    };
  }
  if (state.readOnlyReason === 'notWritable') {
    return {
      tone: 'neutral',
      icon: FileLock,
      title: 'This file is read-only',
      message: 'The app isn’t allowed to change it. Save a copy to keep writing.',
      actions: [saveAsAction],
    };
  }
  return null;
}

export function EditorBanner({ session }: { session: DocumentSession }): ReactNode {
  const environment = useEnvironment();
  const state = useStore(session.store);
  const hasConflict = state.phase === 'open' && state.saveState.status === 'conflict';

  useEffect(() => {
    if (hasConflict) void askAboutConflict(environment, session);
  }, [hasConflict, environment, session]);

  const banner = state.phase === 'open' && describeBanner(state, session, environment);
  if (!banner) return null;
  return (
    <Box backgroundColor="chrome">
      <Column paddingHorizontal="s" paddingVertical="xs">
        <Banner {...banner} />
      </Column>
    </Box>
  );
}
