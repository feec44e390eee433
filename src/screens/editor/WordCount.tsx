import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Statistics } from '../../editor-protocol/events';
import { Text } from '../../ui/Text';
import { useEnvironment } from '../shared/environment';
import { formatCount } from '../shared/formatting';

function formatWordCount(statistics: Statistics | null): string {
  if (!statistics) return 'Counting…';
  if (statistics.selectionWordCount === null) return formatCount(statistics.wordCount, 'word');
  return `${formatCount(statistics.selectionWordCount, 'word')} selected`;
}

export function WordCount(): ReactNode {
  const label = useStore(useEnvironment().editorBridge.store, (state) => formatWordCount(state.statistics));
  return (
    <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit style={{ fontVariant: ['tabular-nums'] }}>
      {label}
    </Text>
  );
}
