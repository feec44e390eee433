import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../document/DocumentSession';
import type { EditingMode } from '../../editor-protocol/configuration';
import { ActionRow } from '../../ui/ActionRow';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { type Segment, SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useEnvironment } from '../shared/environment';
import { saveDocumentAs } from '../shared/savingActions';
import { Sheet } from '../shared/Sheet';
import { SheetScrollView } from '../shared/SheetScrollView';
import { StatisticsCard } from './StatisticsCard';

const MODE_SEGMENTS: Segment<EditingMode>[] = [
  { value: 'prose', label: 'Prose' },
  { value: 'code', label: 'Code' },
];

interface OverviewPageProps {
  session: DocumentSession;
  onGoToPress(): void;
  onVersionHistoryPress(): void;
}

export function OverviewPage({ session, onGoToPress, onVersionHistoryPress }: OverviewPageProps): ReactNode {
  const { navigation } = useEnvironment();
  const state = useStore(session.store);
  if (state.phase !== 'open') return null;

  return (
    <Sheet title={state.reference.displayName}>
      <SheetScrollView>
        <StatisticsCard />
        <Card>
          <ActionRow label="Go to…" icon={List} onPress={onGoToPress} />
          <ActionRow label="Version history" icon={History} onPress={onVersionHistoryPress} />
          <ActionRow
            label="Save As…"
            icon={Copy}
            hasChevron={false}
            disabled={state.readOnlyReason === 'notUtf8'}
            onPress={() => saveDocumentAs(navigation, session)}
          />
        </Card>
        <Card>
          <Box gap="s" padding="m">
            <SegmentedControl
              label="Kind of text"
              segments={MODE_SEGMENTS}
              value={state.editingMode}
              onChange={(mode) => session.setEditingMode(mode)}
            />
            <Text variant="caption">
              Code uses a monospace typeface and turns off autocorrect and curly quotes for this file.
            </Text>
          </Box>
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
