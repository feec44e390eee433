import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';

const DOT_SIZE_PX = 7;

/** A lock for a read-only file, a dot for unsaved text, and a red dot if saving has stopped. */
export function SaveIndicator({ session }: { session: DocumentSession }): ReactNode {
  const state = useStore(session.store);
  if (state.phase !== 'open') return null;

  if (state.readOnlyReason) {
    return (
      <Box accessible role="img" aria-label="Read-only">
        <Icon icon={Lock} size={14} />
      </Box>
    );
  }

  const { status } = state.saveState;
  if (status === 'clean') return null;
  const hasStopped = status === 'error' || status === 'conflict';
  return (
    <Box
      accessible
      role="img"
      aria-label={hasStopped ? 'Couldn’t save' : 'Unsaved changes'}
      width={DOT_SIZE_PX}
      height={DOT_SIZE_PX}
      borderRadius="round"
      backgroundColor={hasStopped ? 'danger' : 'textSecondary'}
    />
  );
}
