import { type ReactNode, useEffect } from 'react';
import type { EditorConfiguration } from '../../editor-protocol/configuration';
import type { EditorBridge } from './EditorBridge';
import { useEnvironment } from './environment';
import { useEditorEvents } from './useEditorEvents';

interface EditorSurfaceProps {
  bridge: EditorBridge;
  configuration: EditorConfiguration;
  /** Called once the page is configured and can take a document: at the start, and after each crash. */
  onReady(): void;
}

/** Runs an editor page and keeps its configuration current. */
export function EditorSurface({ bridge, configuration, onReady }: EditorSurfaceProps): ReactNode {
  const { EditorHost } = useEnvironment().services;
  const { setHost, sendCommand, receiveMessage } = bridge;

  useEffect(() => sendCommand({ type: 'configure', configuration }), [sendCommand, configuration]);

  useEditorEvents(bridge, (event) => {
    if (event.type !== 'ready') return;
    sendCommand({ type: 'configure', configuration });
    onReady();
  });

  return <EditorHost ref={setHost} onMessage={receiveMessage} />;
}
