import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, type BoxProps } from './Box';

/** A full screen that keeps its children clear of the status bar and the sides. The bottom edge is theirs. */
export function Screen(props: BoxProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      {...props}
    />
  );
}
