import { type Extension, Facet, type Text } from '@codemirror/state';

/** True if the file is known to have only one kind of line ending. Edits keep it so. */
export const hasUniformLineEndings = Facet.define<boolean, boolean>({
  combine: ([isUniform]) => isUniform ?? false,
});

/** Provides hasUniformLineEndings for doc, which was split from fileText. */
export function describeLineEndings(fileText: string, doc: Text): Extension {
  const crlfCount = fileText.length - doc.length;
  const isUniform =
    crlfCount > 0 ? crlfCount === doc.lines - 1 : !(fileText.includes('\r') && fileText.includes('\n'));
  return hasUniformLineEndings.of(isUniform);
}
