import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import type { ColorRole } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorRole;
  variant?: 'label' | 'heading';
}

export function TextButton({
  label,
  color = 'accent',
  variant = 'label',
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...props}>
      <Box paddingHorizontal="xs">
        <Text variant={variant} color={color} textAlign="center">
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}
