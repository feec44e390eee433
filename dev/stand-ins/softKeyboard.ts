import { createStore } from 'zustand/vanilla';
import type { SoftKeyboard } from '../../src/platform/SoftKeyboard';

/** A keyboard of heightPx is shown while text has the focus. 0 stands for a hardware keyboard. */
export const keyboardStore = createStore(() => ({ heightPx: 0, overlapPx: 0 }));

function isTextFocused(): boolean {
  const element = document.activeElement;
  if (element instanceof HTMLIFrameElement) {
    return element.contentDocument?.activeElement?.getAttribute('contenteditable') === 'true';
  }
  return element instanceof HTMLInputElement && !element.closest('dialog');
}

/** Waits a frame, because nothing is focused while the focus moves from one field to another. */
function updateKeyboard(): void {
  requestAnimationFrame(() =>
    keyboardStore.setState(({ heightPx }) => ({ overlapPx: isTextFocused() ? heightPx : 0 })),
  );
}

export function setKeyboardHeight(heightPx: number): void {
  keyboardStore.setState({ heightPx });
  updateKeyboard();
}

/** Focus events do not cross an iframe's boundary, so each window needs listeners. */
export function listenForFocus(target: Window): void {
  for (const eventType of ['focusin', 'focusout', 'pagehide']) {
    target.addEventListener(eventType, updateKeyboard);
  }
}

export const softKeyboard: SoftKeyboard = {
  subscribe: (listener) => keyboardStore.subscribe((state) => listener(state.overlapPx)),
  show: updateKeyboard,
};
