import { RangeSetBuilder } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { getMappedMatch, matchStateField } from './findState';

const matchMark = Decoration.mark({ class: 'cm-match' });
const currentMatchMark = Decoration.mark({ class: 'cm-match cm-current-match' });

function decorateVisibleMatches(view: EditorView): DecorationSet {
  const matchState = view.state.field(matchStateField);
  if (!matchState) return Decoration.none;

  const { matches, changesSinceCount, currentIndex } = matchState;
  const changesToCountedText = changesSinceCount.invertedDesc;
  const builder = new RangeSetBuilder<Decoration>();
  let index = 0;
  for (const { from, to } of view.visibleRanges) {
    // The match before the first one that starts in the range can extend into it.
    index = Math.max(index, matches.findIndexAtOrAfter(changesToCountedText.mapPos(from, -1)) - 1);
    const endIndex = matches.findIndexAtOrAfter(changesToCountedText.mapPos(to, 1));
    for (; index < endIndex; index++) {
      const match = getMappedMatch(matchState, index);
      if (match) builder.add(match.from, match.to, index === currentIndex ? currentMatchMark : matchMark);
    }
  }
  return builder.finish();
}

export const matchHighlights = ViewPlugin.define(
  (view) => ({
    decorations: decorateVisibleMatches(view),
    update(update: ViewUpdate) {
      const hasNewMatchState =
        update.state.field(matchStateField) !== update.startState.field(matchStateField);
      if (hasNewMatchState || update.viewportChanged) this.decorations = decorateVisibleMatches(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);
