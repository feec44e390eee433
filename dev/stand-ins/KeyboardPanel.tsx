import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { keyboardStore } from './softKeyboard';

/** Covers the part of the window that the on-screen keyboard would. */
export function KeyboardPanel(): ReactNode {
  const overlapPx = useStore(keyboardStore, (state) => state.overlapPx);
  if (overlapPx === 0) return null;
  return (
    <div className="keyboard" style={{ height: overlapPx }} onMouseDown={(event) => event.preventDefault()}>
      system keyboard
    </div>
  );
}
