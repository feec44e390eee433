import Search from 'lucide-react-native/icons/search';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { TextField } from '../../../ui/TextField';
import type { FindController } from './FindController';

interface QueryFieldProps {
  find: FindController;
  trailing: ReactNode;
}

export function QueryField({ find, trailing }: QueryFieldProps): ReactNode {
  const { query, focusRequestCount } = useStore(find.store);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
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
        trailing={trailing}
      />
    </Box>
  );
}
