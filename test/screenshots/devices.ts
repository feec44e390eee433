import type { ThemeId } from '../../src/settings/schema';

export interface Device {
  name: string;
  theme: ThemeId;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; right: number; bottom: number; left: number };
  keyboardHeightPx: number;
  fontScale: number;
}

const PHONE: Device = {
  name: 'system-light',
  theme: 'system',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, right: 0, bottom: 34, left: 0 },
  keyboardHeightPx: 300,
  fontScale: 1,
};

export const DEVICES: Device[] = [
  PHONE,
  { ...PHONE, name: 'system-dark', colorScheme: 'dark' },
  { ...PHONE, name: 'paper', theme: 'paper' },
  { ...PHONE, name: 'night', theme: 'night' },
  { ...PHONE, name: 'high-contrast', theme: 'highContrast' },
  {
    ...PHONE,
    name: 'small-phone',
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, right: 0, bottom: 0, left: 0 },
    keyboardHeightPx: 253,
  },
  {
    ...PHONE,
    name: 'landscape',
    theme: 'night',
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, right: 47, bottom: 21, left: 47 },
    keyboardHeightPx: 200,
  },
  {
    ...PHONE,
    name: 'tablet',
    theme: 'paper',
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: { top: 24, right: 0, bottom: 20, left: 0 },
    keyboardHeightPx: 0,
  },
  { ...PHONE, name: 'large-text', fontScale: 2 },
];
