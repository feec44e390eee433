import { ThemeProvider } from '@shopify/restyle';
import { type ReactNode, useLayoutEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useEnvironment } from '../screens/shared/environment';
import type { ThemeId } from '../settings/schema';
import { Box } from '../ui/Box';
import { getPaletteId, THEMES } from '../ui/theme';

const COLOR_SCHEMES: Record<ThemeId, 'auto' | 'light' | 'dark'> = {
  system: 'auto',
  paper: 'light',
  night: 'dark',
  highContrast: 'dark',
};

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeId = useStore(useEnvironment().settings.store, (settings) => settings.theme);
  const isSchemeDark = useColorScheme() === 'dark';
  const isDark = themeId === 'system' ? isSchemeDark : COLOR_SCHEMES[themeId] === 'dark';

  // The keyboard, the pickers and the selection menu follow the app's color scheme.
  useLayoutEffect(() => Appearance.setColorScheme(COLOR_SCHEMES[themeId]), [themeId]);

  return (
    <ThemeProvider theme={THEMES[getPaletteId(themeId, isSchemeDark)]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Box flex={1} backgroundColor="background">
        {children}
      </Box>
    </ThemeProvider>
  );
}
