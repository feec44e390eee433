import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DocumentSession } from '../../document/DocumentSession';
import { Box } from '../../ui/Box';
import { Screen } from '../../ui/Screen';
import { TOUCH_TARGET_PX } from '../../ui/theme';
import { EditorSurface } from '../shared/EditorSurface';
import { useEnvironment } from '../shared/environment';
import { confirmLeaving, hasUnprotectedText } from '../shared/savingActions';
import { useEditorConfiguration } from '../shared/useEditorConfiguration';
import { EditorChrome } from './EditorChrome';
import { FindBar } from './find/FindBar';
import { useFindController } from './find/useFindController';
import { GuideMarker } from './GuideMarker';
import { KeyboardBar } from './KeyboardBar';
import { LoadState } from './LoadState';
import { Toast } from './Toast';
import { TopEdgeFade } from './TopEdgeFade';
import { useEditorFocus } from './useEditorFocus';
import { useEditorShortcuts } from './useEditorShortcuts';
import { useKeyboardOverlap } from './useKeyboardOverlap';
import { useSessionConnection } from './useSessionConnection';
import { useSheetHeight } from './useSheetHeight';

/** Lays out the page and its bars. It subscribes to nothing that a keystroke changes. */
export function Editor({ session }: { session: DocumentSession }): ReactNode {
  const environment = useEnvironment();
  const { isOpen, isReadOnly, editingMode, isUnprotected } = useStore(
    session.store,
    useShallow((state) => ({
      isOpen: state.phase === 'open',
      isReadOnly: state.phase === 'open' && state.readOnlyReason !== null,
      editingMode: state.phase === 'open' ? state.editingMode : 'prose',
      isUnprotected: hasUnprotectedText(state),
    })),
  );
  const find = useFindController();
  const isFindOpen = useStore(find.store, (state) => state.isOpen);
  const keyboardOverlapPx = useKeyboardOverlap();
  const sheetHeightPx = useSheetHeight();
  const safeArea = useSafeAreaInsets();
  const [topOverlayPx, setTopOverlayPx] = useState(TOUCH_TARGET_PX);
  const isKeyboardShown = keyboardOverlapPx > 0;
  const isSheetOpen = sheetHeightPx > 0;
  const bottomInsetPx = isKeyboardShown ? 0 : safeArea.bottom;

  const configuration = useEditorConfiguration({
    editingMode,
    isReadOnly,
    topOverlayPx,
    bottomOverlayPx: isFindOpen ? 0 : bottomInsetPx,
    sheetPx: Math.max(0, sheetHeightPx - keyboardOverlapPx),
  });
  const connectSession = useSessionConnection(session);
  useEditorFocus(find, isKeyboardShown);
  useEditorShortcuts(session, find);
  usePreventRemove(isUnprotected, async ({ data }) => {
    if (await confirmLeaving(environment)) environment.navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <Box flex={1} overflow="hidden">
        {/* Without collapsable, a change of aria-hidden would move the WebView to another native parent. */}
        <Box flex={1} collapsable={false} aria-hidden={!isOpen}>
          <EditorSurface
            bridge={environment.editorBridge}
            configuration={configuration}
            onReady={connectSession}
          />
        </Box>
        {configuration.typewriter && !isFindOpen && <GuideMarker textWidthPx={configuration.textWidthPx} />}
        <TopEdgeFade />
        {!isOpen && <LoadState session={session} />}
        <EditorChrome
          session={session}
          find={find}
          isWordCountShown={isOpen && !isKeyboardShown && !isFindOpen && !isSheetOpen}
          onTopOverlayChange={setTopOverlayPx}
        />
        <Toast />
      </Box>
      {isFindOpen && <FindBar find={find} isReadOnly={isReadOnly} bottomInsetPx={bottomInsetPx} />}
      {isKeyboardShown && !isFindOpen && !isReadOnly && !isSheetOpen && (
        <KeyboardBar editingMode={editingMode} />
      )}
      <Box height={keyboardOverlapPx} />
    </Screen>
  );
}
