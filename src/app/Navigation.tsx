import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useEnvironment } from '../screens/shared/environment';
import { openDocument } from '../screens/shared/openingActions';
import { useColors } from '../ui/theme';
import { RootStack } from './RootStack';

function hasEditorRoute(state: InitialState | undefined): boolean {
  return state?.routes.some((route) => route.name === 'Editor') ?? false;
}

/** Ties the navigation state to the workspace: the Editor is in the stack while a document is open. */
export function Navigation(): ReactNode {
  const environment = useEnvironment();
  const { navigation, workspace, services } = environment;
  const colors = useColors();
  const [isReady, setIsReady] = useState(false);
  // A session already exists after a render error, or if Android has recreated the activity.
  const [initialState] = useState(() =>
    workspace.store.getState().session
      ? { index: 1, routes: [{ name: 'Library' }, { name: 'Editor' }] }
      : undefined,
  );
  const hadEditorRouteRef = useRef(hasEditorRoute(initialState));

  useEffect(() => {
    if (!isReady) return;
    return services.documentAccess.subscribeToIncomingDocuments((reference) =>
      openDocument(environment, reference),
    );
  }, [isReady, services, environment]);

  // Every way of leaving the Editor ends here: its Back button, the back swipe and Android's Back.
  function closeDocumentIfLeft(state: InitialState | undefined): void {
    if (hadEditorRouteRef.current && !hasEditorRoute(state)) void workspace.closeDocument();
    hadEditorRouteRef.current = hasEditorRoute(state);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={closeDocumentIfLeft}
    >
      <RootStack />
    </NavigationContainer>
  );
}
