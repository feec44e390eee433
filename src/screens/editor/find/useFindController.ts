import { useState } from 'react';
import { useEnvironment } from '../../shared/environment';
import { useEditorEvents } from '../../shared/useEditorEvents';
import { FindController } from './FindController';

export function useFindController(): FindController {
  const { editorBridge } = useEnvironment();
  const [find] = useState(() => new FindController(editorBridge.sendCommand));
  useEditorEvents(editorBridge, (event) => find.handleEditorEvent(event));
  return find;
}
