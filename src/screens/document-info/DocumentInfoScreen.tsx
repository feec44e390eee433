import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useEnvironment } from '../shared/environment';
import { GoToPage } from './GoToPage';
import { OverviewPage } from './OverviewPage';
import { VersionHistoryPage } from './VersionHistoryPage';

export function DocumentInfoScreen(): ReactNode {
  const session = useStore(useEnvironment().workspace.store, (state) => state.session);
  const [page, setPage] = useState<'overview' | 'goTo' | 'versionHistory'>('overview');
  if (!session) return null;

  switch (page) {
    case 'overview':
      return (
        <OverviewPage
          session={session}
          onGoToPress={() => setPage('goTo')}
          onVersionHistoryPress={() => setPage('versionHistory')}
        />
      );
    case 'goTo':
      return <GoToPage onBack={() => setPage('overview')} />;
    case 'versionHistory':
      return <VersionHistoryPage session={session} onBack={() => setPage('overview')} />;
  }
}
