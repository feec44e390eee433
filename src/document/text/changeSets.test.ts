import { diffTexts, measureChanges } from './changeSets';

test('measureChanges spans the first to the last change', () => {
  expect(measureChanges([2, [3, 'a'], 4, [1], 5])).toEqual({
    textLength: 15,
    deletedLength: 4,
    from: 2,
    to: 10,
  });
});

test.each([
  ['one three', 'one two\nthree', [5, [0, 'wo', 't'], 4]],
  ['aaa', 'aa', [2, [1, ''], 0]],
  ['abc', 'xyz', [0, [3, 'xyz'], 0]],
  ['', 'a', [0, [0, 'a'], 0]],
])('diffTexts retains the common prefix and suffix of %j and %j', (oldText, newText, expectedChanges) => {
  expect(diffTexts(oldText, newText)).toEqual(expectedChanges);
});
