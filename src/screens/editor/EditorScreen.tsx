import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useEnvironment } from '../shared/environment';
import { Editor } from './Editor';

export function EditorScreen(): ReactNode {
  const session = useStore(useEnvironment().workspace.store, (state) => state.session);
  // Each session gets a new page, so that no event of the previous document can reach it.
  return session && <Editor key={session.id} session={session} />;
}
