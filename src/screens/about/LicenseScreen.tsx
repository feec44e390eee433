import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../shared/routes';
import { InfoScreen } from './InfoScreen';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactNode {
  const { name, identifier, text } = route.params;
  return (
    <InfoScreen title={name} subtitle={identifier}>
      <Text variant="detail" color="text" selectable>
        {text}
      </Text>
    </InfoScreen>
  );
}
