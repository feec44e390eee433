import { PALETTES } from './palettes';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const MINIMUM_RATIOS = [
  ['text', 'background', 12],
  ['textDimmed', 'background', 3],
  ...['background', 'surface', 'surfaceRaised'].flatMap((background) =>
    ['textSecondary', 'accent', 'danger'].map((foreground) => [foreground, background, 4.5]),
  ),
  ['onAccent', 'accent', 4.5],
  ['danger', 'dangerSurface', 4.5],
  ['text', 'dangerSurface', 4.5],
  ['text', 'selection', 4.5],
  ['text', 'matchHighlight', 4.5],
  ['currentMatchText', 'currentMatch', 4.5],
];

describe.each(Object.entries(PALETTES))('%s', (_paletteId, palette) => {
  test.each(MINIMUM_RATIOS)(
    '%s on %s has a contrast of at least %d',
    (foreground, background, minimumRatio) => {
      expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(minimumRatio);
    },
  );
});
