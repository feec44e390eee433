import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '../../ui/SwitchRow';
import { useEnvironment } from '../shared/environment';

interface SettingSwitchProps {
  field: 'typewriterOn' | 'showGuideLine' | 'chromeHidden';
  label: string;
  disabled?: boolean;
}

export function SettingSwitch({ field, ...props }: SettingSwitchProps): ReactNode {
  const { settings } = useEnvironment();
  const value = useStore(settings.store, (state) => state[field]);
  return (
    <SwitchRow
      value={value}
      onChange={(newValue) => settings.updateSettings({ [field]: newValue })}
      {...props}
    />
  );
}
