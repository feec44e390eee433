import { isEqual } from 'es-toolkit/predicate';
import type { EditorSettings } from './schema';

export const PRESET_IDS = ['minimal', 'writing'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

export const PRESETS = {
  minimal: {
    fontId: 'inter',
    fontSizePt: 17,
    lineHeight: 1.4,
    widthMode: 'full',
    typewriterOn: false,
    chromeHidden: true,
  },
  writing: {
    fontId: 'literata',
    fontSizePt: 19,
    lineHeight: 1.6,
    widthMode: 'classic',
    typewriterOn: true,
    guidePositionPct: 50,
    scrollWindowLines: 1,
    chromeHidden: false,
  },
} satisfies Record<PresetId, Partial<EditorSettings>>;

/** Returns the preset that agrees with settings on every field that the preset sets. */
export function findMatchingPreset(settings: EditorSettings): PresetId | undefined {
  return PRESET_IDS.find((presetId) => isEqual(settings, { ...settings, ...PRESETS[presetId] }));
}
