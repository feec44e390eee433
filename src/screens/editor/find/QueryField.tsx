import Search from 'lucide-react-native/icons/search';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { FindResult } from '../../../editor-protocol/events';
import { Box } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { formatNumber } from '../../shared/formatting';
import type { FindController } from './FindController';

function formatCounter({ currentIndex, matchCount }: FindResult): string {
  return matchCount === 0 ? 'No matches' : `${formatNumber(currentIndex + 1)} of ${formatNumber(matchCount)}`;
}

export function QueryField({ find }: { find: FindController }): ReactNode {
  const { query, result, focusRequestCount } = useStore(find.store);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const counter = result && formatCounter(result);
  useAnnouncement(counter);
  useEffect(() => inputRef.current?.focus(), [focusRequestCount]);

  return (
    <Box flex={1} marginRight="xxs">
      <TextField
        ref={inputRef}
        label="Find in document"
        placeholder="Find"
        value={query}
        selectTextOnFocus
        enterKeyHint="search"
        submitBehavior="submit"
        onChangeText={(text) => find.updateQuery({ query: text })}
        onSubmitEditing={() => find.stepMatch('forward')}
        leading={<Icon icon={Search} size={18} />}
        trailing={
          <Text role="status" variant="caption" maxWidth="55%" textAlign="right">
            {counter}
          </Text>
        }
      />
    </Box>
  );
}
