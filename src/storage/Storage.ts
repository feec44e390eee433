import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../platform/Database';
import { EditingModeRepository } from './EditingModeRepository';
import { JournalRepository } from './JournalRepository';
import { migrateDatabase } from './migrations';
import { RecentRepository } from './RecentRepository';
import { SettingsRepository } from './SettingsRepository';
import { SnapshotRepository } from './SnapshotRepository';

export interface StorageStatus {
  /** open lasts until the next launch. write lasts until each repository that failed has written again. */
  failure: 'open' | 'write' | null;
}

/** The methods of every repository except settings reject if the database fails. */
export interface Storage {
  statusStore: StoreApi<StorageStatus>;
  settings: SettingsRepository;
  recents: RecentRepository;
  editingModes: EditingModeRepository;
  journals: JournalRepository;
  snapshots: SnapshotRepository;
}

function createStorage(statusStore: StoreApi<StorageStatus>, getDatabase: () => Database): Storage {
  return {
    statusStore,
    settings: new SettingsRepository(getDatabase()),
    recents: new RecentRepository(getDatabase()),
    editingModes: new EditingModeRepository(getDatabase()),
    journals: new JournalRepository(getDatabase()),
    snapshots: new SnapshotRepository(getDatabase()),
  };
}

function createUnavailableStorage(cause: unknown): Storage {
  const rejectCall = (): Promise<never> => Promise.reject(new Error('The database is not open', { cause }));
  const statusStore = createStore<StorageStatus>(() => ({ failure: 'open' }));
  return createStorage(statusStore, () => ({ execute: rejectCall, executeTransaction: rejectCall }));
}

/** Repositories write only through executeTransaction, whose outcomes determine the status. */
function createMonitoredStorage(database: Database): Storage {
  const statusStore = createStore<StorageStatus>(() => ({ failure: null }));
  const failingClients = new Set<Database>();

  return createStorage(statusStore, () => {
    const client: Database = {
      execute: (sql, parameters) => database.execute(sql, parameters),
      async executeTransaction(statements) {
        try {
          await database.executeTransaction(statements);
          failingClients.delete(client);
        } catch (error) {
          failingClients.add(client);
          throw error;
        } finally {
          const failure = failingClients.size > 0 ? 'write' : null;
          if (failure !== statusStore.getState().failure) statusStore.setState({ failure });
        }
      },
    };
    return client;
  });
}

/** Never rejects. A database that cannot be opened or migrated is left as it is, and statusStore says so. */
export async function openStorage(openDatabase: () => Promise<Database>): Promise<Storage> {
  let database: Database;
  try {
    database = await openDatabase();
    await migrateDatabase(database);
  } catch (error) {
    return createUnavailableStorage(error);
  }
  const storage = createMonitoredStorage(database);
  await Promise.allSettled([storage.journals.deleteSavedJournals(), storage.snapshots.evictSnapshots()]);
  return storage;
}
