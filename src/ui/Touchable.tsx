import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, TOUCH_TARGET_PX, useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.55;

/** The base of every control: a 44 pt target with pressed, disabled and keyboard focus states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      role="button"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [
        { minWidth: TOUCH_TARGET_PX, minHeight: TOUCH_TARGET_PX, justifyContent: 'center' },
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
        isFocused && {
          outlineColor: colors.accent,
          outlineStyle: 'solid',
          outlineWidth: 2,
          outlineOffset: -2,
        },
      ]}
      {...props}
    />
  );
}
