import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION, useColors } from './theme';

interface OverlayProps {
  onDismiss(): void;
  children: ReactNode;
}

/** The dimmed backdrop of a dialog or menu. Its children are laid out within the safe area. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An entering animation would hide the children at first, when they have to take the focus.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, TRANSITION)), [opacity]);

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={{
        flex: 1,
        opacity,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        backgroundColor: colors.scrim,
      }}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
      {children}
    </Animated.View>
  );
}
