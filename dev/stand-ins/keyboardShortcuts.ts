import type { KeyboardShortcuts, ShortcutAction } from '../../src/platform/KeyboardShortcuts';

const listeners = new Set<(action: ShortcutAction) => void>();

function getShortcutAction(event: KeyboardEvent): ShortcutAction | null {
  if (event.isComposing) return null;
  if (event.key === 'Escape') return 'escape';
  if (event.key === 'Enter' && event.shiftKey && event.target instanceof HTMLInputElement) {
    return 'shiftReturn';
  }
  if (!event.metaKey && !event.ctrlKey) return null;

  const key = event.key.toLowerCase();
  if (key === 'g') return event.shiftKey ? 'findPrevious' : 'findNext';
  if (key === 'f') return 'find';
  return key === 's' ? 'save' : null;
}

function handleKeyDown(event: KeyboardEvent): void {
  const action = getShortcutAction(event);
  const isPickerOpen = document.querySelector('dialog') !== null;
  if (!action || listeners.size === 0 || isPickerOpen) return;
  event.preventDefault();
  event.stopPropagation();
  listeners.forEach((listener) => listener(action));
}

/** Key events do not cross an iframe's boundary, so each window needs a listener. */
export function listenForShortcuts(target: Window): void {
  target.addEventListener('keydown', handleKeyDown, { capture: true });
}

export const keyboardShortcuts: KeyboardShortcuts = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
