import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TRANSITION } from './theme';

interface FadeProps {
  isVisible: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its children in and out without changing the layout. Touches pass through while they are hidden. */
export function Fade({ isVisible, style, children }: FadeProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, TRANSITION) }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[{ pointerEvents: isVisible ? 'auto' : 'none' }, style, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}
