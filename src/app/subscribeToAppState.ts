import { AppState } from 'react-native';
import type { Workspace } from '../document/Workspace';

/** Saves when the app leaves the foreground, and looks for other apps' changes when it returns. */
export function subscribeToAppState(workspace: Workspace): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    const { session } = workspace.store.getState();
    if (appState === 'active') {
      void session?.checkForExternalChange();
      void workspace.refreshLibrary();
    } else {
      // Android stops timers while the activity is paused, so the save cannot wait for autosave.
      void session?.saveDocument();
    }
  });
  return () => subscription.remove();
}
