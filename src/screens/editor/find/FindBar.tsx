import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Box } from '../../../ui/Box';
import { Column } from '../../../ui/Column';
import { IconButton } from '../../../ui/IconButton';
import { Separator } from '../../../ui/Separator';
import { Text } from '../../../ui/Text';
import { ToggleChip } from '../../../ui/ToggleChip';
import { useEnvironment } from '../../shared/environment';
import { focusEditor } from '../../shared/focusEditor';
import { formatNumber } from '../../shared/formatting';
import { useAndroidBack } from '../../shared/useAndroidBack';
import type { FindController } from './FindController';
import { QueryField } from './QueryField';
import { ReplaceRow } from './ReplaceRow';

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
  useAndroidBack(() => find.closeFind());

  function returnToEditor(): void {
    find.closeFind();
    focusEditor(environment);
  }

  return (
    <Box role="toolbar" aria-label="Find" backgroundColor="chrome" style={{ paddingBottom: bottomInsetPx }}>
      <Separator />
      <Column paddingTop="xs" paddingLeft="s" paddingRight="xxs">
        <Box flexDirection="row" alignItems="center">
          <QueryField find={find} />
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
        {isReplaceShown && !isReadOnly && <ReplaceRow hasMatches={hasMatches} />}
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="xxs">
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
          {result?.isCapped && (
            <Text variant="caption" flexGrow={1} textAlign="right" paddingRight="xs">
              Showing first {formatNumber(result.matchCount)}
            </Text>
          )}
        </Box>
      </Column>
    </Box>
  );
}
