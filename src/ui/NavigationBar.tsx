import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  /** The buttons at the trailing edge. */
  children?: ReactNode;
  onBack(): void;
}

export function NavigationBar({ title, titleAccessory, children, onBack }: NavigationBarProps): ReactNode {
  return (
    <Box flexDirection="row" alignItems="center" paddingHorizontal="xxs">
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <Box flex={1} flexDirection="row" alignItems="center" gap="xs" paddingRight="xs">
        {title && (
          <Text role="heading" variant="label" numberOfLines={1} ellipsizeMode="middle" flexShrink={1}>
            {title}
          </Text>
        )}
        {titleAccessory}
      </Box>
      {children}
    </Box>
  );
}
