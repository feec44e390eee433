import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { EditingMode } from '../../editor-protocol/configuration';
import { Box } from '../../ui/Box';
import { IconButton } from '../../ui/IconButton';
import { RepeatingIconButton } from '../../ui/RepeatingIconButton';
import { Text } from '../../ui/Text';
import { useEnvironment } from '../shared/environment';
import { formatNumber } from '../shared/formatting';
import { WordCount } from './WordCount';

function LineNumber(): ReactNode {
  const lineNumber = useStore(useEnvironment().editorBridge.store, (state) => state.status.lineNumber);
  return (
    <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
      Line {formatNumber(lineNumber)}
    </Text>
  );
}

export function KeyboardBar({ editingMode }: { editingMode: EditingMode }): ReactNode {
  const { store, sendCommand } = useEnvironment().editorBridge;
  const canUndo = useStore(store, (state) => state.status.canUndo);
  const canRedo = useStore(store, (state) => state.status.canRedo);
  const isCode = editingMode === 'code';

  return (
    <Box
      role="toolbar"
      aria-label="Editing"
      flexDirection="row"
      alignItems="center"
      paddingHorizontal="xxs"
      backgroundColor="chrome"
    >
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={!canUndo}
        onPress={() => sendCommand({ type: 'undo' })}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        disabled={!canRedo}
        onPress={() => sendCommand({ type: 'redo' })}
      />
      {isCode && (
        <IconButton label="Tab" icon={ArrowRightToLine} onPress={() => sendCommand({ type: 'insertTab' })} />
      )}
      <Box flex={1} alignItems="center">
        {isCode ? <LineNumber /> : <WordCount />}
      </Box>
      <RepeatingIconButton
        label="Move caret left"
        icon={ArrowLeft}
        onPress={() => sendCommand({ type: 'moveCaret', direction: 'left' })}
      />
      <RepeatingIconButton
        label="Move caret right"
        icon={ArrowRight}
        onPress={() => sendCommand({ type: 'moveCaret', direction: 'right' })}
      />
      <IconButton
        label="Hide keyboard"
        icon={KeyboardOff}
        onPress={() => sendCommand({ type: 'blurEditor' })}
      />
    </Box>
  );
}
