import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DocumentReference } from '../../platform/DocumentAccess';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { type Environment, useEnvironment } from '../shared/environment';
import { formatRelativeTime } from '../shared/formatting';
import { openDocument } from '../shared/openingActions';
import { showDialog, showMessage } from '../shared/showDialog';

const STORAGE_FAILURE_TITLES = {
  open: 'The app couldn’t open its own storage',
  write: 'The app couldn’t write to its own storage',
};

async function confirmDismissal(
  { navigation, workspace }: Environment,
  reference: DocumentReference,
): Promise<void> {
  const choice = await showDialog(navigation, {
    title: 'Dismiss the recovered writing?',
    message: `It won’t be saved to ${reference.displayName}. It moves to that file’s Version history, which you can reach only while the file exists.`,
    actions: [{ choice: 'dismiss', label: 'Dismiss', variant: 'destructive' }],
    dismissLabel: 'Keep it',
  });
  if (choice !== 'dismiss') return;

  await workspace.dismissRecoveredText(reference);
  const { recoveredDocuments } = workspace.store.getState();
  if (recoveredDocuments.some((document) => document.reference.documentKey === reference.documentKey)) {
    await showMessage(
      navigation,
      'Couldn’t dismiss it',
      'The app couldn’t store it as a version, so it stays here.',
    );
  }
}

export function LibraryBanners(): ReactNode {
  const environment = useEnvironment();
  const recoveredDocuments = useStore(environment.workspace.store, (state) => state.recoveredDocuments);
  const storageFailure = useStore(environment.storage.statusStore, (state) => state.failure);
  if (!storageFailure && recoveredDocuments.length === 0) return null;

  return (
    <Box gap="s" paddingHorizontal="l" paddingBottom="l">
      {storageFailure && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={STORAGE_FAILURE_TITLES[storageFailure]}
          message="Your files still open and save, but recents, settings, recovery copies and versions aren’t being kept. Free up some space, then restart the app."
        />
      )}
      {recoveredDocuments.map(({ reference, editedAt }) => (
        <Banner
          key={reference.documentKey}
          tone="accent"
          icon={LifeBuoy}
          title="Unsaved writing was recovered"
          message={`${reference.displayName}, ${formatRelativeTime(editedAt)}`}
          actions={[
            { label: 'Open', onPress: () => openDocument(environment, reference) },
            { label: 'Dismiss…', onPress: () => confirmDismissal(environment, reference) },
          ]}
        />
      ))}
    </Box>
  );
}
