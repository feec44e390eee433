import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { useEnvironment } from '../shared/environment';
import { formatRelativeTime } from '../shared/formatting';
import { openDocument } from '../shared/openingActions';

const STORAGE_FAILURE_TITLES = {
  open: 'The app couldn’t open its own storage',
  write: 'The app couldn’t write to its own storage',
};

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
          actions={[{ label: 'Open', onPress: () => openDocument(environment, reference) }]}
        />
      ))}
    </Box>
  );
}
