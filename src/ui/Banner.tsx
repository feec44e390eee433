import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { ColorRole } from './theme';
import { useAnnouncement } from './useAnnouncement';

type BannerTone = 'neutral' | 'accent' | 'danger';

export interface BannerProps {
  tone: BannerTone;
  icon: LucideIcon;
  title: string;
  message: string;
  actions?: { label: string; onPress(): void }[];
}

const TONE_COLORS: Record<BannerTone, Record<'background' | 'icon' | 'message' | 'action', ColorRole>> = {
  neutral: { background: 'surface', icon: 'textSecondary', message: 'textSecondary', action: 'accent' },
  accent: { background: 'surface', icon: 'accent', message: 'textSecondary', action: 'accent' },
  danger: { background: 'dangerSurface', icon: 'danger', message: 'text', action: 'danger' },
};

/** The actions sit beside the text if it keeps this width, and below it otherwise. */
const MIN_TEXT_WIDTH_PX = 300;

export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactNode {
  const colors = TONE_COLORS[tone];
  const hasActions = actions.length > 0;
  useAnnouncement(`${title}. ${message}`);

  return (
    <Box
      role="alert"
      flexDirection="row"
      gap="xxs"
      paddingLeft="m"
      paddingRight="xs"
      borderRadius="card"
      backgroundColor={colors.background}
    >
      <Box paddingTop="s">
        <Icon icon={icon} color={colors.icon} />
      </Box>
      <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="center">
        <Box
          flexGrow={1}
          flexShrink={1}
          flexBasis={MIN_TEXT_WIDTH_PX}
          gap="xxs"
          paddingHorizontal="xs"
          paddingVertical="s"
        >
          <Text variant="label">{title}</Text>
          <Text variant="caption" color={colors.message}>
            {message}
          </Text>
        </Box>
        {hasActions && (
          <Box
            flexDirection="row"
            flexWrap="wrap"
            flexShrink={1}
            columnGap="s"
            style={{ marginTop: -8 }}
            paddingBottom="xxs"
          >
            {actions.map(({ label, onPress }) => (
              <TextButton key={label} label={label} color={colors.action} onPress={onPress} />
            ))}
          </Box>
        )}
      </Box>
    </Box>
  );
}
