import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useSettings } from '../shared/environment';
import { formatCount } from '../shared/formatting';
import { SettingSlider } from './SettingSlider';
import { SettingSwitch } from './SettingSwitch';

export function TypewriterSection(): ReactNode {
  const isOff = !useSettings().typewriterOn;
  return (
    <Section title="Typewriter">
      <Card>
        <SettingSwitch field="typewriterOn" label="Typewriter mode" />
        <SettingSlider
          field="guidePositionPct"
          label="Guide position"
          formatValue={(percent) => `${percent}%`}
          disabled={isOff}
        />
        <SettingSwitch field="showGuideLine" label="Show guide line" disabled={isOff} />
        <SettingSlider
          field="scrollWindowLines"
          label="Scroll window"
          formatValue={(lineCount) => formatCount(lineCount, 'line')}
          hasStepper
          disabled={isOff}
        />
      </Card>
    </Section>
  );
}
