import { type Extension, Facet, type Text } from '@codemirror/state';

/**
 * True if every line break in the file is known to equal the one that the app writes for an inserted line
 * break, so that deleting and reinserting one changes no byte. Edits keep it so.
 */
export const hasUniformLineEndings = Facet.define<boolean, boolean>({
  combine: ([isUniform]) => isUniform ?? false,
});

function hasOnlyLineBreak(fileText: string, doc: Text, lineBreak: string | undefined): boolean {
  if (lineBreak === '\n') return !fileText.includes('\r');
  if (lineBreak === '\r') return !fileText.includes('\n');
  const crlfCount = fileText.length - doc.length;
  return lineBreak === '\r\n' && crlfCount === doc.lines - 1;
}

/** Provides hasUniformLineEndings for doc, which was split from fileText. */
export function describeLineEndings(fileText: string, doc: Text, lineBreak: string | undefined): Extension {
  return hasUniformLineEndings.of(hasOnlyLineBreak(fileText, doc, lineBreak));
}
