import { type ReactNode, useEffect, useRef } from 'react';
import { Dialog } from '../../ui/Dialog';
import type { ScreenProps } from './routes';
import { resolveDialog } from './showDialog';

export function DialogScreen({ navigation, route }: ScreenProps<'Dialog'>): ReactNode {
  const { dialogId, content } = route.params;
  const choiceRef = useRef<string | null>(null);

  // Resolving on unmount also covers Android's Back and the Escape key.
  useEffect(() => () => resolveDialog(dialogId, choiceRef.current), [dialogId]);

  function closeDialog(choice: string | null): void {
    choiceRef.current = choice;
    navigation.goBack();
  }

  return <Dialog {...content} onClose={closeDialog} />;
}
