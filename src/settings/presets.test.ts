import { findMatchingPreset, PRESETS } from './presets';
import { DEFAULT_SETTINGS } from './schema';

test('the defaults match Writing', () => {
  expect(findMatchingPreset(DEFAULT_SETTINGS)).toBe('writing');
});

test('a field that a preset does not set leaves it matching', () => {
  expect(findMatchingPreset({ ...DEFAULT_SETTINGS, ...PRESETS.minimal, guidePositionPct: 30 })).toBe(
    'minimal',
  );
});

test('no preset matches after a change to a field that both set', () => {
  expect(findMatchingPreset({ ...DEFAULT_SETTINGS, fontSizePt: 20 })).toBeUndefined();
});
