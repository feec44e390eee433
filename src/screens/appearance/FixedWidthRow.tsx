import { type ReactNode, useState } from 'react';
import { SETTING_RANGES } from '../../settings/ranges';
import { Box } from '../../ui/Box';
import { FieldNote } from '../../ui/FieldNote';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useEnvironment, useSettings } from '../shared/environment';
import { parseWholeNumber } from '../shared/parseWholeNumber';

const { min, max } = SETTING_RANGES.widthFixedPt;

function parseWidthInRange(text: string): number | null {
  const width = parseWholeNumber(text);
  return width !== null && width >= min && width <= max ? width : null;
}

/** A width in range applies while it is typed. Leaving the field clamps any other number. */
export function FixedWidthRow(): ReactNode {
  const { settings } = useEnvironment();
  const { widthFixedPt } = useSettings();
  const [draft, setDraft] = useState<string | null>(null);
  const isInvalid = draft !== null && parseWidthInRange(draft) === null;

  function changeDraft(text: string): void {
    setDraft(text);
    const width = parseWidthInRange(text);
    if (width !== null) settings.updateSettings({ widthFixedPt: width });
  }

  function commitDraft(): void {
    const width = parseWholeNumber(draft ?? '');
    if (width !== null) settings.updateSettings({ widthFixedPt: width });
    setDraft(null);
  }

  return (
    <Box gap="xs" paddingHorizontal="m" paddingVertical="s">
      <Text>Width in points</Text>
      <TextField
        label="Width in points"
        value={draft ?? String(widthFixedPt)}
        isInvalid={isInvalid}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={changeDraft}
        onBlur={commitDraft}
        trailing={<Text color="textSecondary">pt</Text>}
      />
      <FieldNote
        hint={`From ${min} to ${max}. The text never gets wider than the screen.`}
        error={isInvalid ? `Enter a whole number from ${min} to ${max}.` : null}
      />
    </Box>
  );
}
