import { useEffect, useRef } from 'react';
import type { DocumentSession } from '../../document/DocumentSession';
import { useEnvironment } from '../shared/environment';
import { useEditorEvents } from '../shared/useEditorEvents';

/** Forwards the page's events to session. Returns the function to call each time the page is ready. */
export function useSessionConnection(session: DocumentSession): () => void {
  const { editorBridge } = useEnvironment();
  const disconnectRef = useRef<() => void>(null);

  useEditorEvents(editorBridge, (event) => session.handleEditorEvent(event));
  useEffect(() => () => disconnectRef.current?.(), []);

  return () => {
    disconnectRef.current?.();
    disconnectRef.current = session.connectEditor(editorBridge.sendCommand);
  };
}
