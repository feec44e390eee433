import { useEffect, useEffectEvent } from 'react';
import type { EditorEvent } from '../../editor-protocol/events';
import type { EditorBridge } from './EditorBridge';

export function useEditorEvents(bridge: EditorBridge, listener: (event: EditorEvent) => void): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => bridge.subscribe((event) => handleEvent(event)), [bridge]);
}
