import { StackActions } from '@react-navigation/native';
import type { DialogContent } from '../../ui/Dialog';
import type { RootNavigation } from './routes';

// Route parameters must be serializable, so each dialog's callback is kept here under its dialogId.
const callbacks = new Map<string, (choice: string | null) => void>();
let dialogCount = 0;

/** Resolves, once the dialog has closed, to the user's choice, or to null if it was dismissed. */
export function showDialog<Choice extends string = never>(
  navigation: RootNavigation,
  content: DialogContent<Choice>,
): Promise<Choice | null> {
  return new Promise((resolve) => {
    const dialogId = `dialog-${++dialogCount}`;
    callbacks.set(dialogId, (choice) => resolve(choice as Choice | null));
    navigation.dispatch(StackActions.push('Dialog', { dialogId, content }));
  });
}

export async function showMessage(navigation: RootNavigation, title: string, message: string): Promise<void> {
  await showDialog(navigation, { title, message, actions: [], dismissLabel: 'OK' });
}

export function resolveDialog(dialogId: string, choice: string | null): void {
  callbacks.get(dialogId)?.(choice);
  callbacks.delete(dialogId);
}
