import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorRole, ROW_HEIGHT_PX } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorRole; foreground: ColorRole }> = {
  primary: { background: 'text', foreground: 'background' },
  secondary: { background: 'surface', foreground: 'text' },
  destructive: { background: 'dangerSurface', foreground: 'danger' },
};

export function Button({ label, variant = 'secondary', icon, ...props }: ButtonProps): ReactNode {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable {...props}>
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        minHeight={ROW_HEIGHT_PX}
        paddingHorizontal="m"
        paddingVertical="xs"
        borderRadius="card"
        backgroundColor={background}
      >
        {icon && <Icon icon={icon} color={foreground} size={20} />}
        <Text variant="button" color={foreground} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}
