import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { type ColorRole, useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Box aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </Box>
  );
}
