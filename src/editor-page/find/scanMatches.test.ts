import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { CHUNK_LENGTH, scanMatches } from './scanMatches';
import { SearchPattern } from './SearchPattern';

function findMatches(text, query, caseSensitive = false) {
  const pattern = new SearchPattern({ text: query, caseSensitive });
  return [...scanMatches(Text.of(text.split('\n')), pattern)].flat();
}

function findMatchedTexts(text, query, caseSensitive = false) {
  return findMatches(text, query, caseSensitive).map(({ from, to }) => text.slice(from, to));
}

describe('without Match case', () => {
  test.each([
    ['apple', 'İstanbul apple', ['apple']],
    ['istanbul', 'İstanbul', ['İstanbul']],
    ['TIDE', 'Tide, tide', ['Tide', 'tide']],
    ['МОРЕ', 'море', ['море']],
    ['ΟΔΟΣ', 'οδος', ['οδος']],
    ['STRAẞE', 'Straße', ['Straße']],
    ['𐐀', '𐐨', ['𐐨']],
    ["I'm", 'I’m', ['I’m']],
    ['I’m', "I'm", ["I'm"]],
    ['"sea"', '“sea”', ['“sea”']],
    ['CAFÉ', 'cafe\u0301', ['cafe\u0301']],
  ])('%s is found in %s', (query, text, expected) => {
    expect(findMatchedTexts(text, query)).toEqual(expected);
  });
});

describe('with Match case', () => {
  test('case matters', () => {
    expect(findMatchedTexts('Tide tide', 'Tide', true)).toEqual(['Tide']);
  });

  test('straight and curly quotes differ', () => {
    expect(findMatchedTexts("I’m I'm", "I'm", true)).toEqual(["I'm"]);
  });
});

describe.each([true, false])('with caseSensitive %s', (caseSensitive) => {
  test.each([
    ['a.c', 'abc a.c', ['a.c']],
    ['(', 'f(x)', ['(']],
    ['\\n', 'a\nb\\n', ['\\n']],
    ['$&', 'a $& b', ['$&']],
    ['[a-z]', 'b [a-z]', ['[a-z]']],
    ['2', 'x² 2', ['2']],
    ['写作', '我每天早上写作两个小时。', ['写作']],
    ['aa', 'aaa', ['aa']],
    ['one\r\ntwo', 'one\ntwo', ['one\ntwo']],
  ])('%j is literal in %j', (query, text, expected) => {
    expect(findMatchedTexts(text, query, caseSensitive)).toEqual(expected);
  });

  test.each(['café', 'がき', '한글', 'Việt'])('composed and decomposed %s match each other', (word) => {
    const spellings = [word.normalize('NFC'), word.normalize('NFD')];
    for (const query of spellings) {
      expect(findMatchedTexts(spellings.join(' '), query, caseSensitive)).toEqual(spellings);
    }
  });

  test('a partly composed letter matches its composed form', () => {
    expect(findMatchedTexts('Viê\u0323t', 'Việt', caseSensitive)).toEqual(['Viê\u0323t']);
  });

  test.each([
    ['cafe', 'café'],
    ['か', 'が'],
    ['하', '한'],
  ])('%s does not match %s in either form', (query, word) => {
    expect(findMatches(`${word.normalize('NFC')} ${word.normalize('NFD')}`, query, caseSensitive)).toEqual(
      [],
    );
  });
});

test('a query of 20,000 characters matches only where all of it does', () => {
  const query = `😀${'the tide. '.repeat(2000)}`;

  const matches = findMatches(`${query.slice(0, -1)}!${query}`, query);

  expect(matches).toEqual([{ from: query.length, to: 2 * query.length }]);
});

/** Compares the text with the query one character at a time, at every character. */
function findMatchesNaively(textCharacters, queryCharacters, caseSensitive) {
  const normalize = (character) =>
    caseSensitive ? character.normalize() : character.normalize().toLowerCase().replace('’', "'");
  const getOffset = (index) => textCharacters.slice(0, index).join('').length;
  const matches = [];
  for (let index = 0; index + queryCharacters.length <= textCharacters.length; index++) {
    if (
      queryCharacters.every((character, i) => normalize(character) === normalize(textCharacters[index + i]))
    ) {
      matches.push({ from: getOffset(index), to: getOffset(index + queryCharacters.length) });
      index += queryCharacters.length - 1;
    }
  }
  return matches;
}

test('agrees with a naive search, also across the end of a chunk', () => {
  const alphabet = ['e', 'E', 'é', 'e\u0301', 'E\u0301', "'", '’', '.', '\\', '\n', '海', '😀'];
  const characters = fc
    .shuffledSubarray(alphabet, { minLength: 1, maxLength: 4 })
    .chain((subset) =>
      fc.tuple(
        fc.array(fc.constantFrom(...subset), { maxLength: 40, size: 'max' }),
        fc.array(fc.constantFrom(...subset), { minLength: 1, maxLength: 3 }),
      ),
    );
  const paddingLength = fc.oneof(fc.constant(0), fc.integer({ min: CHUNK_LENGTH - 20, max: CHUNK_LENGTH }));

  fc.assert(
    fc.property(characters, paddingLength, fc.boolean(), ([text, query], padding, caseSensitive) => {
      const expected = findMatchesNaively(text, query, caseSensitive).map(({ from, to }) => ({
        from: from + padding,
        to: to + padding,
      }));
      expect(findMatches(' '.repeat(padding) + text.join(''), query.join(''), caseSensitive)).toEqual(
        expected,
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
});
