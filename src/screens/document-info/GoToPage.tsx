import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { type ReactNode, useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import type { NavigationCommand } from '../../editor-protocol/commands';
import type { Heading } from '../../editor-protocol/events';
import { ActionRow } from '../../ui/ActionRow';
import { BottomInset } from '../../ui/BottomInset';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLUMN_WIDTH_PX } from '../../ui/theme';
import { useEnvironment } from '../shared/environment';
import { focusEditor } from '../shared/focusEditor';
import { Sheet } from '../shared/Sheet';
import { SHEET_SCROLL_PROPS } from '../shared/SheetScrollView';
import { useEditorEvents } from '../shared/useEditorEvents';
import { HeadingRow } from './HeadingRow';
import { LineNumberForm } from './LineNumberForm';

function NoHeadings(): ReactNode {
  return (
    <Card>
      <Row flexDirection="column" alignItems="flex-start" gap="xxs" paddingVertical="m">
        <Text>No headings yet</Text>
        <Text variant="caption">Lines that start with #, “Chapter” or “Part” appear here.</Text>
      </Row>
    </Card>
  );
}

export function GoToPage({ onBack }: { onBack(): void }): ReactNode {
  const environment = useEnvironment();
  const { editorBridge, navigation } = environment;
  const [headings, setHeadings] = useState<Heading[] | null>(null);

  useEditorEvents(editorBridge, (event) => {
    if (event.type === 'headings') setHeadings(event.headings);
  });
  useEffect(() => editorBridge.sendCommand({ type: 'requestHeadings' }), [editorBridge]);

  function jumpTo(command: NavigationCommand): void {
    navigation.goBack();
    editorBridge.sendCommand(command);
    focusEditor(environment);
  }

  function goToLine(lineNumber: number): void {
    jumpTo({ type: 'goToLine', lineNumber });
  }

  return (
    <Sheet title="Go to" onBack={onBack}>
      <FlatList
        {...SHEET_SCROLL_PROPS}
        contentContainerStyle={{
          width: '100%',
          maxWidth: COLUMN_WIDTH_PX,
          alignSelf: 'center',
          padding: 16,
          paddingTop: 4,
        }}
        data={headings ?? []}
        keyExtractor={(heading) => String(heading.lineNumber)}
        windowSize={7}
        renderItem={({ item, index }) => (
          <HeadingRow
            heading={item}
            isFirst={index === 0}
            isLast={item === headings?.at(-1)}
            onPress={() => goToLine(item.lineNumber)}
          />
        )}
        ListHeaderComponent={
          <Column gap="l">
            <Card>
              <ActionRow label="Start" icon={ArrowUpToLine} hasChevron={false} onPress={() => goToLine(1)} />
              <ActionRow
                label="End"
                icon={ArrowDownToLine}
                hasChevron={false}
                onPress={() => jumpTo({ type: 'goToEnd' })}
              />
              <LineNumberForm onSubmit={goToLine} />
            </Card>
            <Text role="heading" variant="captionStrong" paddingHorizontal="xxs" paddingBottom="xs">
              Headings
            </Text>
          </Column>
        }
        ListEmptyComponent={headings ? <NoHeadings /> : <LoadingIndicator label="Looking for headings…" />}
        ListFooterComponent={BottomInset}
      />
    </Sheet>
  );
}
