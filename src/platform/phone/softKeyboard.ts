import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import NativeKeyboardShortcuts from '../../../modules/keyboard-shortcuts/src/NativeKeyboardShortcuts';
import type { SoftKeyboard } from '../SoftKeyboard';

/** With a hardware or floating keyboard, both platforms can report the height of a toolbar, which is less. */
const MIN_DOCKED_KEYBOARD_HEIGHT_PX = 120;

function getOverlapPx(keyboardHeightPx: number): number {
  return keyboardHeightPx >= MIN_DOCKED_KEYBOARD_HEIGHT_PX ? keyboardHeightPx : 0;
}

export const softKeyboard: SoftKeyboard = {
  subscribe(listener) {
    const subscriptions = [
      // Also emitted when a visible keyboard changes its height.
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => listener(getOverlapPx(height))),
      KeyboardEvents.addListener('keyboardWillHide', () => listener(0)),
    ];
    if (KeyboardController.isVisible()) listener(getOverlapPx(KeyboardController.state().height));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  show: () => NativeKeyboardShortcuts.showSoftInput(),
};
