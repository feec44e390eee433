import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useEnvironment } from '../shared/environment';
import { focusEditor } from '../shared/focusEditor';
import { useEditorEvents } from '../shared/useEditorEvents';
import type { FindController } from './find/FindController';

/**
 * Focuses the page when the document opens. A sheet or dialog takes the focus and closes Find. The page gets
 * the focus back afterwards, unless the user had hidden the on-screen keyboard.
 */
export function useEditorFocus(find: FindController, isKeyboardShown: boolean): void {
  const environment = useEnvironment();
  const { editorBridge } = environment;
  const isOnTop = useIsFocused();
  const hasLoadedRef = useRef(false);
  // Stays false with a hardware keyboard.
  const hasShownKeyboardRef = useRef(false);
  const shouldRestoreFocusRef = useRef(false);

  useEditorEvents(editorBridge, (event) => {
    if (event.type !== 'documentLoaded' || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    if (isOnTop) focusEditor(environment);
  });

  useEffect(() => {
    hasShownKeyboardRef.current ||= isKeyboardShown;
  }, [isKeyboardShown]);

  const releaseFocus = useEffectEvent(() => {
    shouldRestoreFocusRef.current = isKeyboardShown || !hasShownKeyboardRef.current;
    find.closeFind();
    editorBridge.sendCommand({ type: 'blurEditor' });
    Keyboard.dismiss();
  });

  const restoreFocus = useEffectEvent(() => {
    if (shouldRestoreFocusRef.current && !find.store.getState().isOpen) focusEditor(environment);
  });

  useEffect(() => (isOnTop ? restoreFocus() : releaseFocus()), [isOnTop]);
}
