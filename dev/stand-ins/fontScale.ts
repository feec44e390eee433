import { Dimensions } from 'react-native';

/** Imitates the system's text size, which the web lacks, until the window is resized. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}
