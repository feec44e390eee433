import { findSentence } from './findSentence';

/** The vertical bar in textWithCaret marks the caret. */
function getSentenceAtCaret(textWithCaret) {
  const paragraph = textWithCaret.replace('|', '');
  const { from, to } = findSentence(paragraph, textWithCaret.indexOf('|'));
  return paragraph.slice(from, to);
}

test.each([
  ['One. Tw|o. Three.', 'Two. '],
  ['One. |Two.', 'Two.'],
  ['One. Two.|', 'Two.'],
  ['One. |', ''],
  ['One and |', 'One and '],
  ['It is 3.5 k|m away.', 'It is 3.5 km away.'],
  ['潮が来た。船|が出た。', '船が出た。'],
  ['|', ''],
])('in "%s" the sentence is "%s"', (textWithCaret, expectedSentence) => {
  expect(getSentenceAtCaret(textWithCaret)).toBe(expectedSentence);
});

test('cuts an endless sentence near the caret', () => {
  expect(findSentence('a'.repeat(100_000), 50_000)).toEqual({ from: 49_000, to: 51_000 });
});
