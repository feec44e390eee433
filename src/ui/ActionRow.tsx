import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionRowProps extends TouchableProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  /** Shown after the label, or below it if both do not fit. */
  value?: ReactNode;
  hasChevron?: boolean;
}

export function ActionRow({
  label,
  caption,
  icon,
  value,
  hasChevron = true,
  ...props
}: ActionRowProps): ReactNode {
  return (
    <Touchable {...props}>
      <Row>
        {icon && <Icon icon={icon} size={20} />}
        <Box
          flex={1}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="s"
        >
          <Box flexShrink={1} paddingVertical={caption ? 'xxs' : 'none'}>
            <Text>{label}</Text>
            {caption && <Text variant="caption">{caption}</Text>}
          </Box>
          {value}
        </Box>
        {hasChevron && <Icon icon={ChevronRight} size={18} />}
      </Row>
    </Touchable>
  );
}
