import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import editorPage from '../../generated/editorPage.json';
import type { EditorHostProps } from '../../src/platform/Services';
import { listenForShortcuts } from './keyboardShortcuts';
import { listenForFocus } from './softKeyboard';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;
const HTML = editorPage.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);

export function IframeEditorHost({ ref, onMessage }: EditorHostProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    function receiveMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onMessage]);

  function listenToPage(): void {
    const pageWindow = iframeRef.current?.contentWindow;
    if (!pageWindow) return;
    listenForShortcuts(pageWindow);
    listenForFocus(pageWindow);
  }

  // An iframe is transparent only if its color scheme equals that of its content.
  return (
    <iframe
      ref={iframeRef}
      title="Editor page"
      srcDoc={HTML}
      onLoad={listenToPage}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 'none', colorScheme: 'normal' }}
    />
  );
}
