import type { ReactNode } from 'react';
import type { FindResult } from '../../../editor-protocol/events';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { formatNumber } from '../../shared/formatting';

function formatCounter({ currentIndex, matchCount }: FindResult): string {
  return matchCount === 0 ? 'No matches' : `${formatNumber(currentIndex + 1)} of ${formatNumber(matchCount)}`;
}

export function MatchCounter({ result }: { result: FindResult | null }): ReactNode {
  const counter = result && formatCounter(result);
  useAnnouncement(counter);
  return (
    <Text role="status" variant="caption">
      {counter}
    </Text>
  );
}
