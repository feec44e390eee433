import type { Text } from '@codemirror/state';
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
  /** Saving writes a line break inside a change in the file's dominant ending, which alters a mixed file. */
  canRewriteLineBreaks: boolean;
}

export interface ReplaceAllPlan {
  changes: Change[];
  replacementCount: number;
  /** In the resulting document. CodeMirror would move the caret to an end of the change that contains it. */
  caretOffset: number;
}

/** CodeMirror needs about ten microseconds for each change, so millions of them would freeze the page. */
export const MAX_SEPARATE_CHANGE_COUNT = 5000;

/**
 * Merges the replacements in a line into one change, because CodeMirror copies the line for each change in it.
 * With canRewriteLineBreaks, it also merges all those after the first MAX_SEPARATE_CHANGE_COUNT changes.
 */
class ChangeMerger {
  readonly changes: Change[] = [];
  /** A match that starts at or before this offset extends the last change. */
  private mergeLimit = -1;
  /** Text for the end of the last change. Joining it keeps millions of small strings from piling up. */
  private pendingParts: string[] = [];

  constructor(
    private readonly doc: Text,
    private readonly request: ReplaceAllRequest,
  ) {}

  addMatches(matches: Match[]): void {
    const { replacement, canRewriteLineBreaks } = this.request;
    const textStart = this.changes[this.changes.length - 1]?.to ?? 0;
    const text = this.doc.sliceString(textStart, matches[matches.length - 1]?.from ?? textStart);
    for (const { from, to } of matches) {
      const lastChange = this.changes[this.changes.length - 1];
      if (lastChange && from <= this.mergeLimit) {
        this.pendingParts.push(text.slice(lastChange.to - textStart, from - textStart), replacement);
        lastChange.to = to;
      } else {
        this.flushPendingParts();
        this.changes.push({ from, to, insert: replacement });
      }
      if (to > this.mergeLimit) {
        const isLastChange = canRewriteLineBreaks && this.changes.length >= MAX_SEPARATE_CHANGE_COUNT;
        this.mergeLimit = isLastChange ? this.doc.length : this.doc.lineAt(to).to;
      }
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
  const merger = new ChangeMerger(doc, request);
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
