import { delay } from 'es-toolkit/promise';
import type { DocumentSession } from '../../document/DocumentSession';
import type { DocumentReference } from '../../platform/DocumentAccess';
import type { Environment } from './environment';
import { describeLoadFailure, type LoadFailureChoice } from './loadFailure';
import type { RootNavigation } from './routes';
import { confirmLeaving, reportCreationError } from './savingActions';
import { showDialog, showMessage } from './showDialog';

const SUGGESTED_FILE_NAME = 'Untitled.txt';

/** A load that fails within this time is reported over the Library, without a transition to the Editor. */
const EDITOR_TRANSITION_DELAY_MS = 150;

export async function openDocument(environment: Environment, reference: DocumentReference): Promise<void> {
  if (await confirmLeaving(environment)) {
    await presentSession(environment, environment.workspace.openDocument(reference));
  }
}

export async function openPickedDocument(environment: Environment): Promise<void> {
  const reference = await pickDocument(environment);
  if (reference) await openDocument(environment, reference);
}

export async function openNewDocument(environment: Environment): Promise<void> {
  const reference = await environment.services.documentAccess
    .createDocument(SUGGESTED_FILE_NAME)
    .catch((error) => reportCreationError(environment.navigation, error));
  if (reference) await openDocument(environment, reference);
}

/** Opens the file that the user picks, with the recent, versions and unsaved text of missingReference. */
export async function locateDocument(
  environment: Environment,
  missingReference: DocumentReference,
): Promise<void> {
  const reference = await pickDocument(environment);
  if (reference) {
    await presentSession(environment, environment.workspace.relocateDocument(missingReference, reference));
  }
}

export function applyLoadFailureChoice(
  environment: Environment,
  reference: DocumentReference,
  choice: LoadFailureChoice,
): Promise<void> {
  switch (choice) {
    case 'remove':
      return environment.workspace.removeRecent(reference.documentKey);
    case 'retry':
      return openDocument(environment, reference);
    case 'locate':
      return locateDocument(environment, reference);
  }
}

function pickDocument({ services, navigation }: Environment): Promise<DocumentReference | null> {
  return services.documentAccess.pickDocument().catch(async () => {
    await showMessage(
      navigation,
      'Couldn’t open this file',
      'The system didn’t give the app access to it. Try again.',
    );
    return null;
  });
}

async function presentSession(environment: Environment, session: DocumentSession): Promise<void> {
  const { workspace, navigation } = environment;
  await Promise.race([session.whenLoaded(), delay(EDITOR_TRANSITION_DELAY_MS)]);
  // The workspace has another session if a second document was opened during the wait.
  if (workspace.store.getState().session !== session) return;

  const state = session.store.getState();
  const isLibraryShown = navigation.getCurrentRoute()?.name === 'Library';
  if (state.phase !== 'failed' || state.errorCode === 'offline' || !isLibraryShown) {
    showEditor(navigation);
    return;
  }

  const { title, message, actions } = describeLoadFailure(state.errorCode, state.reference);
  const choice = await showDialog(navigation, {
    title,
    message,
    actions,
    dismissLabel: actions.length > 0 ? 'Cancel' : 'OK',
  });
  if (choice) await applyLoadFailureChoice(environment, state.reference, choice);
  // Closing releases the bookmark of a file that is not a recent, and a retry still needs it.
  if (workspace.store.getState().session === session) await workspace.closeDocument();
}

/** Leaves only the Library and the Editor in the stack, reusing their routes. */
function showEditor(navigation: RootNavigation): void {
  const currentRoutes = navigation.getRootState()?.routes;
  const routes = ['Library', 'Editor'].map((name) => ({
    name,
    key: currentRoutes?.find((route) => route.name === name)?.key,
  }));
  navigation.reset({ index: 1, routes });
}
