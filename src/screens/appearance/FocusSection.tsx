import type { ReactNode } from 'react';
import type { FocusHighlight } from '../../editor-protocol/configuration';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import type { Segment } from '../../ui/SegmentedControl';
import { SegmentedRow } from '../../ui/SegmentedRow';
import { useEnvironment, useSettings } from '../shared/environment';
import { SettingSwitch } from './SettingSwitch';

const HIGHLIGHT_SEGMENTS: Segment<FocusHighlight>[] = [
  { value: 'off', label: 'Off' },
  { value: 'sentence', label: 'Sentence' },
  { value: 'paragraph', label: 'Paragraph' },
];

export function FocusSection(): ReactNode {
  const { settings } = useEnvironment();
  const { focusHighlight } = useSettings();
  return (
    <Section title="Focus">
      <Card>
        <SegmentedRow
          label="Highlight while writing"
          segments={HIGHLIGHT_SEGMENTS}
          value={focusHighlight}
          onChange={(value) => settings.updateSettings({ focusHighlight: value })}
        />
        <SettingSwitch field="chromeHidden" label="Hide top bar" />
      </Card>
    </Section>
  );
}
