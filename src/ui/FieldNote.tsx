import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldNoteProps {
  hint: string;
  /** Replaces the hint. */
  error: string | null;
}

export function FieldNote({ hint, error }: FieldNoteProps): ReactNode {
  useAnnouncement(error);
  return (
    <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'textSecondary'}>
      {error ?? hint}
    </Text>
  );
}
