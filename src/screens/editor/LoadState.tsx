import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { StatusMessage } from '../../ui/StatusMessage';
import { TOUCH_TARGET_PX } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useEnvironment } from '../shared/environment';
import { describeLoadFailure, type LoadFailureChoice } from '../shared/loadFailure';
import { applyLoadFailureChoice } from '../shared/openingActions';

/** Covers the page while the file is loading, or if it could not be loaded. */
export function LoadState({ session }: { session: DocumentSession }): ReactNode {
  const environment = useEnvironment();
  const state = useStore(session.store);
  const failure = state.phase === 'failed' ? describeLoadFailure(state.errorCode, state.reference) : null;
  useAnnouncement(failure && `${failure.title} ${failure.message}`);

  function applyChoice(choice: LoadFailureChoice): void {
    if (choice === 'remove') environment.navigation.goBack();
    void applyLoadFailureChoice(environment, state.reference, choice);
  }

  return (
    <Box backgroundColor="background" style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingVertical: TOUCH_TARGET_PX }}>
        {failure ? (
          <StatusMessage
            illustration={<Icon icon={failure.icon} size={44} />}
            title={failure.title}
            message={failure.message}
          >
            {failure.actions.map(({ choice, label, variant }) => (
              <Button key={choice} label={label} variant={variant} onPress={() => applyChoice(choice)} />
            ))}
          </StatusMessage>
        ) : (
          <LoadingIndicator label="Opening the file…">
            <Button label="Cancel" onPress={environment.navigation.goBack} />
          </LoadingIndicator>
        )}
      </ScrollView>
    </Box>
  );
}
