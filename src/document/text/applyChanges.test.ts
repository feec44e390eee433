import { ChangeSet } from '@codemirror/state';
import { applyChanges } from './applyChanges';
import { CHUNK_LENGTH, createFileText, joinChunks } from './fileText';

function editFileText(fileText, changes) {
  return applyChanges(fileText, ChangeSet.of(changes, fileText.normalizedLength).toJSON());
}

function editText(text, changes) {
  return joinChunks(editFileText(createFileText({ text, hasByteOrderMark: false }), changes).chunks);
}

test.each(['\n', '\r\n', '\r'])('gives an inserted line break the ending %j of the file', (lineBreak) => {
  expect(editText(`a${lineBreak}b`, { from: 3, insert: '\nc' })).toBe(`a${lineBreak}b${lineBreak}c`);
});

test('deletes a CRLF as one character', () => {
  expect(editText('a\r\nb\r\nc', { from: 3, to: 4 })).toBe('a\r\nbc');
});

test('keeps mixed endings between several changes', () => {
  const changes = [
    { from: 0, to: 1, insert: 'A' },
    { from: 6, to: 7, insert: 'D' },
  ];

  expect(editText('a\r\nb\rc\nd', changes)).toBe('A\r\nb\rc\nD');
});

test('keeps two line breaks when a deletion brings an LF after a CR', () => {
  expect(editText('a\rb\nc', { from: 2, to: 3 })).toBe('a\r\r\nc');
});

test('inserts into an empty text', () => {
  expect(editText('', { from: 0, insert: 'a\n' })).toBe('a\n');
});

describe('at the boundary of two chunks', () => {
  const filler = 'x'.repeat(CHUNK_LENGTH - 2);

  test('counts a CRLF as one character', () => {
    const text = `${filler}a\r\nb${filler}`;

    expect(editText(text, { from: CHUNK_LENGTH, insert: '!' })).toBe(`${filler}a\r\n!b${filler}`);
  });

  test.each([
    ['first', `${filler}\ra\nb${filler}`, CHUNK_LENGTH - 1, `${filler}\r\r\nb${filler}`],
    ['second', `${filler}b\ra\n${filler}`, CHUNK_LENGTH, `${filler}b\r\r\n${filler}`],
  ])('separates a CR and an LF after a deletion in the %s chunk', (_name, text, from, expectedText) => {
    expect(editText(text, { from, to: from + 1 })).toBe(expectedText);
  });
});

test('shares the chunks that an edit does not touch', () => {
  const fileText = createFileText({ text: 'x'.repeat(CHUNK_LENGTH * 3), hasByteOrderMark: false });

  const { chunks } = editFileText(fileText, { from: CHUNK_LENGTH + 5, to: CHUNK_LENGTH + 6 });

  expect(chunks.map((chunk, index) => chunk === fileText.chunks[index])).toEqual([true, false, true]);
});

test('throws for changes of a text with another length', () => {
  const fileText = createFileText({ text: 'a\r\nb', hasByteOrderMark: false });

  expect(() => applyChanges(fileText, [4, [0, 'c']])).toThrow('length 4, but normalizedLength is 3');
});
