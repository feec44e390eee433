import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { AppMark } from '../../ui/AppMark';
import { Box } from '../../ui/Box';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { StatusMessage } from '../../ui/StatusMessage';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useEnvironment } from '../shared/environment';
import type { ScreenProps } from '../shared/routes';
import { LibraryActions } from './LibraryActions';
import { LibraryBanners } from './LibraryBanners';
import { RecentRow } from './RecentRow';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const recents = useStore(useEnvironment().workspace.store, (state) => state.recents);
  const colors = useColors();

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <Column flexGrow={1}>
          <Box
            flexDirection="row"
            alignItems="center"
            paddingTop="xl"
            paddingBottom="m"
            paddingLeft="l"
            paddingRight="xs"
          >
            <Text role="heading" variant="largeTitle" flex={1}>
              Library
            </Text>
            <IconButton label="Menu" icon={Ellipsis} onPress={() => navigation.navigate('LibraryMenu')} />
          </Box>
          <LibraryBanners />
          {recents.length === 0 ? (
            <StatusMessage
              illustration={<AppMark size={140} textColor={colors.text} caretColor={colors.accent} />}
              title="No recent documents."
              message="Create or open a plain text file."
            />
          ) : (
            <>
              <Box paddingHorizontal="l" paddingTop="xxs">
                <Text role="heading" variant="captionStrong">
                  Recent
                </Text>
              </Box>
              {recents.map((recent) => (
                <RecentRow key={recent.reference.documentKey} recent={recent} />
              ))}
            </>
          )}
        </Column>
      </ScrollView>
      <LibraryActions />
    </Screen>
  );
}
