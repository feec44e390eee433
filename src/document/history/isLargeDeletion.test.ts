import { isLargeDeletion } from './isLargeDeletion';

test.each([
  [0, 0, false],
  [1, 1, false],
  [2, 2, true],
  [2, 3, false],
  [20, 40, true],
  [199, 10_000, false],
  [200, 10_000, true],
  [200, 20_000_000, false],
  [20_000, 20_000_000, true],
])('deleting %i of %i characters is large: %s', (deletedLength, textLength, isExpected) => {
  expect(isLargeDeletion(deletedLength, textLength)).toBe(isExpected);
});
