import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';

/** Empty space with the height of the home indicator or navigation bar. */
export function BottomInset(): ReactNode {
  return <Box height={useSafeAreaInsets().bottom} />;
}
