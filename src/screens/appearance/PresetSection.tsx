import type { ReactNode } from 'react';
import { findMatchingPreset, PRESET_IDS, type PresetId, PRESETS } from '../../settings/presets';
import { Box } from '../../ui/Box';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useEnvironment, useSettings } from '../shared/environment';
import { SelectionRing } from './SelectionRing';

const PRESET_LABELS: Record<PresetId, { name: string; summary: string; fontFamily: string }> = {
  minimal: { name: 'Minimal', summary: 'Sans, full width', fontFamily: 'Inter-Medium' },
  writing: { name: 'Writing', summary: 'Serif, typewriter', fontFamily: 'Literata-SemiBold' },
};

export function PresetSection(): ReactNode {
  const { settings } = useEnvironment();
  const currentPresetId = findMatchingPreset(useSettings());

  return (
    <Section title="Preset" detail={currentPresetId ? PRESET_LABELS[currentPresetId].name : 'Custom'}>
      <Box role="radiogroup" aria-label="Preset" flexDirection="row" gap="s">
        {PRESET_IDS.map((presetId) => {
          const { name, summary, fontFamily } = PRESET_LABELS[presetId];
          const isSelected = presetId === currentPresetId;
          return (
            <Touchable
              key={presetId}
              role="radio"
              aria-checked={isSelected}
              style={{ flex: 1 }}
              onPress={() => settings.updateSettings(PRESETS[presetId])}
            >
              <Box
                flexGrow={1}
                gap="xxs"
                paddingHorizontal="m"
                paddingVertical="s"
                borderRadius="card"
                backgroundColor="surfaceRaised"
              >
                <Text variant="itemTitle" fontFamily={fontFamily}>
                  {name}
                </Text>
                <Text variant="caption">{summary}</Text>
                {isSelected && <SelectionRing />}
              </Box>
            </Touchable>
          );
        })}
      </Box>
    </Section>
  );
}
