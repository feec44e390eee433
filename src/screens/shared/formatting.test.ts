import { formatCount, formatDay, formatReadingTime } from './formatting';

test.each([
  [0, '0 words'],
  [1, '1 word'],
  [1284, '1,284 words'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'word')).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [1, '1 min'],
  [14_280, '1 h 00'],
  [48_210, '3 h 23'],
])('formats the reading time of %d words as %s', (wordCount, expectedText) => {
  expect(formatReadingTime(wordCount)).toBe(expectedText);
});

test.each([
  ['2027-01-10T00:05', 'Today'],
  ['2027-01-09T23:55', 'Yesterday'],
  ['2027-01-08T12:00', 'Friday 8 January'],
])('formats the day of %s as %s', (time, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00') });

  expect(formatDay(time)).toBe(expectedText);
});
