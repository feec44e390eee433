import {
  type EditorState,
  type Line,
  type Range,
  StateEffect,
  StateField,
  type Text,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';

/** The length from which CodeMirror would render a line in part and estimate the rest of its height. */
const MIN_LONG_LINE_LENGTH = 20_000;

// The characters that stay expanded on each side of the reading position, and of the caret and a line's ends.
// Together they stay below MIN_LONG_LINE_LENGTH.
const READING_RADIUS = 8400;
const CONTEXT_RADIUS = 600;

/** Seen only on a page that shows more than about 5,000 characters at once. */
class EllipsisWidget extends WidgetType {
  toDOM(): HTMLElement {
    return Object.assign(document.createElement('div'), { textContent: '…' });
  }
}

const collapsedText = Decoration.replace({ widget: new EllipsisWidget(), block: true, inclusive: false });

interface TextRange {
  from: number;
  to: number;
}

interface LongLineState {
  readingOffset: number;
  decorations: DecorationSet;
}

export const setReadingOffset = StateEffect.define<number>();

/** Every long line contains a multiple of MIN_LONG_LINE_LENGTH, so only those offsets are looked up. */
function findLongLines(doc: Text): Line[] {
  const lines: Line[] = [];
  for (let offset = MIN_LONG_LINE_LENGTH; offset <= doc.length; offset += MIN_LONG_LINE_LENGTH) {
    const line = doc.lineAt(offset);
    if (line.length >= MIN_LONG_LINE_LENGTH && line.from !== lines[lines.length - 1]?.from) lines.push(line);
  }
  return lines;
}

/** Returns the parts of range that are further than radius from offset. */
function excludeSurroundings({ from, to }: TextRange, offset: number, radius: number): TextRange[] {
  const before = { from, to: Math.min(to, offset - radius) };
  const after = { from: Math.max(from, offset + radius), to };
  return [before, after].filter((part) => part.from < part.to);
}

function collapseLongLines(doc: Text, caretOffset: number, readingOffset: number): LongLineState {
  const ranges: Range<Decoration>[] = findLongLines(doc)
    .map(({ from, to }) => ({ from: from + CONTEXT_RADIUS, to: to - CONTEXT_RADIUS }))
    .flatMap((range) => excludeSurroundings(range, readingOffset, READING_RADIUS))
    .flatMap((range) => excludeSurroundings(range, caretOffset, CONTEXT_RADIUS))
    .map(({ from, to }) => collapsedText.range(from, to));
  return { readingOffset, decorations: Decoration.set(ranges) };
}

/** Returns whether less than two thirds of radius is still expanded on either side of offset. */
function needsExpansion(decorations: DecorationSet, offset: number, radius: number): boolean {
  const minDistance = (radius * 2) / 3;
  const cursor = decorations.iter(Math.max(0, offset - minDistance));
  return cursor.value !== null && cursor.from <= offset + minDistance;
}

/**
 * Collapses the parts of a very long line that are far from its ends, the caret and the reading
 * position. This replaces CodeMirror's own partial rendering, in which a line of many megabytes exceeds the
 * browser's largest element, and an edit can inflate the line's estimated height and lose the caret.
 */
export const longLineField = StateField.define<LongLineState>({
  create: ({ doc, selection }) => collapseLongLines(doc, selection.main.head, selection.main.head),
  update(previous, transaction) {
    const { changes, effects, startState, newDoc, newSelection, scrollIntoView } = transaction;
    const caretOffset = newSelection.main.head;
    const readingOffset =
      effects.find((effect) => effect.is(setReadingOffset))?.value ??
      (scrollIntoView ? caretOffset : changes.mapPos(previous.readingOffset));
    const decorations = previous.decorations.map(changes);
    const mayHaveSplitOrJoinedLongLine =
      newDoc.lines !== startState.doc.lines &&
      (decorations.size > 0 || newDoc.lineAt(caretOffset).length >= MIN_LONG_LINE_LENGTH);
    const isOutdated =
      mayHaveSplitOrJoinedLongLine ||
      Math.abs(changes.newLength - changes.length) > CONTEXT_RADIUS ||
      needsExpansion(decorations, caretOffset, CONTEXT_RADIUS) ||
      needsExpansion(decorations, readingOffset, READING_RADIUS);
    return isOutdated
      ? collapseLongLines(newDoc, caretOffset, readingOffset)
      : { readingOffset, decorations };
  },
  provide: (field) => EditorView.decorations.from(field, ({ decorations }) => decorations),
});

export function isNearCollapsedText(state: EditorState, readingOffset: number): boolean {
  return needsExpansion(state.field(longLineField).decorations, readingOffset, READING_RADIUS);
}
