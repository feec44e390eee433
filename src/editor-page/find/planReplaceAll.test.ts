import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';
import { MAX_SEPARATE_CHANGE_COUNT, planReplaceAll } from './planReplaceAll';
import { CHUNK_LENGTH } from './scanMatches';
import { SearchPattern } from './SearchPattern';

function createPlan(text, query, replacement, options = {}) {
  return planReplaceAll(Text.of(text.split('\n')), {
    pattern: new SearchPattern({ text: query, caseSensitive: true }),
    replacement,
    caretOffset: 0,
    maxDocumentLength: Infinity,
    canRewriteLineBreaks: false,
    ...options,
  });
}

function replaceAll(text, query, replacement, options = {}) {
  const { changes } = createPlan(text, query, replacement, options);
  return String(ChangeSet.of(changes, text.length).apply(Text.of(text.split('\n'))));
}

test.each(['a.c', '(', '\\n', '$&'])('the replacement %s is literal', (replacement) => {
  expect(replaceAll('x x', 'x', replacement)).toBe(`${replacement} ${replacement}`);
});

test('replacing a with aa replaces each original match once', () => {
  expect(replaceAll('banana', 'a', 'aa')).toBe('baanaanaa');
});

test('each line is one change, and no change contains the line break between two matches', () => {
  expect(createPlan('a-a\na-a', 'a', 'b').changes).toEqual([
    { from: 0, to: 3, insert: 'b-b' },
    { from: 4, to: 7, insert: 'b-b' },
  ]);
});

test('a line of several chunks is one change', () => {
  expect(createPlan('a'.repeat(3 * CHUNK_LENGTH), 'a', 'b').changes).toHaveLength(1);
});

describe('with matches in very many lines', () => {
  const lineCount = MAX_SEPARATE_CHANGE_COUNT + 10;
  const text = 'a-\n'.repeat(lineCount);

  test('each line stays a change if line breaks must not be rewritten', () => {
    expect(createPlan(text, 'a', 'b').changes).toHaveLength(lineCount);
  });

  test('the number of changes is bounded if line breaks can be rewritten', () => {
    const { changes } = createPlan(text, 'a', 'b', { canRewriteLineBreaks: true });
    expect(changes).toHaveLength(MAX_SEPARATE_CHANGE_COUNT);
  });

  test('merging lines keeps the text between the matches', () => {
    expect(replaceAll(text, 'a', 'b', { canRewriteLineBreaks: true })).toBe('b-\n'.repeat(lineCount));
  });
});

test('a caret between two matches stays beside the same text', () => {
  expect(createPlan('a-+a', 'a', 'bbb', { caretOffset: 2 }).caretOffset).toBe('bbb-'.length);
});

test('a result of maxDocumentLength is accepted', () => {
  expect(createPlan('aa-', 'a', 'bb', { maxDocumentLength: 5 }).replacementCount).toBe(2);
});

test('a result over maxDocumentLength is refused', () => {
  expect(createPlan('aa-', 'a', 'bb', { maxDocumentLength: 4 })).toBeNull();
});

test('agrees with splitting and joining the text', () => {
  const createText = (minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'b', '\n'), minLength, maxLength });

  fc.assert(
    fc.property(createText(0, 30), createText(1, 2), createText(0, 3), (text, query, replacement) => {
      expect(replaceAll(text, query, replacement)).toBe(text.split(query).join(replacement));
    }),
    { seed: 4, numRuns: 500 },
  );
});
