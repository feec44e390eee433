import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useEnvironment } from '../shared/environment';
import { focusEditor } from '../shared/focusEditor';
import { useEditorEvents } from '../shared/useEditorEvents';
import type { FindController } from './find/FindController';

/**
 * Focuses the page when the document opens. A sheet or dialog hides the keyboard and Find, and closing it
 * brings the keyboard back.
 */
export function useEditorFocus(find: FindController, isKeyboardShown: boolean): void {
  const environment = useEnvironment();
  const { editorBridge } = environment;
  const isOnTop = useIsFocused();
  const hasLoadedRef = useRef(false);
  const wasKeyboardShownRef = useRef(false);

  useEditorEvents(editorBridge, (event) => {
    if (event.type !== 'documentLoaded' || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    if (isOnTop) focusEditor(environment);
  });

  const releaseFocus = useEffectEvent(() => {
    wasKeyboardShownRef.current = isKeyboardShown;
    find.closeFind();
    editorBridge.sendCommand({ type: 'blurEditor' });
    Keyboard.dismiss();
  });

  const restoreFocus = useEffectEvent(() => {
    if (wasKeyboardShownRef.current && !find.store.getState().isOpen) focusEditor(environment);
  });

  useEffect(() => (isOnTop ? restoreFocus() : releaseFocus()), [isOnTop]);
}
