import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { InfoScreen } from './InfoScreen';

const MODIFIER = Platform.OS === 'ios' ? '⌘' : 'Ctrl';

const SHORTCUTS = [
  { label: 'Find', keys: [MODIFIER, 'F'] },
  { label: 'Next match', keys: [MODIFIER, 'G'] },
  { label: 'Previous match', keys: ['Shift', MODIFIER, 'G'] },
  { label: 'Close Find', keys: ['Esc'] },
  { label: 'Save now', keys: [MODIFIER, 'S'] },
  { label: 'Undo', keys: [MODIFIER, 'Z'] },
  { label: 'Redo', keys: ['Shift', MODIFIER, 'Z'] },
];

export function ShortcutsScreen(): ReactNode {
  return (
    <InfoScreen title="Keyboard shortcuts" subtitle="For writing with a hardware keyboard.">
      <Card backgroundColor="surface">
        {SHORTCUTS.map(({ label, keys }) => (
          <Row key={label} accessible flexWrap="wrap" justifyContent="space-between" rowGap="xxs">
            <Text>{label}</Text>
            <Box flexDirection="row" gap="xxs">
              {keys.map((key) => (
                <Box
                  key={key}
                  minWidth={28}
                  paddingHorizontal="xs"
                  paddingVertical="xxs"
                  borderRadius="segment"
                  borderWidth={1}
                  borderColor="separator"
                  backgroundColor="surfaceRaised"
                >
                  <Text variant="captionStrong" color="text" textAlign="center">
                    {key}
                  </Text>
                </Box>
              ))}
            </Box>
          </Row>
        ))}
      </Card>
    </InfoScreen>
  );
}
