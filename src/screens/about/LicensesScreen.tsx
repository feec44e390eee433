import type { ReactNode } from 'react';
import about from '../../../generated/about.json';
import { ActionRow } from '../../ui/ActionRow';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../shared/routes';
import { InfoScreen } from './InfoScreen';

const SECTIONS = [
  { title: 'Typefaces', licenses: about.fontLicenses },
  { title: 'Libraries', licenses: about.libraryLicenses },
];

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  return (
    <InfoScreen title="Licences" subtitle="Focused Writing is built on this open work.">
      {SECTIONS.map(({ title, licenses }) => (
        <Section key={title} title={title}>
          <Card backgroundColor="surface">
            {licenses.map((license) => (
              <ActionRow
                key={license.name}
                label={license.name}
                caption={license.identifier}
                onPress={() => navigation.navigate('License', license)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </InfoScreen>
  );
}
