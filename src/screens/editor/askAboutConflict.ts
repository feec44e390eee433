import type { DocumentSession } from '../../document/DocumentSession';
import type { Environment } from '../shared/environment';
import { reportCreationError } from '../shared/savingActions';
import { showDialog } from '../shared/showDialog';

export const CONFLICT_TITLE = 'This file was changed by another app';

export async function askAboutConflict(
  { navigation, storage }: Environment,
  session: DocumentSession,
): Promise<void> {
  const canStoreVersion = storage.statusStore.getState().failure === null;
  const consequence = canStoreVersion
    ? 'The version you don’t choose stays in Version history.'
    : 'Version history isn’t working right now, so only a copy keeps both versions.';

  const choice = await showDialog(navigation, {
    title: CONFLICT_TITLE,
    message: `You also have unsaved changes here. ${consequence}`,
    actions: [
      { choice: 'keepMine', label: 'Keep mine', variant: canStoreVersion ? 'primary' : 'destructive' },
      { choice: 'loadTheirs', label: 'Load theirs', variant: canStoreVersion ? 'secondary' : 'destructive' },
      {
        choice: 'saveCopy',
        label: 'Save mine as a copy…',
        variant: canStoreVersion ? 'secondary' : 'primary',
      },
    ],
    dismissLabel: 'Decide later',
  });
  if (choice) await session.resolveConflict(choice).catch((error) => reportCreationError(navigation, error));
}
