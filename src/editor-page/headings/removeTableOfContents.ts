interface LabeledLine {
  label: string;
  lineNumber: number;
}

const MIN_ENTRY_COUNT = 3;
/** Leaves room for the second line of a title and one blank line. */
const MAX_ENTRY_DISTANCE_LINES = 3;

/** Splits lines into runs that have no text between their members. A run also ends where its first label recurs. */
function splitIntoRuns<Line extends LabeledLine>(lines: Line[]): Line[][] {
  const runs: Line[][] = [];
  let run: Line[] = [];
  let previousLineNumber = -Infinity;
  for (const line of lines) {
    if (line.lineNumber - previousLineNumber > MAX_ENTRY_DISTANCE_LINES || line.label === run[0]?.label) {
      run = [];
      runs.push(run);
    }
    run.push(line);
    previousLineNumber = line.lineNumber;
  }
  return runs;
}

/**
 * A table of contents is a run of chapter lines whose first label recurs later. Its entries are removed,
 * except for those of chapters that are not written yet.
 */
export function removeTableOfContents<Line extends LabeledLine>(lines: Line[]): Line[] {
  const lastLineNumbers = new Map(lines.map((line) => [line.label, line.lineNumber]));
  return splitIntoRuns(lines).flatMap((run) => {
    const recursLater = (line: Line): boolean => lastLineNumbers.get(line.label) !== line.lineNumber;
    const isTableOfContents = run.length >= MIN_ENTRY_COUNT && run[0] !== undefined && recursLater(run[0]);
    return isTableOfContents ? run.filter((line) => !recursLater(line)) : run;
  });
}
