import { Text } from '@codemirror/state';
import { runToCompletion } from '../../text/runInSlices';
import { collectMatches, LARGE_DOCUMENT_BYTE_COUNT } from './collectMatches';
import { SearchPattern } from './SearchPattern';

function countMatches(text) {
  const pattern = new SearchPattern({ text: 'a', caseSensitive: false });
  const { count, isCapped } = runToCompletion(collectMatches(Text.of([text]), pattern));
  return { count, isCapped };
}

test('a document of exactly 5 MB is not capped', () => {
  const text = 'a'.repeat(10_001).padEnd(LARGE_DOCUMENT_BYTE_COUNT);
  expect(countMatches(text)).toEqual({ count: 10_001, isCapped: false });
});

test('a document over 5 MB is capped at 10,000 matches', () => {
  const text = 'a'.repeat(10_001).padEnd(LARGE_DOCUMENT_BYTE_COUNT + 1);
  expect(countMatches(text)).toEqual({ count: 10_000, isCapped: true });
});

test('exactly 10,000 matches are not reported as capped', () => {
  const text = 'a'.repeat(10_000).padEnd(LARGE_DOCUMENT_BYTE_COUNT + 1);
  expect(countMatches(text)).toEqual({ count: 10_000, isCapped: false });
});

test('the size of a document is measured in UTF-8 bytes', () => {
  const text = 'a'.repeat(10_001) + '海'.repeat(2_000_000);
  expect(countMatches(text)).toEqual({ count: 10_000, isCapped: true });
});
