import { useFocusEffect } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useCallback, useState } from 'react';
import type { DocumentSession } from '../../document/DocumentSession';
import type { SnapshotSummary } from '../../storage/SnapshotRepository';
import { ActionRow } from '../../ui/ActionRow';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Section } from '../../ui/Section';
import { StatusMessage } from '../../ui/StatusMessage';
import { Text } from '../../ui/Text';
import { useEnvironment } from '../shared/environment';
import { formatDay, formatTimeOfDay } from '../shared/formatting';
import { Sheet } from '../shared/Sheet';
import { SheetScrollView } from '../shared/SheetScrollView';
import { formatSnapshotSize, SNAPSHOT_REASON_LABELS } from './snapshotLabels';

type SnapshotList = SnapshotSummary[] | 'loading' | 'failed';

function SnapshotSections({ snapshots }: { snapshots: SnapshotList }): ReactNode {
  const { navigation } = useEnvironment();

  if (snapshots === 'loading') return <LoadingIndicator label="Loading versions…" />;
  if (snapshots === 'failed') {
    return (
      <StatusMessage
        illustration={<Icon icon={CircleAlert} size={44} />}
        title="Couldn’t load the versions"
        message="The app couldn’t read its own storage. Free up some space, then restart the app."
      />
    );
  }
  if (snapshots.length === 0) {
    return (
      <StatusMessage
        illustration={<Icon icon={History} size={44} />}
        title="No versions yet"
        message="Once you start editing, the app keeps a version every 10 minutes and before each big change."
      />
    );
  }

  const snapshotsByDay = groupBy(snapshots, (snapshot) => formatDay(snapshot.createdAt));
  return (
    <>
      {Object.entries(snapshotsByDay).map(([day, daySnapshots]) => (
        <Section key={day} title={day}>
          <Card>
            {daySnapshots.map((snapshot) => (
              <ActionRow
                key={snapshot.id}
                label={formatTimeOfDay(snapshot.createdAt)}
                caption={SNAPSHOT_REASON_LABELS[snapshot.reason]}
                value={<Text variant="caption">{formatSnapshotSize(snapshot)}</Text>}
                onPress={() => navigation.navigate('VersionPreview', { snapshot })}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Text variant="caption" paddingHorizontal="xxs">
        Versions are kept on this device only.
      </Text>
    </>
  );
}

interface VersionHistoryPageProps {
  session: DocumentSession;
  onBack(): void;
}

export function VersionHistoryPage({ session, onBack }: VersionHistoryPageProps): ReactNode {
  const [snapshots, setSnapshots] = useState<SnapshotList>('loading');

  // Runs again on return from the preview, where a version may have been deleted.
  useFocusEffect(
    useCallback(() => {
      session.listSnapshots().then(setSnapshots, () => setSnapshots('failed'));
    }, [session]),
  );

  return (
    <Sheet title="Version history" onBack={onBack}>
      <SheetScrollView>
        <SnapshotSections snapshots={snapshots} />
      </SheetScrollView>
    </Sheet>
  );
}
