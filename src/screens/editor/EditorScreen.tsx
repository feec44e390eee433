import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useEnvironment } from '../shared/environment';
import type { ScreenProps } from '../shared/routes';
import { Editor } from './Editor';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactNode {
  const session = useStore(useEnvironment().workspace.store, (state) => state.session);
  const isOnTop = useIsFocused();

  // A back swipe beside an undimmed sheet would close the Editor and leave the sheet open.
  useEffect(() => navigation.setOptions({ gestureEnabled: isOnTop }), [navigation, isOnTop]);

  // Each session gets a new page, so that no event of the previous document can reach it.
  return session && <Editor key={session.id} session={session} />;
}
