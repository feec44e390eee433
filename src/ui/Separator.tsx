import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from './Box';

export function Separator(props: BoxProps): ReactNode {
  return <Box height={StyleSheet.hairlineWidth} backgroundColor="separator" {...props} />;
}
