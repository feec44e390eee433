import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Statistics } from '../../editor-protocol/events';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useEnvironment } from '../shared/environment';
import { formatCount, formatNumber, formatReadingTime } from '../shared/formatting';

function Figure({ value, label }: { value: string | null; label: string }): ReactNode {
  return (
    <Box accessible>
      <Text variant="title" fontSize={24} lineHeight={32}>
        {value ?? '–'}
      </Text>
      <Text variant="caption">{label}</Text>
    </Box>
  );
}

function describeProgress({ addedWordCount, selectionWordCount }: Statistics): string {
  const progress = `${formatCount(Math.abs(addedWordCount), 'word')} ${addedWordCount < 0 ? 'removed' : 'added'} since opening`;
  return selectionWordCount === null
    ? progress
    : `${progress}\n${formatCount(selectionWordCount, 'word')} selected`;
}

export function StatisticsCard(): ReactNode {
  const statistics = useStore(useEnvironment().editorBridge.store, (state) => state.statistics);
  return (
    <Card>
      <Box gap="s" padding="m">
        <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="m" rowGap="xs">
          <Figure
            value={statistics && formatNumber(statistics.wordCount)}
            label={statistics?.wordCount === 1 ? 'word' : 'words'}
          />
          <Figure
            value={statistics && formatNumber(statistics.characterCount)}
            label={statistics?.characterCount === 1 ? 'character' : 'characters'}
          />
          <Figure value={statistics && formatReadingTime(statistics.wordCount)} label="reading time" />
        </Box>
        <Text variant="caption">{statistics ? describeProgress(statistics) : 'Counting…'}</Text>
      </Box>
    </Card>
  );
}
