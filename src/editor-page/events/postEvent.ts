import type { EditorEvent } from '../../editor-protocol/events';

declare global {
  interface Window {
    /** Defined by the host before the page's script runs. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: EditorEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}
