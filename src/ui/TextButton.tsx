import type { ReactNode } from 'react';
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
      <Text variant={variant} color={color} paddingHorizontal="xs" textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
