import type { EditorState, Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { getConfiguration } from '../configuration';
import { isFindOpen } from '../find';
import { isFollowingCaret } from '../scrolling/followingState';
import { findSentence } from './findSentence';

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

// The marks cover all other text, so the text node that an input method is editing stays unwrapped.
function createDecorations(state: EditorState): DecorationSet {
  const { focusHighlight } = getConfiguration(state);
  if (focusHighlight === 'off') return Decoration.none;
  const { head } = state.selection.main;
  const line = state.doc.lineAt(head);
  const rangeInLine =
    focusHighlight === 'sentence' ? findSentence(line.text, head - line.from) : { from: 0, to: line.length };
  const dimmedRanges = [
    { from: 0, to: line.from + rangeInLine.from },
    { from: line.from + rangeInLine.to, to: state.doc.length },
  ].filter(({ from, to }) => from < to);
  return Decoration.set(dimmedRanges.map(({ from, to }) => dimmedText.range(from, to)));
}

const decorationPlugin = ViewPlugin.define(
  (view) => ({
    decorations: createDecorations(view.state),
    update({ transactions, changes, state }: ViewUpdate) {
      if (transactions.length === 0) return;
      // Moving a mark's boundary replaces text nodes, which would end a composition or a selection drag.
      const isDomInUse = view.composing || !state.selection.main.empty;
      this.decorations = isDomInUse ? this.decorations.map(changes) : createDecorations(state);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

// Pausing toggles one class on the editor and leaves the text's DOM untouched.
const dimmingClass = EditorView.editorAttributes.of(({ state }) =>
  isDimming(state) ? { class: 'cm-dimming' } : null,
);

const styles = EditorView.theme({
  '&.cm-dimming .cm-dimmed-text': { color: 'var(--textDimmed)' },
});

/** Dims all text except the caret's sentence or paragraph. */
export const focusHighlight: Extension = [decorationPlugin, dimmingClass, styles];
