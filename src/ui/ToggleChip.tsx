import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function ToggleChip({ label, icon, isSelected, onChange }: ToggleChipProps): ReactNode {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable role="switch" aria-checked={isSelected} onPress={() => onChange(!isSelected)}>
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xxs"
        minHeight={32}
        paddingHorizontal="xs"
        borderRadius="segment"
        backgroundColor={isSelected ? 'accent' : 'transparent'}
      >
        <Icon icon={icon} color={color} size={18} />
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}
