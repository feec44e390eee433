import { type ReactNode, useState } from 'react';
import { Box } from '../../../ui/Box';
import { TextButton } from '../../../ui/TextButton';
import { TextField } from '../../../ui/TextField';
import { useEnvironment } from '../../shared/environment';

export function ReplaceControls({ hasMatches }: { hasMatches: boolean }): ReactNode {
  const { sendCommand } = useEnvironment().editorBridge;
  const [replacement, setReplacement] = useState('');

  function replaceMatch(): void {
    sendCommand({ type: 'replaceMatch', replacement });
  }

  return (
    <>
      <Box flex={1} marginRight="s">
        <TextField
          label="Replace with"
          placeholder="Replace with"
          value={replacement}
          submitBehavior="submit"
          onChangeText={setReplacement}
          onSubmitEditing={replaceMatch}
        />
      </Box>
      <TextButton label="Replace" disabled={!hasMatches} onPress={replaceMatch} />
      <TextButton
        label="All"
        aria-label="Replace all"
        disabled={!hasMatches}
        onPress={() => sendCommand({ type: 'replaceAllMatches', replacement })}
      />
    </>
  );
}
