import NativeKeyboardShortcuts from '../../../modules/keyboard-shortcuts/src/NativeKeyboardShortcuts';
import type { KeyboardShortcuts } from '../KeyboardShortcuts';

const subscriptions = new Set<unknown>();

export const keyboardShortcuts: KeyboardShortcuts = {
  subscribe(listener) {
    const subscription = NativeKeyboardShortcuts.onShortcut(({ action }) => listener(action));
    subscriptions.add(subscription);
    NativeKeyboardShortcuts.setEnabled(true);
    return () => {
      subscription.remove();
      subscriptions.delete(subscription);
      NativeKeyboardShortcuts.setEnabled(subscriptions.size > 0);
    };
  },
};
