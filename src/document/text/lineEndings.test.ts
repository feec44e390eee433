import { detectLineEnding } from './lineEndings';

test.each([
  ['', 'lf'],
  ['a\r\nb\r\nc\n', 'crlf'],
  ['a\rb\rc\r\n', 'cr'],
  ['a\nb\nc\r\n', 'lf'],
  ['a\r\nb\n', 'lf'],
])('the dominant ending of %j is %s', (text, expectedEnding) => {
  expect(detectLineEnding(text)).toBe(expectedEnding);
});
