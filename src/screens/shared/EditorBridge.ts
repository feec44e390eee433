import { createStore } from 'zustand/vanilla';
import { encodeCommand } from '../../editor-protocol/commandMessages';
import type { EditorCommand } from '../../editor-protocol/commands';
import type { EditorEvent, EditorStatus, GuideMarker, Statistics } from '../../editor-protocol/events';
import type { EditorHostHandle } from '../../platform/Services';

/** The latest value of each state that the page reports. */
interface EditorPageState {
  status: EditorStatus;
  /** null until the first count has finished. */
  statistics: Statistics | null;
  marker: GuideMarker;
}

const INITIAL_PAGE_STATE: EditorPageState = {
  status: { canUndo: false, canRedo: false, lineNumber: 1, lineCount: 1 },
  statistics: null,
  marker: { offsetPx: 0, isVisible: false },
};

/** The app's end of the editor protocol: typed commands and events over a host's JSON strings. */
export class EditorBridge {
  readonly store = createStore(() => INITIAL_PAGE_STATE);
  private readonly listeners = new Set<(event: EditorEvent) => void>();
  private host: EditorHostHandle | null = null;

  readonly setHost = (host: EditorHostHandle | null): void => {
    this.host = host;
    this.store.setState(INITIAL_PAGE_STATE);
  };

  readonly sendCommand = (command: EditorCommand): void => {
    for (const message of encodeCommand(command)) this.host?.postMessage(message);
  };

  readonly receiveMessage = (message: string): void => {
    const event = JSON.parse(message) as EditorEvent;
    if (event.type === 'status') this.store.setState({ status: event.status });
    if (event.type === 'statistics') this.store.setState({ statistics: event.statistics });
    if (event.type === 'guideMarker') this.store.setState({ marker: event.marker });
    this.listeners.forEach((listener) => listener(event));
  };

  subscribe(listener: (event: EditorEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  focusPage(): void {
    this.host?.requestFocus();
    this.sendCommand({ type: 'focusEditor' });
  }
}
