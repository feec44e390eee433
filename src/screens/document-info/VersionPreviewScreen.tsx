import { StackActions } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import type { SnapshotSummary } from '../../storage/SnapshotRepository';
import { BottomInset } from '../../ui/BottomInset';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { EditorBridge } from '../shared/EditorBridge';
import { EditorSurface } from '../shared/EditorSurface';
import { useEnvironment } from '../shared/environment';
import { formatDay, formatTimeOfDay } from '../shared/formatting';
import type { ScreenProps } from '../shared/routes';
import { showDialog, showMessage } from '../shared/showDialog';
import { useEditorConfiguration } from '../shared/useEditorConfiguration';
import { formatSnapshotSize, SNAPSHOT_REASON_LABELS } from './snapshotLabels';

interface VersionPreviewProps {
  session: DocumentSession;
  snapshot: SnapshotSummary;
}

function VersionPreview({ session, snapshot }: VersionPreviewProps): ReactNode {
  const { navigation } = useEnvironment();
  const [bridge] = useState(() => new EditorBridge());
  const [isRestoring, setIsRestoring] = useState(false);
  const state = useStore(session.store);
  const canRestore = state.phase === 'open' && state.readOnlyReason === null;
  const configuration = useEditorConfiguration({
    editingMode: state.phase === 'open' ? state.editingMode : 'prose',
    isReadOnly: true,
    topOverlayPx: 0,
    bottomOverlayPx: 0,
    sheetPx: 0,
  });

  function reportFailure(title: string): Promise<void> {
    return showMessage(
      navigation,
      title,
      'Your file wasn’t changed. Try again, and check that the device has free space.',
    );
  }

  async function loadText(): Promise<void> {
    try {
      const text = await session.readSnapshotText(snapshot.id);
      bridge.sendCommand({
        type: 'loadDocument',
        loadId: 1,
        text,
        isReadOnly: true,
        position: { cursorOffset: 0, scrollOffset: 0 },
      });
    } catch {
      await reportFailure('Couldn’t load this version');
    }
  }

  async function restoreVersion(): Promise<void> {
    setIsRestoring(true);
    try {
      await session.restoreSnapshot(snapshot.id);
      // During a slow save, the user may have left, or a dialog may have opened.
      if (navigation.getCurrentRoute()?.name === 'VersionPreview') {
        navigation.dispatch(StackActions.popTo('Editor'));
      }
    } catch {
      setIsRestoring(false);
      await reportFailure('Couldn’t restore this version');
    }
  }

  async function deleteVersion(): Promise<void> {
    const choice = await showDialog(navigation, {
      title: 'Delete this version?',
      message: 'It can’t be brought back. Your file stays as it is.',
      actions: [{ choice: 'delete', label: 'Delete version', variant: 'destructive' }],
      dismissLabel: 'Cancel',
    });
    if (choice !== 'delete') return;
    await session
      .deleteSnapshot(snapshot.id)
      .then(navigation.goBack, () => reportFailure('Couldn’t delete this version'));
  }

  return (
    <Screen aria-modal onAccessibilityEscape={navigation.goBack}>
      <NavigationBar
        title={`${formatDay(snapshot.createdAt)}, ${formatTimeOfDay(snapshot.createdAt)}`}
        onBack={navigation.goBack}
      >
        <IconButton label="Delete this version" icon={Trash} onPress={deleteVersion} />
      </NavigationBar>
      <Separator />
      <Box flex={1}>
        <EditorSurface bridge={bridge} configuration={configuration} onReady={loadText} />
      </Box>
      <Separator />
      <Column gap="s" paddingHorizontal="l" paddingVertical="s">
        <Text variant="caption" textAlign="center">
          {SNAPSHOT_REASON_LABELS[snapshot.reason]} · {formatSnapshotSize(snapshot)}
          {'\n'}
          {canRestore
            ? 'Restoring keeps your current text as a version.'
            : 'This file is read-only, so it can’t be restored.'}
        </Text>
        <Button
          label="Restore this version"
          variant="primary"
          disabled={!canRestore || isRestoring}
          onPress={restoreVersion}
        />
      </Column>
      <BottomInset />
    </Screen>
  );
}

export function VersionPreviewScreen({ route }: ScreenProps<'VersionPreview'>): ReactNode {
  const session = useStore(useEnvironment().workspace.store, (state) => state.session);
  return session && <VersionPreview session={session} snapshot={route.params.snapshot} />;
}
