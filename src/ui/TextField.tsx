import { useTheme } from '@shopify/restyle';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { Box } from './Box';
import { MAX_FONT_SCALE, type Theme, TOUCH_TARGET_PX } from './theme';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A single-line field that takes its text exactly as typed. */
export function TextField({
  label,
  isInvalid,
  leading,
  trailing,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, textVariants } = useTheme<Theme>();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'textDimmed' : 'surface';

  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingHorizontal="s"
      borderRadius="field"
      backgroundColor="surface"
      borderWidth={1}
      borderColor={isInvalid ? 'danger' : validBorderColor}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        // iOS draws the caret and a translucent selection in selectionColor. Android draws it opaque.
        selectionColor={Platform.OS === 'ios' ? colors.accent : colors.selection}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: TOUCH_TARGET_PX,
          padding: 0,
          fontFamily: textVariants.defaults.fontFamily,
          fontSize: textVariants.defaults.fontSize,
          color: colors.text,
        }}
        {...props}
      />
      {trailing}
    </Box>
  );
}
