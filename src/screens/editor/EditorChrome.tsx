import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DocumentSession } from '../../document/DocumentSession';
import { Box } from '../../ui/Box';
import { Fade } from '../../ui/Fade';
import { EditorBanner } from './EditorBanner';
import type { FindController } from './find/FindController';
import { TopBar } from './TopBar';
import { useChromeVisibility } from './useChromeVisibility';
import { WordCount } from './WordCount';

interface EditorChromeProps {
  session: DocumentSession;
  find: FindController;
  isWordCountShown: boolean;
  /** Reports the combined height of the top bar and the banner. */
  onTopOverlayChange(heightPx: number): void;
}

/** The controls that are drawn over the page and fade while the user writes. */
export function EditorChrome({
  session,
  find,
  isWordCountShown,
  onTopOverlayChange,
}: EditorChromeProps): ReactNode {
  const isVisible = useChromeVisibility(session, find);
  const safeArea = useSafeAreaInsets();

  return (
    <>
      <Box
        position="absolute"
        top={0}
        left={0}
        right={0}
        pointerEvents="box-none"
        onLayout={(event) => onTopOverlayChange(event.nativeEvent.layout.height)}
      >
        <Fade isVisible={isVisible}>
          <TopBar session={session} find={find} />
        </Fade>
        <EditorBanner session={session} />
      </Box>
      {isWordCountShown && (
        <Fade
          isVisible={isVisible}
          style={{
            position: 'absolute',
            right: 12,
            bottom: Math.max(12, safeArea.bottom),
            pointerEvents: 'none',
          }}
        >
          <Box
            paddingHorizontal="s"
            paddingVertical="xxs"
            borderRadius="round"
            borderWidth={StyleSheet.hairlineWidth}
            borderColor="separator"
            backgroundColor="background"
          >
            <WordCount />
          </Box>
        </Fade>
      )}
    </>
  );
}
