export type ShortcutAction = 'find' | 'findNext' | 'findPrevious' | 'escape' | 'save';

export interface KeyboardShortcuts {
  /** Reports each shortcut once, wherever the focus is. Keys are intercepted only while subscribed. */
  subscribe(listener: (action: ShortcutAction) => void): () => void;
}
