import type { Line, Text } from '@codemirror/state';
import { scanMatches } from './scanMatches';
import type { Match, SearchPattern } from './SearchPattern';

interface Change extends Match {
  insert: string;
}

export interface ReplaceAllRequest {
  pattern: SearchPattern;
  replacement: string;
  caretOffset: number;
  maxDocumentLength: number;
}

export interface ReplaceAllPlan {
  changes: Change[];
  replacementCount: number;
  /** In the resulting document. CodeMirror would move the caret to an end of the change that contains it. */
  caretOffset: number;
}

/**
 * Merges the replacements in a line into one change, because CodeMirror copies the line for each change in it.
 * A change never spans a line break between two matches, which saving would rewrite in a file with mixed
 * line endings.
 */
class ChangeMerger {
  readonly changes: Change[] = [];
  /** The line in which the last change ends. */
  private line: Line;
  /** Text for the end of the last change. Joining it keeps millions of small strings from piling up. */
  private pendingParts: string[] = [];

  constructor(
    private readonly doc: Text,
    private readonly replacement: string,
  ) {
    this.line = doc.line(1);
  }

  addMatches(matches: Match[]): void {
    for (const { from, to } of matches) {
      const lastChange = this.changes[this.changes.length - 1];
      if (lastChange && from <= this.line.to) {
        const textBetween = this.line.text.slice(lastChange.to - this.line.from, from - this.line.from);
        this.pendingParts.push(textBetween, this.replacement);
        lastChange.to = to;
      } else {
        this.flushPendingParts();
        this.changes.push({ from, to, insert: this.replacement });
      }
      if (to > this.line.to) this.line = this.doc.lineAt(to);
    }
    this.flushPendingParts();
  }

  private flushPendingParts(): void {
    const lastChange = this.changes[this.changes.length - 1];
    if (lastChange) lastChange.insert += this.pendingParts.join('');
    this.pendingParts = [];
  }
}

/** Returns null if the resulting document would be longer than maxDocumentLength. */
export function planReplaceAll(doc: Text, request: ReplaceAllRequest): ReplaceAllPlan | null {
  const { pattern, replacement, caretOffset, maxDocumentLength } = request;
  const merger = new ChangeMerger(doc, replacement);
  let replacementCount = 0;
  let addedLength = 0;
  let mappedCaretOffset = caretOffset;

  for (const matches of scanMatches(doc, pattern)) {
    for (const { from, to } of matches) {
      addedLength += replacement.length - (to - from);
      if (from < caretOffset) mappedCaretOffset = Math.max(caretOffset, to) + addedLength;
      // The text up to this match is already too long, so the rest is never built.
      if (to + addedLength > maxDocumentLength) return null;
    }
    replacementCount += matches.length;
    merger.addMatches(matches);
  }
  if (doc.length + addedLength > maxDocumentLength) return null;
  return { changes: merger.changes, replacementCount, caretOffset: mappedCaretOffset };
}
