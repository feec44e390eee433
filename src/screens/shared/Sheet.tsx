import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps {
  title: string;
  /** Returns to the sheet's first page. */
  onBack?(): void;
  /** One scroll view: a native sheet coordinates its drag gesture with that and one header. */
  children: ReactNode;
}

export function Sheet({ title, onBack, children }: SheetProps): ReactNode {
  const navigation = useNavigation();
  useAndroidBack(onBack);

  return (
    <>
      <Box collapsable={false} paddingTop="xs" onAccessibilityEscape={onBack ?? navigation.goBack}>
        <Box width={36} height={5} alignSelf="center" borderRadius="round" backgroundColor="separator" />
        <Column flexDirection="row" alignItems="center" paddingLeft={onBack ? 'xxs' : 'l'} paddingRight="s">
          {onBack && <IconButton label="Back" icon={ChevronLeft} color="accent" onPress={onBack} />}
          <Text role="heading" variant="heading" numberOfLines={2} flex={1}>
            {title}
          </Text>
          <TextButton label="Done" variant="heading" onPress={navigation.goBack} />
        </Column>
      </Box>
      {children}
    </>
  );
}
