import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { THEME_IDS, type ThemeId } from '../../settings/schema';
import { TYPEFACES } from '../../settings/typefaces';
import { Box } from '../../ui/Box';
import { PALETTES } from '../../ui/palettes';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { getPaletteId } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFontScale } from '../../ui/useFontScale';
import { useEnvironment, useSettings } from '../shared/environment';
import { SelectionRing } from './SelectionRing';

const THEME_NAMES: Record<ThemeId, string> = {
  system: 'System',
  paper: 'Paper',
  night: 'Night',
  highContrast: 'High Contrast',
};

function ThemeSwatch({ themeId, isSelected }: { themeId: ThemeId; isSelected: boolean }): ReactNode {
  const palette = PALETTES[getPaletteId(themeId, false)];
  return (
    <Box
      aria-hidden
      paddingVertical="s"
      marginHorizontal="xxs"
      alignItems="center"
      justifyContent="center"
      borderRadius="card"
      overflow="hidden"
      style={{ backgroundColor: palette.background }}
    >
      {themeId === 'system' && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 10 10"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Polygon points="10,2.5 10,10 5,10" fill={PALETTES.systemDark.background} />
        </Svg>
      )}
      <Text
        variant="title"
        lineHeight={32}
        fontFamily={TYPEFACES.literata.fontFamily}
        style={{ color: palette.text }}
      >
        Aa
      </Text>
      {isSelected ? (
        <SelectionRing />
      ) : (
        <Box
          borderWidth={StyleSheet.hairlineWidth}
          borderColor="separator"
          borderRadius="card"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Box>
  );
}

export function ThemeSection(): ReactNode {
  const { settings } = useEnvironment();
  const { theme } = useSettings();
  const isTextLarge = useFontScale() > 1.3;

  return (
    <Section title="Theme">
      <Box
        role="radiogroup"
        aria-label="Theme"
        flexDirection="row"
        flexWrap="wrap"
        rowGap="s"
        style={{ marginHorizontal: -4 }}
      >
        {THEME_IDS.map((themeId) => (
          <Touchable
            key={themeId}
            role="radio"
            aria-checked={themeId === theme}
            style={{ width: isTextLarge ? '50%' : '25%', gap: 6, justifyContent: 'flex-start' }}
            onPress={() => settings.updateSettings({ theme: themeId })}
          >
            <ThemeSwatch themeId={themeId} isSelected={themeId === theme} />
            <Text variant="caption" color={themeId === theme ? 'text' : 'textSecondary'} textAlign="center">
              {THEME_NAMES[themeId]}
            </Text>
          </Touchable>
        ))}
      </Box>
    </Section>
  );
}
