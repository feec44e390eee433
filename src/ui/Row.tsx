import type { ReactNode } from 'react';
import { Box, type BoxProps } from './Box';
import { ROW_HEIGHT_PX } from './theme';

/** The layout of one row of a Card. */
export function Row(props: BoxProps): ReactNode {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={ROW_HEIGHT_PX}
      paddingHorizontal="m"
      paddingVertical="xs"
      {...props}
    />
  );
}
