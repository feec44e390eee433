import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION.duration)}
      onAccessibilityEscape={onDismiss}
      style={{
        flex: 1,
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
