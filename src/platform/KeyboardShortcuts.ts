/**
 * shiftReturn is reported only while a native text field has the focus, because TextInput does not report
 * modifier keys. In the editor page, Shift-Return inserts a line break.
 */
export type ShortcutAction = 'find' | 'findNext' | 'findPrevious' | 'shiftReturn' | 'escape' | 'save';

export interface KeyboardShortcuts {
  /** Reports each shortcut once, wherever the focus is. Keys are intercepted only while subscribed. */
  subscribe(listener: (action: ShortcutAction) => void): () => void;
}
