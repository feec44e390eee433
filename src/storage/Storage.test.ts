import { openMemoryDatabase } from '../../test/fakes/openMemoryDatabase';
import { openStorage } from './Storage';

const REFERENCE = { documentKey: 'key', bookmark: 'bookmark', displayName: 'a.txt', locationLabel: 'Drive' };

async function openStorageFixture() {
  const database = await openMemoryDatabase();
  return { database, storage: await openStorage(async () => database) };
}

describe('settings', () => {
  test('are undefined in a new database', async () => {
    const { storage } = await openStorageFixture();

    expect(await storage.settings.read()).toBeUndefined();
  });

  test('survive a relaunch', async () => {
    const { database, storage } = await openStorageFixture();
    await storage.settings.write({ theme: 'paper' });
    await storage.settings.write({ theme: 'night' });

    const relaunched = await openStorage(async () => database);

    expect(await relaunched.settings.read()).toEqual({ theme: 'night' });
  });

  test('are undefined if their JSON is damaged', async () => {
    const { database, storage } = await openStorageFixture();
    await database.execute("INSERT INTO settings VALUES (1, '{', '')");

    expect(await storage.settings.read()).toBeUndefined();
  });
});

describe('recents', () => {
  test('leave out an invalid row', async () => {
    const { database, storage } = await openStorageFixture();
    await storage.recents.addRecent(REFERENCE);
    await storage.recents.addRecent({ ...REFERENCE, documentKey: 'damaged' });
    await database.execute("UPDATE recents SET last_opened_at = 'today' WHERE document_key = 'damaged'");

    expect(await storage.recents.listRecents()).toMatchObject([{ reference: REFERENCE }]);
  });

  test('replace an invalid offset with 0', async () => {
    const { storage } = await openStorageFixture();
    await storage.recents.addRecent(REFERENCE);
    await storage.recents.writePosition('key', { cursorOffset: -1, scrollOffset: 4 });

    expect(await storage.recents.listRecents()).toMatchObject([
      { position: { cursorOffset: 0, scrollOffset: 4 } },
    ]);
  });
});

describe('the status', () => {
  test('is open if the database cannot be opened', async () => {
    const storage = await openStorage(() => Promise.reject(new Error('file is not a database')));

    expect(storage.statusStore.getState()).toEqual({ failure: 'open' });
  });

  test('is write until the repository that failed writes again', async () => {
    const { database, storage } = await openStorageFixture();
    await database.execute('PRAGMA query_only = ON');
    await storage.settings.write({});
    await database.execute('PRAGMA query_only = OFF');

    await storage.recents.addRecent(REFERENCE);
    expect(storage.statusStore.getState()).toEqual({ failure: 'write' });
    await storage.settings.write({});

    expect(storage.statusStore.getState()).toEqual({ failure: null });
  });
});

test('the database of a newer app version is reported and left unchanged', async () => {
  const { database, storage } = await openStorageFixture();
  await storage.settings.write({ theme: 'night' });
  await database.execute('PRAGMA user_version = 999');

  const olderStorage = await openStorage(async () => database);
  await olderStorage.settings.write({ theme: 'paper' });

  expect(olderStorage.statusStore.getState()).toEqual({ failure: 'open' });
  expect(await storage.settings.read()).toEqual({ theme: 'night' });
});
