import { type ReactNode, useState } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useEnvironment } from '../shared/environment';
import { Sheet } from '../shared/Sheet';
import { SheetScrollView } from '../shared/SheetScrollView';
import { FocusSection } from './FocusSection';
import { PresetSection } from './PresetSection';
import { TextSection } from './TextSection';
import { ThemeSection } from './ThemeSection';
import { TypefacePage } from './TypefacePage';
import { TypewriterSection } from './TypewriterSection';

export function AppearanceScreen(): ReactNode {
  const { settings } = useEnvironment();
  const [isTypefacePageShown, setIsTypefacePageShown] = useState(false);

  if (isTypefacePageShown) return <TypefacePage onBack={() => setIsTypefacePageShown(false)} />;
  return (
    <Sheet title="Appearance">
      <SheetScrollView>
        <PresetSection />
        <ThemeSection />
        <TextSection onTypefacePress={() => setIsTypefacePageShown(true)} />
        <TypewriterSection />
        <FocusSection />
        <Card>
          <Touchable onPress={() => settings.resetSettings()}>
            <Row justifyContent="center">
              <Text variant="itemTitle" color="accent" textAlign="center">
                Reset to default
              </Text>
            </Row>
          </Touchable>
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
