import { z } from 'zod';
import type { FocusHighlight } from '../editor-protocol/configuration';
import { PRESETS } from './presets';
import { SETTING_RANGES, snapToRange } from './ranges';
import { FONT_IDS, type FontId } from './typefaces';

export const THEME_IDS = ['system', 'paper', 'night', 'highContrast'] as const;
const WIDTH_MODES = ['full', 'classic', 'percent', 'fixed'] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type WidthMode = (typeof WIDTH_MODES)[number];

export interface EditorSettings {
  fontId: FontId;
  fontSizePt: number;
  lineHeight: number;
  widthMode: WidthMode;
  widthPercent: number;
  widthFixedPt: number;
  theme: ThemeId;
  typewriterOn: boolean;
  guidePositionPct: number;
  showGuideLine: boolean;
  scrollWindowLines: number;
  chromeHidden: boolean;
  focusHighlight: FocusHighlight;
}

export const DEFAULT_SETTINGS: EditorSettings = {
  ...PRESETS.writing,
  theme: 'system',
  widthPercent: 80,
  widthFixedPt: 680,
  showGuideLine: true,
  focusHighlight: 'off',
};

function createNumberSchema(field: keyof typeof SETTING_RANGES): z.ZodType<number> {
  return z
    .number()
    .transform((value) => snapToRange(value, SETTING_RANGES[field]))
    .catch(DEFAULT_SETTINGS[field]);
}

const settingsSchema = z
  .object({
    fontId: z.enum(FONT_IDS).catch(DEFAULT_SETTINGS.fontId),
    fontSizePt: createNumberSchema('fontSizePt'),
    lineHeight: createNumberSchema('lineHeight'),
    widthMode: z.enum(WIDTH_MODES).catch(DEFAULT_SETTINGS.widthMode),
    widthPercent: createNumberSchema('widthPercent'),
    widthFixedPt: createNumberSchema('widthFixedPt'),
    theme: z.enum(THEME_IDS).catch(DEFAULT_SETTINGS.theme),
    typewriterOn: z.boolean().catch(DEFAULT_SETTINGS.typewriterOn),
    guidePositionPct: createNumberSchema('guidePositionPct'),
    showGuideLine: z.boolean().catch(DEFAULT_SETTINGS.showGuideLine),
    scrollWindowLines: createNumberSchema('scrollWindowLines'),
    chromeHidden: z.boolean().catch(DEFAULT_SETTINGS.chromeHidden),
    focusHighlight: z.enum(['off', 'sentence', 'paragraph']).catch(DEFAULT_SETTINGS.focusHighlight),
  })
  .catch(DEFAULT_SETTINGS);

/** Clamps each number of value to its range, and replaces each other invalid field with its default. */
export function parseSettings(value: unknown): EditorSettings {
  return settingsSchema.parse(value);
}
