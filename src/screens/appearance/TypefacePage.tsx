import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { FONT_IDS, type FontId, type TypefaceCategory, TYPEFACES } from '../../settings/typefaces';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useEnvironment, useSettings } from '../shared/environment';
import { Sheet } from '../shared/Sheet';
import { SheetScrollView } from '../shared/SheetScrollView';

const CATEGORY_TITLES: Record<TypefaceCategory, string> = { serif: 'Serif', sans: 'Sans', mono: 'Mono' };

function TypefaceRow({ fontId }: { fontId: FontId }): ReactNode {
  const { settings } = useEnvironment();
  const isSelected = useSettings().fontId === fontId;
  const { displayName, fontFamily } = TYPEFACES[fontId];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => settings.updateSettings({ fontId })}>
      <Row>
        <Text flex={1} fontFamily={fontFamily} fontSize={18} lineHeight={26}>
          {displayName}
        </Text>
        {isSelected && <Icon icon={Check} color="accent" size={20} />}
      </Row>
    </Touchable>
  );
}

export function TypefacePage({ onBack }: { onBack(): void }): ReactNode {
  return (
    <Sheet title="Typeface" onBack={onBack}>
      <SheetScrollView>
        {Object.entries(CATEGORY_TITLES).map(([category, title]) => (
          <Section key={category} title={title}>
            <Card>
              {FONT_IDS.filter((fontId) => TYPEFACES[fontId].category === category).map((fontId) => (
                <TypefaceRow key={fontId} fontId={fontId} />
              ))}
            </Card>
          </Section>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}
