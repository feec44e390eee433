import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useInitialFocus } from '../../ui/useInitialFocus';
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
  const titleRef = useInitialFocus();
  useAndroidBack(onBack);

  return (
    <>
      <Box collapsable={false} paddingTop="xs" onAccessibilityEscape={onBack ?? navigation.goBack}>
        <Box width={36} height={5} alignSelf="center" borderRadius="round" backgroundColor="separator" />
        <Column flexDirection="row" alignItems="center" paddingLeft={onBack ? 'xxs' : 'l'} paddingRight="s">
          {onBack && <IconButton label="Back" icon={ChevronLeft} color="accent" onPress={onBack} />}
          <Box ref={titleRef} accessible role="heading" tabIndex={-1} flex={1}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
          </Box>
          <TextButton label="Done" variant="heading" onPress={navigation.goBack} />
        </Column>
      </Box>
      {children}
    </>
  );
}
