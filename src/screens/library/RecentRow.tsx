import { type ReactNode, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { RecentDocument } from '../../document/Workspace';
import { Box } from '../../ui/Box';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useEnvironment } from '../shared/environment';
import { formatRelativeTime } from '../shared/formatting';
import { openDocument } from '../shared/openingActions';
import { showDialog } from '../shared/showDialog';

const REMOVE_LABEL = 'Remove from recents';

export function RecentRow({ recent }: { recent: RecentDocument }): ReactNode {
  const environment = useEnvironment();
  const [isSwiped, setIsSwiped] = useState(false);
  const { reference, lastOpenedAt } = recent;

  function removeRecent(): void {
    void environment.workspace.removeRecent(reference.documentKey);
  }

  async function confirmRemoval(): Promise<void> {
    const choice = await showDialog(environment.navigation, {
      title: reference.displayName,
      message: 'Removing it from recents doesn’t change the file.',
      actions: [{ choice: 'remove', label: REMOVE_LABEL, variant: 'primary' }],
      dismissLabel: 'Cancel',
    });
    if (choice === 'remove') removeRecent();
  }

  function renderRemoveButton(): ReactNode {
    return (
      <Touchable aria-hidden={!isSwiped} tabIndex={isSwiped ? 0 : -1} onPress={removeRecent}>
        <Box flex={1} width={124} justifyContent="center" padding="s" backgroundColor="dangerSurface">
          <Text
            variant="captionStrong"
            color="danger"
            textAlign="center"
            adjustsFontSizeToFit
            numberOfLines={3}
          >
            {REMOVE_LABEL}
          </Text>
        </Box>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Box backgroundColor="background">
        <Touchable
          accessibilityActions={[{ name: 'remove', label: REMOVE_LABEL }]}
          onAccessibilityAction={removeRecent}
          onPress={isSwiped ? undefined : () => openDocument(environment, reference)}
          onLongPress={isSwiped ? undefined : confirmRemoval}
        >
          <Box gap="xxs" paddingHorizontal="l" paddingVertical="s">
            <Text variant="itemTitle" numberOfLines={1} ellipsizeMode="middle">
              {reference.displayName}
            </Text>
            <Box flexDirection="row" justifyContent="space-between" gap="s">
              <Text variant="caption" numberOfLines={1} flex={1}>
                {reference.locationLabel}
              </Text>
              <Text variant="caption">{formatRelativeTime(lastOpenedAt)}</Text>
            </Box>
          </Box>
        </Touchable>
        <Separator marginLeft="l" />
      </Box>
    </Swipeable>
  );
}
