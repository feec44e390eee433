import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Box } from '../../ui/Box';
import { FieldNote } from '../../ui/FieldNote';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { useEnvironment } from '../shared/environment';
import { formatNumber } from '../shared/formatting';
import { parseWholeNumber } from '../shared/parseWholeNumber';

export function LineNumberForm({ onSubmit }: { onSubmit(lineNumber: number): void }): ReactNode {
  const status = useStore(useEnvironment().editorBridge.store, (state) => state.status);
  const [text, setText] = useState('');
  const lineNumber = parseWholeNumber(text);
  const isValid = lineNumber !== null && lineNumber >= 1 && lineNumber <= status.lineCount;
  const hasError = text !== '' && !isValid;

  function submitLineNumber(): void {
    if (isValid) onSubmit(lineNumber);
  }

  return (
    <Box gap="xs" paddingLeft="m" paddingRight="xs" paddingVertical="s">
      <Box flexDirection="row" alignItems="center" gap="xs">
        <Box flex={1}>
          <TextField
            label="Line number"
            placeholder="Line number"
            value={text}
            isInvalid={hasError}
            inputMode="numeric"
            enterKeyHint="go"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={submitLineNumber}
          />
        </Box>
        <TextButton label="Go" aria-label="Go to line" disabled={!isValid} onPress={submitLineNumber} />
      </Box>
      <FieldNote
        hint={`You’re on line ${formatNumber(status.lineNumber)} of ${formatNumber(status.lineCount)}.`}
        error={hasError ? `Enter a line number from 1 to ${formatNumber(status.lineCount)}.` : null}
      />
    </Box>
  );
}
