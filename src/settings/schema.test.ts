import { DEFAULT_SETTINGS, parseSettings } from './schema';

test.each([undefined, null, 'text', 7])('replaces a stored value of %j with the defaults', (value) => {
  expect(parseSettings(value)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['fontSizePt', 8, 32],
  ['lineHeight', 1, 2],
  ['widthPercent', 40, 100],
  ['widthFixedPt', 320, 1600],
  ['guidePositionPct', 30, 70],
  ['scrollWindowLines', 0, 5],
])('clamps %s to [%d, %d]', (field, min, max) => {
  expect(parseSettings({ [field]: -1 })[field]).toBe(min);
  expect(parseSettings({ [field]: 9999 })[field]).toBe(max);
});

test('rounds a number to its step', () => {
  expect(parseSettings({ fontSizePt: 17.6, lineHeight: 1.399999976 })).toMatchObject({
    fontSizePt: 18,
    lineHeight: 1.4,
  });
});

test.each(Object.keys(DEFAULT_SETTINGS))('replaces only %s if its value is invalid', (field) => {
  const storedSettings = { ...DEFAULT_SETTINGS, theme: 'night', fontSizePt: 25, typewriterOn: false };

  const settings = parseSettings({ ...storedSettings, [field]: 'unknown' });

  expect(settings).toEqual({ ...storedSettings, [field]: DEFAULT_SETTINGS[field] });
});
