import { StackActions } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import { Box } from '../../ui/Box';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Separator } from '../../ui/Separator';
import { useEnvironment } from '../shared/environment';
import type { SheetName } from '../shared/routes';
import type { FindController } from './find/FindController';
import { SaveIndicator } from './SaveIndicator';

interface TopBarProps {
  session: DocumentSession;
  find: FindController;
}

export function TopBar({ session, find }: TopBarProps): ReactNode {
  const { navigation } = useEnvironment();
  const displayName = useStore(session.store, (state) => state.reference.displayName);
  const isOpen = useStore(session.store, (state) => state.phase === 'open');

  // A sheet does not dim the Editor, so these buttons can be pressed while one is open.
  function closeSheet(): void {
    navigation.dispatch(StackActions.popTo('Editor'));
  }

  function toggleSheet(name: SheetName): void {
    const isAlreadyOpen = navigation.getCurrentRoute()?.name === name;
    closeSheet();
    if (!isAlreadyOpen) navigation.navigate(name);
  }

  function openFind(): void {
    closeSheet();
    find.openFind();
  }

  return (
    <Box backgroundColor="chrome">
      <NavigationBar
        title={displayName}
        titleAccessory={<SaveIndicator session={session} />}
        onBack={navigation.goBack}
      >
        {isOpen && (
          <>
            <IconButton label="Find" icon={Search} onPress={openFind} />
            <IconButton label="Appearance" icon={ALargeSmall} onPress={() => toggleSheet('Appearance')} />
            <IconButton label="Document" icon={Ellipsis} onPress={() => toggleSheet('DocumentInfo')} />
          </>
        )}
      </NavigationBar>
      <Separator />
    </Box>
  );
}
