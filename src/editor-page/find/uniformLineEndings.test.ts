import { EditorState, Text } from '@codemirror/state';
import { describeLineEndings, hasUniformLineEndings } from './uniformLineEndings';

test.each([
  ['a', '\r\n', true],
  ['a\nb\n', '\n', true],
  ['a\r\nb\r\n', '\r\n', true],
  ['a\rb\r', '\r', true],
  ['a\r\nb\n', '\r\n', false],
  ['a\r\nb\r', '\r\n', false],
  ['a\rb\n', '\n', false],
  ['a\r\nb\r\n', '\n', false],
  ['a\r\nb\r\n', '\r', false],
  ['a\nb\n', '\r\n', false],
  ['a\nb\n', undefined, false],
])('hasUniformLineEndings of %j with lineBreak %j is %s', (fileText, lineBreak, expected) => {
  const doc = Text.of(fileText.split(/\r\n?|\n/));

  const state = EditorState.create({ doc, extensions: describeLineEndings(fileText, doc, lineBreak) });

  expect(state.facet(hasUniformLineEndings)).toBe(expected);
});
