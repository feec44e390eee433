import { Text } from '@codemirror/state';
import { detectIndentUnit } from './detectIndentUnit';

test.each([
  ['two spaces in a document without indentation', 'a: 1\nb: 2', '  '],
  ['the smallest indentation', 'a:\n    b:\n        c: 1', '    '],
  ['a tab in a document indented with tabs', 'all:\n\tmake', '\t'],
  ['a tab in tab-separated values', 'name\tage', '\t'],
  ['a tab despite the single space of a block comment', '/*\n * a\n */\n\tb', '\t'],
  ['spaces despite one stray tab', 'a:\n  b: "\t"\n  c: 1', '  '],
])('returns %s', (_description, text, expectedUnit) => {
  expect(detectIndentUnit(Text.of(text.split('\n')), 0)).toBe(expectedUnit);
});
