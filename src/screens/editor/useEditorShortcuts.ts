import { useEffect } from 'react';
import type { DocumentSession } from '../../document/DocumentSession';
import type { ShortcutAction } from '../../platform/KeyboardShortcuts';
import { type Environment, useEnvironment } from '../shared/environment';
import { focusEditor } from '../shared/focusEditor';
import { isSheetName } from '../shared/routes';
import type { FindController } from './find/FindController';

/** Closes an open sheet. Returns false, and closes nothing, if a dialog or a version covers the Editor. */
function revealEditor({ navigation }: Environment): boolean {
  const topRouteName = navigation.getCurrentRoute()?.name ?? '';
  if (!isSheetName(topRouteName)) return topRouteName === 'Editor';
  navigation.goBack();
  return true;
}

function runShortcut(
  action: ShortcutAction,
  environment: Environment,
  session: DocumentSession,
  find: FindController,
): void {
  const isDocumentOpen = session.store.getState().phase === 'open';
  switch (action) {
    case 'save':
      void session.saveDocument();
      break;
    case 'find':
      if (isDocumentOpen && revealEditor(environment)) find.openFind();
      break;
    case 'findNext':
    case 'findPrevious':
      if (isDocumentOpen && revealEditor(environment)) {
        find.stepMatch(action === 'findNext' ? 'forward' : 'backward');
      }
      break;
    case 'shiftReturn':
      if (find.store.getState().isOpen) find.stepMatch('backward');
      break;
    case 'escape':
      if (revealEditor(environment)) {
        find.closeFind();
        focusEditor(environment);
      } else {
        environment.navigation.goBack();
      }
  }
}

export function useEditorShortcuts(session: DocumentSession, find: FindController): void {
  const environment = useEnvironment();
  useEffect(
    () =>
      environment.services.keyboardShortcuts.subscribe((action) =>
        runShortcut(action, environment, session, find),
      ),
    [environment, session, find],
  );
}
