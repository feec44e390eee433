import type { Text } from '@codemirror/state';

/** Spaces, because every format accepts them as indentation and YAML accepts nothing else. */
const DEFAULT_INDENT_UNIT = '  ';

const SAMPLE_RADIUS_LINES = 200;

/** Returns one level of indentation, as the lines around offset write it. */
export function detectIndentUnit(doc: Text, offset: number): string {
  const lineNumber = doc.lineAt(offset).number;
  const lines = Array.from(
    doc.iterLines(
      Math.max(1, lineNumber - SAMPLE_RADIUS_LINES),
      Math.min(doc.lines, lineNumber + SAMPLE_RADIUS_LINES) + 1,
    ),
  );
  // A single leading space aligns a comment and is no level of indentation.
  const spaceCounts = lines.map((line) => line.search(/[^ ]/)).filter((spaceCount) => spaceCount > 1);
  // A tab anywhere in a line counts, so that tab-separated values get tabs.
  const tabLineCount = lines.filter((line) => line.includes('\t')).length;
  if (tabLineCount > spaceCounts.length) return '\t';
  return spaceCounts.length > 0 ? ' '.repeat(Math.min(...spaceCounts)) : DEFAULT_INDENT_UNIT;
}
