import { createTheme, useTheme } from '@shopify/restyle';
import { mapValues } from 'es-toolkit/object';
import { Easing } from 'react-native-reanimated';
import type { ThemeId } from '../settings/schema';
import { type PaletteId, PALETTES } from './palettes';

/** The height of a bar, and the smallest touch target. */
export const TOUCH_TARGET_PX = 44;
export const ROW_HEIGHT_PX = 52;
/** The width of lists and sheets on a wide screen. */
export const COLUMN_WIDTH_PX = 600;
/** Interface text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION = { duration: 200, easing: Easing.out(Easing.cubic) };

const baseTheme = createTheme({
  colors: {
    ...PALETTES.systemLight,
    transparent: 'transparent',
    scrim: 'rgba(0, 0, 0, 0.4)',
    switchThumb: '#FFFFFF',
  },
  spacing: { none: 0, xxs: 4, xs: 8, s: 12, m: 16, l: 20, xl: 24, xxl: 32 },
  borderRadii: { segment: 9, field: 12, card: 16, dialog: 24, round: 999 },
  textVariants: {
    defaults: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22, color: 'text' },
    largeTitle: { fontFamily: 'Literata-SemiBold', fontSize: 32, lineHeight: 42 },
    title: { fontFamily: 'Literata-SemiBold', fontSize: 21, lineHeight: 28 },
    heading: { fontFamily: 'Inter-SemiBold', fontSize: 17 },
    itemTitle: { fontFamily: 'Inter-Medium', fontSize: 17 },
    button: { fontFamily: 'Inter-SemiBold' },
    label: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
    detail: { fontSize: 15, lineHeight: 21, color: 'textSecondary' },
    caption: { fontSize: 13, lineHeight: 18, color: 'textSecondary' },
    captionStrong: { fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18, color: 'textSecondary' },
  },
});

export type Theme = typeof baseTheme;
export type ColorRole = keyof Theme['colors'];

export const THEMES: Record<PaletteId, Theme> = mapValues(PALETTES, (palette) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, ...palette },
}));

export function getPaletteId(themeId: ThemeId, isSystemDark: boolean): PaletteId {
  if (themeId !== 'system') return themeId;
  return isSystemDark ? 'systemDark' : 'systemLight';
}

export function useColors(): Theme['colors'] {
  return useTheme<Theme>().colors;
}
