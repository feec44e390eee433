import Keyboard from 'lucide-react-native/icons/keyboard';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ActionRow } from '../../ui/ActionRow';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Overlay } from '../../ui/Overlay';
import type { ScreenProps } from '../shared/routes';

/** The bottom of the Library's menu button, from the top of the safe area. */
const MENU_TOP_PX = 68;

export function LibraryMenuScreen({ navigation }: ScreenProps<'LibraryMenu'>): ReactNode {
  return (
    <Overlay onDismiss={navigation.goBack}>
      <Column alignItems="flex-end" paddingHorizontal="m" top={MENU_TOP_PX} pointerEvents="box-none">
        <Card role="menu" aria-modal width={260} maxWidth="100%">
          <ActionRow
            role="menuitem"
            label="About and privacy"
            icon={ShieldCheck}
            hasChevron={false}
            onPress={() => navigation.replace('About')}
          />
          <ActionRow
            role="menuitem"
            label="Keyboard shortcuts"
            icon={Keyboard}
            hasChevron={false}
            onPress={() => navigation.replace('Shortcuts')}
          />
        </Card>
      </Column>
    </Overlay>
  );
}
