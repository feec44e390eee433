import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { BottomInset } from '../../ui/BottomInset';
import { Column } from '../../ui/Column';

export const SHEET_SCROLL_PROPS = {
  nestedScrollEnabled: true,
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView {...SHEET_SCROLL_PROPS}>
      <Column gap="l" padding="m" paddingTop="xxs">
        {children}
      </Column>
      <BottomInset />
    </ScrollView>
  );
}
