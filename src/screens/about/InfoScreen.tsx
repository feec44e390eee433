import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomInset } from '../../ui/BottomInset';
import { Column } from '../../ui/Column';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface InfoScreenProps {
  title: string;
  subtitle: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  children: ReactNode;
}

/** The layout of the About screen and of the screens that it leads to. */
export function InfoScreen({ title, subtitle, illustration, children }: InfoScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationBar onBack={navigation.goBack} />
      <ScrollView>
        <Column gap="xl" padding="xl" paddingTop="s">
          <Column>
            {illustration}
            <Text role="heading" variant="largeTitle">
              {title}
            </Text>
            <Text color="textSecondary">{subtitle}</Text>
          </Column>
          {children}
        </Column>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
