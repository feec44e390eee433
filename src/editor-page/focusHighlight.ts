import type { EditorState, Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

import { getConfiguration } from './configuration';
import { isFindOpen } from './find';
import { findSentence } from './findSentence';
import { isFollowingCaret } from './scrolling/followingState';

const focusedParagraph = Decoration.line({ class: 'cm-focused-paragraph' });
const dimmedText = Decoration.mark({ class: 'cm-dimmed-text' });

function isDimming(state: EditorState): boolean {
  return (
    getConfiguration(state).focusHighlight !== 'off' &&
    !state.readOnly &&
    state.selection.main.empty &&
    isFollowingCaret(state) &&
    !isFindOpen(state)
  );
}

// The marks cover the other sentences, so the text node that an input method is editing stays unwrapped.
function createDecorations(state: EditorState): DecorationSet {
  const { focusHighlight } = getConfiguration(state);
  if (focusHighlight === 'off') return Decoration.none;
  const { head } = state.selection.main;
  const line = state.doc.lineAt(head);
  const ranges = [focusedParagraph.range(line.from)];
  if (focusHighlight === 'sentence' && state.selection.main.empty) {
    const sentence = findSentence(line.text, head - line.from);
    if (sentence.from > 0) ranges.push(dimmedText.range(line.from, line.from + sentence.from));
    if (sentence.to < line.length) ranges.push(dimmedText.range(line.from + sentence.to, line.to));
  }
  return Decoration.set(ranges);
}

const decorationPlugin = ViewPlugin.define(
  (view) => ({
    decorations: createDecorations(view.state),
    update({ transactions, changes, state }: ViewUpdate) {
      if (transactions.length === 0) return;
      // Moving a mark's boundary during a composition would replace the text node and end the composition.
      this.decorations = view.composing ? this.decorations.map(changes) : createDecorations(state);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

// Pausing toggles one class on the editor and leaves the text's DOM, and a selection in progress, untouched.
const dimmingClass = EditorView.editorAttributes.of(({ state }) =>
  isDimming(state) ? { class: 'cm-dimming' } : null,
);

const styles = EditorView.theme({
  '&.cm-dimming .cm-line:not(.cm-focused-paragraph), &.cm-dimming .cm-dimmed-text': {
    color: 'var(--textDimmed)',
  },
});

/** Dims all text except the caret's sentence or paragraph. */
export const focusHighlight: Extension = [decorationPlugin, dimmingClass, styles];
