import type { Environment } from './environment';

/** Gives the Editor's page the focus and shows the keyboard, unless the document is read-only. */
export function focusEditor({ workspace, editorBridge, services }: Environment): void {
  const state = workspace.store.getState().session?.store.getState();
  if (state?.phase !== 'open' || state.readOnlyReason) return;
  editorBridge.focusPage();
  services.softKeyboard.show();
}
