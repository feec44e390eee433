import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import type { SessionState } from '../../document/sessionState';
import { useEnvironment, useSettings } from '../shared/environment';
import { useEditorEvents } from '../shared/useEditorEvents';
import type { FindController } from './find/FindController';

const AUTO_HIDE_DELAY_MS = 3000;

function needsAttention(state: SessionState): boolean {
  if (state.phase !== 'open') return true;
  return state.readOnlyReason !== null || ['error', 'conflict'].includes(state.saveState.status);
}

/** Typing and opening Find hide the top bar. A tap, a pointer movement or a new file name shows it. */
export function useChromeVisibility(session: DocumentSession, find: FindController): boolean {
  const { editorBridge, services } = useEnvironment();
  const { chromeHidden } = useSettings();
  const isPinned = useStore(session.store, needsAttention);
  const isOnTop = useIsFocused();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  // The number of requests to show the bar since it was hidden. Each restarts the auto-hide timer.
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

  useEffect(
    () =>
      session.store.subscribe(({ reference }, previousState) => {
        if (reference.displayName !== previousState.reference.displayName) setShowCount((count) => count + 1);
      }),
    [session],
  );

  useEffect(() => {
    if (!chromeHidden || showCount === 0) return;
    const timer = setTimeout(() => setShowCount(0), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chromeHidden, showCount]);

  useEffect(() => services.screenReader.subscribe(setIsScreenReaderEnabled), [services]);

  return showCount > 0 || isPinned || isScreenReaderEnabled || !isOnTop;
}
