import type { ReactNode } from 'react';
import type { Heading } from '../../editor-protocol/events';
import { Box } from '../../ui/Box';
import { Row } from '../../ui/Row';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatNumber } from '../shared/formatting';

const INDENT_PER_LEVEL_PX = 12;

interface HeadingRowProps {
  heading: Heading;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** One row of a virtualized list. Together the rows look like one Card. */
export function HeadingRow({ heading, isFirst, isLast, onPress }: HeadingRowProps): ReactNode {
  const topRadius = isFirst ? 'card' : undefined;
  const bottomRadius = isLast ? 'card' : undefined;
  const lineNumberText = formatNumber(heading.lineNumber);

  return (
    <Box
      backgroundColor="surfaceRaised"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Separator marginLeft="m" />}
      <Touchable aria-label={`${heading.title}, line ${lineNumberText}`} onPress={onPress}>
        <Row>
          <Text flex={1} numberOfLines={2} style={{ paddingLeft: (heading.level - 1) * INDENT_PER_LEVEL_PX }}>
            {heading.title}
          </Text>
          <Text variant="caption">{lineNumberText}</Text>
        </Row>
      </Touchable>
    </Box>
  );
}
