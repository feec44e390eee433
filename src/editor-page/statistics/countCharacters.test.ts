import fc from 'fast-check';
import { countCharacters } from './countCharacters';

test.each([
  ['an emoji', '😀'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a ZWJ sequence', '👩‍👩‍👧‍👦'],
  ['a flag', '🇫🇷'],
  ['a keycap', '1️⃣'],
  ['a decomposed accent', 'e\u0301'],
  ['decomposed Hangul', '한'.normalize('NFD')],
])('%s is one character', (_description, text) => {
  expect(countCharacters(text)).toBe(1);
});

test('spaces count and line breaks do not', () => {
  expect(countCharacters('a b\n\nc')).toBe(4);
});

test('agrees with Intl.Segmenter', () => {
  const segmenter = new Intl.Segmenter();
  const unit = fc.constantFrom('a', ' ', '\n', '海', '𠮷', 'か\u3099', 'कि', 'بَ', '❤️', '👩🏽‍💻', '🇫🇷');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20 }), (text) => {
      const clusters = [...segmenter.segment(text)].filter(({ segment }) => segment !== '\n');
      expect(countCharacters(text)).toBe(clusters.length);
    }),
    { seed: 6, numRuns: 500 },
  );
});
