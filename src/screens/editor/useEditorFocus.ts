import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useEnvironment } from '../shared/environment';
import { focusEditor } from '../shared/focusEditor';
import { useEditorEvents } from '../shared/useEditorEvents';
import type { FindController } from './find/FindController';

/** Focuses the page when the document opens, and hides the keyboard and Find under a sheet or dialog. */
export function useEditorFocus(find: FindController): void {
  const environment = useEnvironment();
  const { editorBridge } = environment;
  const isOnTop = useIsFocused();
  const hasLoadedRef = useRef(false);

  useEditorEvents(editorBridge, (event) => {
    if (event.type !== 'documentLoaded' || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    if (isOnTop) focusEditor(environment);
  });

  useEffect(() => {
    if (isOnTop) return;
    find.closeFind();
    editorBridge.sendCommand({ type: 'blurEditor' });
    Keyboard.dismiss();
  }, [isOnTop, find, editorBridge]);
}
