import { memoize } from 'es-toolkit/function';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../platform/Services';
import { type Environment, EnvironmentContext } from '../screens/shared/environment';
import { AppThemeProvider } from './AppThemeProvider';
import { createEnvironment } from './createEnvironment';
import { CrashScreen } from './CrashScreen';
import { Navigation } from './Navigation';
import { subscribeToAppState } from './subscribeToAppState';

// Android mounts App again when it recreates the activity. The open session and the database outlive that.
const getEnvironment = memoize(createEnvironment);

export function App({ services }: { services: Services }): ReactNode {
  const [environment, setEnvironment] = useState<Environment | null>(null);

  useEffect(() => {
    void getEnvironment(services).then(setEnvironment);
  }, [services]);

  useEffect(() => (environment ? subscribeToAppState(environment.workspace) : undefined), [environment]);

  // The launch screen's background shows until the stored theme is known.
  if (!environment) return null;
  return (
    <EnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Navigation />
            </ErrorBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </EnvironmentContext>
  );
}
