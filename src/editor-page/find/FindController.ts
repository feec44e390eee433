import { ChangeSet } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { Direction } from '../../editor-protocol/commands';
import { runInSlices, runToCompletion } from '../../text/runInSlices';
import { createStatePoster } from '../events/createStatePoster';
import { postEvent } from '../events/postEvent';
import { collectMatches } from './collectMatches';
import { getCurrentMatch, type MatchState, matchStateField, setFindOpen, setMatchState } from './findState';
import type { MatchList } from './MatchList';
import { replaceAllMatches, replaceMatch } from './replaceMatches';
import { type FindQuery, SearchPattern } from './SearchPattern';

const RECOUNT_DELAY_MS = 200;
const MAX_SELECTED_TEXT_LENGTH = 200;

interface PendingCount {
  /** A count after a new query selects its match. A count after an edit leaves the caret alone. */
  cause: 'query' | 'edit';
  pattern: SearchPattern;
  cancel: () => void;
}

/** Runs the find commands of one view, and decides when its matches are counted. */
export class FindController {
  /** null while the query is empty or Find is closed. */
  private pattern: SearchPattern | null = null;
  private pendingCount: PendingCount | null = null;
  private postResult = createStatePoster();

  constructor(private readonly view: EditorView) {}

  openFind(): void {
    const { state } = this.view;
    const { from, to } = state.selection.main;
    const isSelectionUsable = to - from <= MAX_SELECTED_TEXT_LENGTH && to <= state.doc.lineAt(from).to;
    this.view.dispatch({ effects: setFindOpen.of(true) });
    postEvent({ type: 'findOpened', selectedText: isSelectionUsable ? state.sliceDoc(from, to) : '' });
  }

  closeFind(): void {
    if (this.pendingCount?.cause === 'query') this.flushPendingCount();
    this.clearQuery();
    this.view.dispatch({ effects: setFindOpen.of(false) });
  }

  setQuery(query: FindQuery): void {
    if (query.text === '') {
      this.clearQuery();
      postEvent({ type: 'findResult', result: null });
      return;
    }
    this.cancelPendingCount();
    this.pattern = new SearchPattern(query);
    // Every query is answered, even if its result equals the previous one.
    this.postResult = createStatePoster();
    // The user is typing outside the page, so this count has no input to yield to.
    const timer = setTimeout(() => this.flushPendingCount(), RECOUNT_DELAY_MS);
    this.pendingCount = { cause: 'query', pattern: this.pattern, cancel: () => clearTimeout(timer) };
  }

  handleDocumentChange(): void {
    if (!this.pattern) return;
    this.cancelPendingCount();
    const task = collectMatches(this.view.state.doc, this.pattern);
    const cancel = runInSlices(task, RECOUNT_DELAY_MS, (matches) => this.completeCount(matches, 'edit'));
    this.pendingCount = { cause: 'edit', pattern: this.pattern, cancel };
  }

  /** Steps from the selection, which is the current match unless the user has moved the caret. */
  stepMatch(direction: Direction): void {
    this.flushPendingCount();
    const matchState = this.view.state.field(matchStateField);
    if (!matchState) return;
    const { matches } = matchState;
    const { from, to } = this.view.state.selection.main;
    const index =
      direction === 'forward' ? matches.findIndexAtOrAfter(to) : matches.findIndexAtOrAfter(from) - 1;
    this.showMatches({ ...matchState, currentIndex: matches.wrapIndex(index) });
    this.selectCurrentMatch();
  }

  replaceCurrentMatch(replacement: string): void {
    this.flushPendingCount();
    const match = getCurrentMatch(this.view.state);
    if (!this.pattern || !match || this.view.state.readOnly) return;
    replaceMatch(this.view, match, replacement);
    this.countNow(this.pattern, 'query');
  }

  replaceAllMatches(replacement: string): void {
    if (this.pattern && !this.view.state.readOnly) replaceAllMatches(this.view, this.pattern, replacement);
    else postEvent({ type: 'allMatchesReplaced', replacementCount: 0 });
    this.flushPendingCount();
  }

  private clearQuery(): void {
    this.cancelPendingCount();
    this.pattern = null;
    this.view.dispatch({ effects: setMatchState.of(null) });
  }

  private cancelPendingCount(): void {
    this.pendingCount?.cancel();
    this.pendingCount = null;
  }

  private flushPendingCount(): void {
    if (this.pendingCount) this.countNow(this.pendingCount.pattern, this.pendingCount.cause);
  }

  private countNow(pattern: SearchPattern, cause: PendingCount['cause']): void {
    this.completeCount(runToCompletion(collectMatches(this.view.state.doc, pattern)), cause);
  }

  private completeCount(matches: MatchList, cause: PendingCount['cause']): void {
    this.cancelPendingCount();
    const { state } = this.view;
    const previousMatch = cause === 'edit' ? getCurrentMatch(state) : null;
    const startOffset = (previousMatch ?? state.selection.main).from;
    this.showMatches({
      matches,
      changesSinceCount: ChangeSet.empty(state.doc.length).desc,
      currentIndex: matches.wrapIndex(matches.findIndexAtOrAfter(startOffset)),
    });
    if (cause === 'query') this.selectCurrentMatch();
  }

  private showMatches(matchState: MatchState): void {
    this.view.dispatch({ effects: [setFindOpen.of(true), setMatchState.of(matchState)] });
    const { matches, currentIndex } = matchState;
    const result = { matchCount: matches.count, currentIndex, isCapped: matches.isCapped };
    this.postResult({ type: 'findResult', result });
  }

  private selectCurrentMatch(): void {
    const match = getCurrentMatch(this.view.state);
    if (!match) return;
    this.view.dispatch({
      selection: { anchor: match.from, head: match.to },
      userEvent: 'select.jump',
      scrollIntoView: true,
    });
  }
}
