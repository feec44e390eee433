import EyeOff from 'lucide-react-native/icons/eye-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scale from 'lucide-react-native/icons/scale';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import about from '../../../generated/about.json';
import { ActionRow } from '../../ui/ActionRow';
import { AppMark } from '../../ui/AppMark';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PALETTES } from '../../ui/palettes';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../shared/routes';
import { InfoScreen } from './InfoScreen';

const PRIVACY_STATEMENTS = [
  { icon: UserRoundX, title: 'No account', detail: 'There is nothing to sign up for.' },
  { icon: EyeOff, title: 'No analytics', detail: 'Nothing is measured or tracked.' },
  {
    icon: WifiOff,
    title: 'No network access',
    detail: 'The app sends nothing. Your files stay where you put them.',
  },
];

function AppIcon(): ReactNode {
  return (
    <Box
      width={76}
      height={76}
      alignItems="center"
      justifyContent="center"
      marginBottom="m"
      borderRadius="card"
      style={{ backgroundColor: PALETTES.paper.accent }}
    >
      <AppMark size={76} textColor={PALETTES.paper.onAccent} caretColor={PALETTES.paper.currentMatch} />
    </Box>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <InfoScreen title="Focused Writing" subtitle="Free, with no subscription." illustration={<AppIcon />}>
      {PRIVACY_STATEMENTS.map(({ icon, title, detail }) => (
        <Box key={title} accessible flexDirection="row" gap="m">
          <Icon icon={icon} color="accent" size={24} />
          <Box flex={1}>
            <Text variant="button">{title}</Text>
            <Text variant="detail">{detail}</Text>
          </Box>
        </Box>
      ))}
      <Box gap="s">
        <Card backgroundColor="surface">
          <ActionRow
            label="Keyboard shortcuts"
            icon={Keyboard}
            onPress={() => navigation.navigate('Shortcuts')}
          />
          <ActionRow label="Licences" icon={Scale} onPress={() => navigation.navigate('Licenses')} />
        </Card>
        <Text variant="caption" paddingHorizontal="xxs">
          Version {about.version}
        </Text>
      </Box>
    </InfoScreen>
  );
}
