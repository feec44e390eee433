import type { DocumentSession } from '../../document/DocumentSession';
import type { RootNavigation } from '../shared/routes';
import { reportCreationError } from '../shared/savingActions';
import { showDialog } from '../shared/showDialog';

export const CONFLICT_TITLE = 'This file was changed by another app';

export async function askAboutConflict(navigation: RootNavigation, session: DocumentSession): Promise<void> {
  const choice = await showDialog(navigation, {
    title: CONFLICT_TITLE,
    message: 'You also have unsaved changes here. The version you don’t choose stays in Version history.',
    actions: [
      { choice: 'keepMine', label: 'Keep mine', variant: 'primary' },
      { choice: 'loadTheirs', label: 'Load theirs' },
      { choice: 'saveCopy', label: 'Save mine as a copy…' },
    ],
    dismissLabel: 'Decide later',
  });
  if (choice) await session.resolveConflict(choice).catch((error) => reportCreationError(navigation, error));
}
