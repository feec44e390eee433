import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SETTING_RANGES } from '../../settings/ranges';
import { SliderRow } from '../../ui/SliderRow';
import { useEnvironment } from '../shared/environment';

interface SettingSliderProps {
  field: keyof typeof SETTING_RANGES;
  label: string;
  formatValue(value: number): string;
  hasStepper?: boolean;
  disabled?: boolean;
}

export function SettingSlider({ field, formatValue, ...props }: SettingSliderProps): ReactNode {
  const { settings } = useEnvironment();
  const value = useStore(settings.store, (state) => state[field]);
  return (
    <SliderRow
      value={value}
      valueText={formatValue(value)}
      range={SETTING_RANGES[field]}
      onChange={(newValue) => settings.updateSettings({ [field]: newValue })}
      {...props}
    />
  );
}
