import type { EditingMode } from '../editor-protocol/configuration';

export type TypefaceCategory = 'serif' | 'sans' | 'mono';

export interface Typeface {
  displayName: string;
  category: TypefaceCategory;
  /** The font's file name in assets/fonts and its PostScript name, so it is the family on both platforms. */
  fontFamily: string;
  /** The mean advance of a character in English prose. */
  avgCharWidthEm: number;
}

export const FONT_IDS = [
  'literata',
  'sourceSerif',
  'ebGaramond',
  'inter',
  'atkinsonHyperlegible',
  'ibmPlexMono',
  'courierPrime',
] as const;

export type FontId = (typeof FONT_IDS)[number];

export const TYPEFACES: Record<FontId, Typeface> = {
  literata: {
    displayName: 'Literata',
    category: 'serif',
    fontFamily: 'Literata-Regular',
    avgCharWidthEm: 0.472,
  },
  sourceSerif: {
    displayName: 'Source Serif',
    category: 'serif',
    fontFamily: 'SourceSerif4-Regular',
    avgCharWidthEm: 0.475,
  },
  ebGaramond: {
    displayName: 'EB Garamond',
    category: 'serif',
    fontFamily: 'EBGaramond-Regular',
    avgCharWidthEm: 0.38,
  },
  inter: { displayName: 'Inter', category: 'sans', fontFamily: 'Inter-Regular', avgCharWidthEm: 0.477 },
  atkinsonHyperlegible: {
    displayName: 'Atkinson Hyperlegible',
    category: 'sans',
    fontFamily: 'AtkinsonHyperlegibleNext-Regular',
    avgCharWidthEm: 0.443,
  },
  ibmPlexMono: {
    displayName: 'IBM Plex Mono',
    category: 'mono',
    fontFamily: 'IBMPlexMono-Regular',
    avgCharWidthEm: 0.6,
  },
  courierPrime: {
    displayName: 'Courier Prime',
    category: 'mono',
    fontFamily: 'CourierPrime-Regular',
    avgCharWidthEm: 0.6,
  },
};

/** Code mode keeps the chosen typeface if it is monospace, and otherwise uses IBM Plex Mono. */
export function getTypeface(fontId: FontId, editingMode: EditingMode): Typeface {
  const typeface = TYPEFACES[fontId];
  return editingMode === 'code' && typeface.category !== 'mono' ? TYPEFACES.ibmPlexMono : typeface;
}
