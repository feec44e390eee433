import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useEnvironment, useSettings } from '../shared/environment';
import { useEditorEvents } from '../shared/useEditorEvents';
import type { FindController } from './find/FindController';

const AUTO_HIDE_DELAY_MS = 3000;

/** Typing and opening Find hide the top bar. A tap or pointer movement shows it. */
export function useChromeVisibility(find: FindController): boolean {
  const { editorBridge, services } = useEnvironment();
  const { chromeHidden } = useSettings();
  const isOnTop = useIsFocused();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  // The number of taps and pointer movements since the bar was hidden. Each restarts the auto-hide timer.
  const [showCount, setShowCount] = useState(chromeHidden ? 0 : 1);

  useEditorEvents(editorBridge, (event) => {
    if (event.type === 'edit') setShowCount(0);
    if (event.type === 'tap' || event.type === 'pointerMove') setShowCount((count) => count + 1);
  });

  useEffect(
    () =>
      find.store.subscribe((state, previousState) => {
        if (state.isOpen && !previousState.isOpen) setShowCount(0);
      }),
    [find],
  );

  useEffect(() => {
    if (!chromeHidden || showCount === 0) return;
    const timer = setTimeout(() => setShowCount(0), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chromeHidden, showCount]);

  useEffect(() => services.screenReader.subscribe(setIsScreenReaderEnabled), [services]);

  return showCount > 0 || isScreenReaderEnabled || !isOnTop;
}
