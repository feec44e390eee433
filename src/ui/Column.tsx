import type { ReactNode } from 'react';
import { Box, type BoxProps } from './Box';
import { COLUMN_WIDTH_PX } from './theme';

/** Fills a phone's width, and stays a centered column on a wide screen. */
export function Column(props: BoxProps): ReactNode {
  return <Box width="100%" maxWidth={COLUMN_WIDTH_PX} alignSelf="center" {...props} />;
}
