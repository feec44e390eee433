import { type ChangeDesc, type EditorState, StateEffect, StateField } from '@codemirror/state';
import type { MatchList } from './MatchList';
import type { Match } from './SearchPattern';

/** The outcome of the last count. */
export interface MatchState {
  /** Offsets are those of the document that was counted. A keystroke updates changesSinceCount instead. */
  matches: MatchList;
  changesSinceCount: ChangeDesc;
  /** -1 if matches is empty. */
  currentIndex: number;
}

/** Mapping an offset is linear in the changed ranges, so an edit with more of them drops the matches. */
const MAX_CHANGED_RANGE_COUNT = 100;

export const setFindOpen = StateEffect.define<boolean>();

export const setMatchState = StateEffect.define<MatchState | null>();

export const findOpenField = StateField.define<boolean>({
  create: () => false,
  update: (isOpen, transaction) =>
    transaction.effects.find((effect) => effect.is(setFindOpen))?.value ?? isOpen,
});

export const matchStateField = StateField.define<MatchState | null>({
  create: () => null,
  update(matchState, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setMatchState)) return effect.value;
    }
    if (!matchState || !transaction.docChanged) return matchState;
    if (countChangedRanges(transaction.changes) > MAX_CHANGED_RANGE_COUNT) return null;
    return {
      ...matchState,
      changesSinceCount: matchState.changesSinceCount.composeDesc(transaction.changes),
    };
  },
});

function countChangedRanges(changes: ChangeDesc): number {
  let rangeCount = 0;
  changes.iterChangedRanges(() => rangeCount++, true);
  return rangeCount;
}

export function isFindOpen(state: EditorState): boolean {
  return state.field(findOpenField);
}

/** Returns a match with the offsets of the current document, or null if an edit has changed its length. */
export function getMappedMatch({ matches, changesSinceCount }: MatchState, index: number): Match | null {
  const match = matches.getMatch(index);
  if (!match) return null;
  const from = changesSinceCount.mapPos(match.from, 1);
  const to = changesSinceCount.mapPos(match.to, -1);
  return to - from === match.to - match.from ? { from, to } : null;
}

export function getCurrentMatch(state: EditorState): Match | null {
  const matchState = state.field(matchStateField);
  return matchState && getMappedMatch(matchState, matchState.currentIndex);
}
