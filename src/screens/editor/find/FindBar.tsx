import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Box, type BoxProps } from '../../../ui/Box';
import { IconButton } from '../../../ui/IconButton';
import { Separator } from '../../../ui/Separator';
import { Text } from '../../../ui/Text';
import { ToggleChip } from '../../../ui/ToggleChip';
import { useFontScale } from '../../../ui/useFontScale';
import { useEnvironment } from '../../shared/environment';
import { focusEditor } from '../../shared/focusEditor';
import { formatNumber } from '../../shared/formatting';
import { useAndroidBack } from '../../shared/useAndroidBack';
import type { FindController } from './FindController';
import { MatchCounter } from './MatchCounter';
import { QueryField } from './QueryField';
import { ReplaceControls } from './ReplaceControls';

/** The rows stack on a phone, and share a line in landscape, where height is scarce. */
const FIELD_ROW_PROPS: BoxProps = {
  flexDirection: 'row',
  alignItems: 'center',
  flexGrow: 1000,
  flexShrink: 1,
  flexBasis: 340,
  paddingVertical: 'xxs',
};

/** At the default text size. In a narrower window, the counter would leave no room for the query. */
const MIN_WIDTH_FOR_COUNTER_PX = 360;

interface FindBarProps {
  find: FindController;
  isReadOnly: boolean;
  bottomInsetPx: number;
}

export function FindBar({ find, isReadOnly, bottomInsetPx }: FindBarProps): ReactNode {
  const environment = useEnvironment();
  const { caseSensitive, result } = useStore(find.store);
  const [isReplaceShown, setIsReplaceShown] = useState(false);
  const hasMatches = result !== null && result.matchCount > 0;
  const isCounterInField = useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_COUNTER_PX;
  useAndroidBack(() => find.closeFind());

  function returnToEditor(): void {
    find.closeFind();
    focusEditor(environment);
  }

  return (
    <Box role="toolbar" aria-label="Find" backgroundColor="chrome" style={{ paddingBottom: bottomInsetPx }}>
      <Separator />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        columnGap="m"
        paddingVertical="xxs"
        paddingLeft="s"
        paddingRight="xxs"
      >
        <Box {...FIELD_ROW_PROPS}>
          <QueryField find={find} trailing={isCounterInField && <MatchCounter result={result} />} />
          <IconButton
            label="Previous match"
            icon={ChevronUp}
            color="text"
            disabled={!hasMatches}
            onPress={() => find.stepMatch('backward')}
          />
          <IconButton
            label="Next match"
            icon={ChevronDown}
            color="text"
            disabled={!hasMatches}
            onPress={() => find.stepMatch('forward')}
          />
          <IconButton label="Close Find" icon={X} onPress={returnToEditor} />
        </Box>
        {isReplaceShown && !isReadOnly && (
          <Box {...FIELD_ROW_PROPS}>
            <ReplaceControls hasMatches={hasMatches} />
          </Box>
        )}
        <Box
          flexGrow={1}
          flexShrink={1}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          alignSelf="center"
          columnGap="xxs"
        >
          <ToggleChip
            label="Match case"
            icon={CaseSensitive}
            isSelected={caseSensitive}
            onChange={(isSelected) => find.updateQuery({ caseSensitive: isSelected })}
          />
          {!isReadOnly && (
            <ToggleChip
              label="Replace"
              icon={Replace}
              isSelected={isReplaceShown}
              onChange={setIsReplaceShown}
            />
          )}
          <Box flexGrow={1} alignItems="flex-end" paddingRight="xs">
            {!isCounterInField && <MatchCounter result={result} />}
            {result?.isCapped && (
              <Text variant="caption">Showing first {formatNumber(result.matchCount)}</Text>
            )}
          </Box>
        </Box>
      </Box>
    </Box>
  );
}
