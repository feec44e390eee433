import type { EditorCommand } from '../../src/editor-protocol/commands';
import type { EditorEvent } from '../../src/editor-protocol/events';

/** The top frame's stand-in for the app. Functions passed to evaluate reach it as window.host. */
export interface Host {
  frame: HTMLIFrameElement;
  pageWindow: Window & typeof globalThis;
  pageDocument: Document;
  events: EditorEvent[];
  loggedErrors: string[];
  sendCommand(command: EditorCommand): void;
  postMessage(message: string): void;
}

declare global {
  interface Window {
    host: Host;
  }
}

export const PAGE_SIZE = { width: 390, height: 844 };

const HOST_HTML = `<!doctype html>
<body style="margin:0">
<iframe style="display:block;border:0;width:${PAGE_SIZE.width}px;height:${PAGE_SIZE.height}px"></iframe>
<script>
  const frame = document.querySelector('iframe');
  window.host = {
    frame,
    get pageWindow() { return frame.contentWindow; },
    get pageDocument() { return frame.contentDocument; },
    events: [],
    loggedErrors: [],
    sendCommand: (command) => host.postMessage(JSON.stringify(command)),
    postMessage(data) {
      frame.contentWindow.dispatchEvent(new frame.contentWindow.MessageEvent('message', { data }));
    },
  };
</script>`;

// CodeMirror reports a crashed extension with console.error and an endless measure loop with console.warn.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.host.events.push(JSON.parse(message)) };
  console.error = console.warn = (...values) =>
    parent.host.loggedErrors.push(values.map((value) => value + ' ' + (value?.stack ?? '')).join(' '));
  addEventListener('error', (event) => console.error(event.error ?? event.message));
  addEventListener('unhandledrejection', (event) => console.error(event.reason));
  addEventListener('securitypolicyviolation', (event) => console.error('CSP blocked', event.blockedURI));
</script>`;

/** Returns the HTML of the top frame, with pageHtml loading in its iframe. */
export function createHostHtml(pageHtml: string): string {
  const frameHtml = pageHtml.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  return `${HOST_HTML}<script>frame.srcdoc = ${JSON.stringify(frameHtml).replaceAll('<', '\\u003c')};</script>`;
}
