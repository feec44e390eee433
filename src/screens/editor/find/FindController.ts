import { createStore } from 'zustand/vanilla';
import type { Direction, FindCommand } from '../../../editor-protocol/commands';
import type { EditorEvent, FindResult } from '../../../editor-protocol/events';

interface FindState {
  isOpen: boolean;
  query: string;
  caseSensitive: boolean;
  /** null until the page has counted the matches of a non-empty query. */
  result: FindResult | null;
  /** Increases each time the query field should take the focus. */
  focusRequestCount: number;
}

/** The app's side of Find. The query outlives the bar, so Find Next works after it was closed. */
export class FindController {
  readonly store = createStore<FindState>(() => ({
    isOpen: false,
    query: '',
    caseSensitive: false,
    result: null,
    focusRequestCount: 0,
  }));

  constructor(private readonly sendCommand: (command: FindCommand) => void) {}

  openFind(): void {
    this.store.setState((state) => ({ isOpen: true, focusRequestCount: state.focusRequestCount + 1 }));
    this.sendCommand({ type: 'openFind' });
  }

  closeFind(): void {
    if (!this.store.getState().isOpen) return;
    this.store.setState({ isOpen: false, result: null });
    this.sendCommand({ type: 'closeFind' });
  }

  updateQuery(changes: Partial<Pick<FindState, 'query' | 'caseSensitive'>>): void {
    this.store.setState(changes);
    this.sendQuery();
  }

  stepMatch(direction: Direction): void {
    if (!this.store.getState().isOpen) {
      this.openFind();
      this.sendQuery();
    }
    this.sendCommand({ type: 'stepMatch', direction });
  }

  handleEditorEvent(event: EditorEvent): void {
    const { isOpen, query } = this.store.getState();
    if (!isOpen) return;

    if (event.type === 'findResult') {
      this.store.setState({ result: event.result });
    } else if (event.type === 'findOpened') {
      this.updateQuery({ query: event.selectedText || query });
    } else if (event.type === 'documentLoaded') {
      // A load resets the page's state, including Find.
      this.sendCommand({ type: 'openFind' });
    }
  }

  private sendQuery(): void {
    const { query, caseSensitive } = this.store.getState();
    this.sendCommand({ type: 'setFindQuery', query, caseSensitive });
  }
}
