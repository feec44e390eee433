import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import type { ColorRole } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export function IconButton({ label, icon, color, size, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props}>
      <Box alignItems="center">
        <Icon icon={icon} color={color} size={size} />
      </Box>
    </Touchable>
  );
}
