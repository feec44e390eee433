import { EditorState, Text } from '@codemirror/state';
import { describeLineEndings, hasUniformLineEndings } from './uniformLineEndings';

test.each([
  ['a', true],
  ['a\nb\n', true],
  ['a\r\nb\r\n', true],
  ['a\rb\r', true],
  ['a\r\nb\n', false],
  ['a\r\nb\r', false],
  ['a\rb\n', false],
])('hasUniformLineEndings of %j is %s', (fileText, expected) => {
  const doc = Text.of(fileText.split(/\r\n?|\n/));

  const state = EditorState.create({ doc, extensions: describeLineEndings(fileText, doc) });

  expect(state.facet(hasUniformLineEndings)).toBe(expected);
});
