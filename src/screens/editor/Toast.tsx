import { type ReactNode, useEffect, useState } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { TRANSITION } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useEnvironment } from '../shared/environment';
import { formatCount } from '../shared/formatting';
import { useEditorEvents } from '../shared/useEditorEvents';

const DISPLAY_DURATION_MS = 4000;
const STORAGE_FAILURE_MESSAGE = 'The app can’t keep recovery copies or versions right now.';

/** Reports the outcomes that need no answer. */
export function Toast(): ReactNode {
  const { editorBridge, storage } = useEnvironment();
  // An object, so that the same message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(
    () => storage.statusStore.getState().failure && { message: STORAGE_FAILURE_MESSAGE },
  );
  useAnnouncement(toast?.message ?? null);

  useEditorEvents(editorBridge, (event) => {
    if (event.type === 'allMatchesReplaced') {
      setToast({ message: `Replaced ${formatCount(event.replacementCount, 'match', 'matches')}` });
    } else if (event.type === 'insertionRefused') {
      setToast({ message: 'That would take the file over the 20 MB limit, so nothing was changed.' });
    }
  });

  useEffect(
    () =>
      storage.statusStore.subscribe(({ failure }, previousState) => {
        if (failure && !previousState.failure) {
          setToast({ message: STORAGE_FAILURE_MESSAGE });
        }
      }),
    [storage],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION.duration)}
      exiting={FadeOut.duration(TRANSITION.duration)}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 72, pointerEvents: 'none' }}
    >
      <Box
        role="alert"
        alignSelf="center"
        maxWidth={420}
        marginHorizontal="xl"
        paddingHorizontal="m"
        paddingVertical="s"
        borderRadius="card"
        backgroundColor="text"
      >
        <Text variant="label" color="background" textAlign="center">
          {toast.message}
        </Text>
      </Box>
    </Animated.View>
  );
}
