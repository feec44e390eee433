import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { BottomInset } from '../../ui/BottomInset';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { useEnvironment } from '../shared/environment';
import { openNewDocument, openPickedDocument } from '../shared/openingActions';

export function LibraryActions(): ReactNode {
  const environment = useEnvironment();
  return (
    <>
      <Column flexDirection="row" flexWrap="wrap" gap="s" paddingHorizontal="l" paddingVertical="s">
        <Button
          label="New document"
          variant="primary"
          icon={Plus}
          style={{ flexGrow: 4, flexShrink: 1 }}
          onPress={() => openNewDocument(environment)}
        />
        <Button
          label="Open…"
          icon={FolderOpen}
          style={{ flexGrow: 1 }}
          onPress={() => openPickedDocument(environment)}
        />
      </Column>
      <BottomInset />
    </>
  );
}
