import type { ReactNode } from 'react';
import { Box } from './Box';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Text } from './Text';

export function SegmentedRow<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  return (
    <Box gap="xs" paddingHorizontal="m" paddingTop="s" paddingBottom="m">
      <Text>{props.label}</Text>
      <SegmentedControl {...props} />
    </Box>
  );
}
