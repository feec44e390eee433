import { Annotation, RangeSetBuilder } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  type PluginValue,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { range } from 'es-toolkit';
import { getMappedMatch, type MatchState, matchStateField } from './findState';

interface OffsetRange {
  from: number;
  to: number;
}

/**
 * CodeMirror renders about 20,000 characters of a long line, and thousands of marks in one line take seconds
 * to lay out. With more rendered matches than this, only those near the screen are decorated.
 */
const MAX_RENDERED_MATCH_COUNT = 500;
const SCREEN_MARGIN_LENGTH = 400;

const screenRangeChange = Annotation.define<true>();

const matchMark = Decoration.mark({ class: 'cm-match' });
const currentMatchMark = Decoration.mark({ class: 'cm-match cm-current-match' });

/** Returns the ascending indexes of the matches that can overlap ranges, which are sorted. */
function listMatchIndexes(
  { matches, changesSinceCount }: MatchState,
  ranges: readonly OffsetRange[],
): number[] {
  const changesToCountedText = changesSinceCount.invertedDesc;
  const indexes = ranges.flatMap(({ from, to }) => {
    // The match before the first one that starts in the range can extend into it.
    const startIndex = Math.max(0, matches.findIndexAtOrAfter(changesToCountedText.mapPos(from, -1)) - 1);
    return range(startIndex, matches.findIndexAtOrAfter(changesToCountedText.mapPos(to, 1)));
  });
  return [...new Set(indexes)];
}

function createDecorations(matchState: MatchState, indexes: number[]): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (const index of indexes) {
    const match = getMappedMatch(matchState, index);
    if (match) {
      builder.add(match.from, match.to, index === matchState.currentIndex ? currentMatchMark : matchMark);
    }
  }
  return builder.finish();
}

function measureScreenRange(view: EditorView): OffsetRange {
  const { left, top, bottom } = view.scrollDOM.getBoundingClientRect();
  return {
    from: view.posAtCoords({ x: left, y: top }, false),
    to: view.posAtCoords({ x: left, y: bottom }, false),
  };
}

class MatchHighlighter implements PluginValue {
  decorations = Decoration.none;
  /** The text on and near the screen. Kept up to date only while isLimitedToScreen is true. */
  private screenRange: OffsetRange = { from: 0, to: 0 };
  private isLimitedToScreen = false;
  private frameId: number | null = null;

  constructor(private readonly view: EditorView) {}

  update({ state, startState, viewportChanged, transactions }: ViewUpdate): void {
    const hasNewScreenRange = transactions.some((transaction) => transaction.annotation(screenRangeChange));
    if (
      viewportChanged ||
      hasNewScreenRange ||
      state.field(matchStateField) !== startState.field(matchStateField)
    ) {
      this.decorations = this.decorateMatches(state.field(matchStateField));
    }
    this.scheduleScreenMeasurement();
  }

  destroy(): void {
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
  }

  scheduleScreenMeasurement(): void {
    if (!this.isLimitedToScreen) return;
    this.frameId ??= requestAnimationFrame(() => {
      const { from, to } = measureScreenRange(this.view);
      if (from < this.screenRange.from || to > this.screenRange.to) {
        this.screenRange = {
          from: Math.max(0, from - SCREEN_MARGIN_LENGTH),
          to: to + SCREEN_MARGIN_LENGTH,
        };
        this.view.dispatch({ annotations: screenRangeChange.of(true) });
      }
      this.frameId = null;
    });
  }

  private decorateMatches(matchState: MatchState | null): DecorationSet {
    const renderedIndexes = matchState ? listMatchIndexes(matchState, this.view.visibleRanges) : [];
    this.isLimitedToScreen = renderedIndexes.length > MAX_RENDERED_MATCH_COUNT;
    if (!matchState) return Decoration.none;
    if (!this.isLimitedToScreen) return createDecorations(matchState, renderedIndexes);

    // mapPos throws for an offset past the end of the document.
    const { length } = this.view.state.doc;
    const { from, to } = this.screenRange;
    const nearbyRange = { from: Math.min(from, length), to: Math.min(to, length) };
    return createDecorations(matchState, listMatchIndexes(matchState, [nearbyRange]));
  }
}

export const matchHighlights = ViewPlugin.fromClass(MatchHighlighter, {
  decorations: (plugin) => plugin.decorations,
  eventObservers: { scroll: MatchHighlighter.prototype.scheduleScreenMeasurement },
});
