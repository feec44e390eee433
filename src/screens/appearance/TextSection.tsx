import type { ReactNode } from 'react';
import type { WidthMode } from '../../settings/schema';
import { TYPEFACES } from '../../settings/typefaces';
import { ActionRow } from '../../ui/ActionRow';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import type { Segment } from '../../ui/SegmentedControl';
import { SegmentedRow } from '../../ui/SegmentedRow';
import { Text } from '../../ui/Text';
import { useEnvironment, useSettings } from '../shared/environment';
import { FixedWidthRow } from './FixedWidthRow';
import { SettingSlider } from './SettingSlider';

const WIDTH_SEGMENTS: Segment<WidthMode>[] = [
  { value: 'full', label: 'Full' },
  { value: 'classic', label: 'Classic' },
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Fixed' },
];

/** One decimal where that is exact (2.0×), otherwise two (1.75×). */
function formatLineHeight(lineHeight: number): string {
  return `${lineHeight.toFixed(2).replace(/0$/, '')}×`;
}

export function TextSection({ onTypefacePress }: { onTypefacePress(): void }): ReactNode {
  const { settings } = useEnvironment();
  const { fontId, widthMode } = useSettings();
  const typeface = TYPEFACES[fontId];

  return (
    <Section title="Text">
      <Card>
        <ActionRow
          label="Typeface"
          value={<Text fontFamily={typeface.fontFamily}>{typeface.displayName}</Text>}
          onPress={onTypefacePress}
        />
        <SettingSlider field="fontSizePt" label="Size" formatValue={(size) => `${size} pt`} hasStepper />
        <SettingSlider field="lineHeight" label="Line height" formatValue={formatLineHeight} />
        <SegmentedRow
          label="Width"
          segments={WIDTH_SEGMENTS}
          value={widthMode}
          onChange={(value) => settings.updateSettings({ widthMode: value })}
        />
        {widthMode === 'percent' && (
          <SettingSlider
            field="widthPercent"
            label="Share of the screen"
            formatValue={(percent) => `${percent}%`}
          />
        )}
        {widthMode === 'fixed' && <FixedWidthRow />}
      </Card>
    </Section>
  );
}
