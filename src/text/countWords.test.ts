import { countWords } from './countWords';

test.each([
  ['empty text', '', 0],
  ['words between spaces and tabs', ' the  tide\tturns ', 3],
  ['words between any line endings', 'one\ntwo\r\nthree\rfour', 4],
  ['a contraction with either apostrophe', "don’t don't", 2],
  ['a hyphenated compound', 'well-known', 1],
  ['words around a dash', 'sea—sky sea--sky', 4],
  ['numbers with separators', '3.14 1,000 12:30', 3],
  ['punctuation alone', '# * * * — … “”', 0],
  ['emoji alone', '❤️ 👩‍👩‍👧 🇫🇷', 0],
  ['a word with a decomposed accent', 're\u0301sume\u0301', 1],
  ['Han characters', '我爱写作。', 4],
  ['a Han character outside the Basic Multilingual Plane', '𠮷', 1],
  ['kana', 'コーヒーです', 6],
  ['decomposed kana', 'か\u3099き\u3099', 2],
  ['a Latin word between Han characters', '用iPhone写', 3],
  ['Korean, Arabic and Hindi words', '안녕 하세요 مرحبًا नमस्ते', 4],
])('counts %s', (_description, text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
