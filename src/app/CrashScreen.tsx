import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import type { DocumentSession } from '../document/DocumentSession';
import { useEnvironment } from '../screens/shared/environment';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Saves the open document, and returns what to tell the writer about its text. */
async function saveAfterCrash(session: DocumentSession | null): Promise<string> {
  await session?.saveDocument();
  const state = session?.store.getState();
  if (state?.phase !== 'open') return 'Your files weren’t changed.';
  if (state.saveState.status === 'clean') return 'Your writing was saved.';
  if (state.isRecoverable) return 'The file couldn’t be saved, but your writing is safe in the app.';
  return 'Your latest writing isn’t saved yet. Continue, then use Save As.';
}

/** The error boundary's fallback. The session stays open, so Continue returns to the Editor. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { workspace } = useEnvironment();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message && `Something went wrong. ${message}`);

  useEffect(() => {
    void saveAfterCrash(workspace.store.getState().session).then(setMessage);
  }, [workspace]);

  if (!message) return null;
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <StatusMessage
          illustration={<Icon icon={CircleAlert} size={44} />}
          title="Something went wrong"
          message={message}
        >
          <Button label="Continue" variant="primary" onPress={() => resetErrorBoundary()} />
        </StatusMessage>
      </ScrollView>
    </Screen>
  );
}
