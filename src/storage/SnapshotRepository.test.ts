import { openMemoryDatabase } from '../../test/fakes/openMemoryDatabase';
import { migrateDatabase } from './migrations';
import { SnapshotRepository } from './SnapshotRepository';

const LIMITS = { maxAgeMs: 1000, maxCountPerDocument: 3, maxByteCountPerDocument: 10, maxTotalByteCount: 15 };

let snapshots;

beforeEach(async () => {
  const database = await openMemoryDatabase();
  await migrateDatabase(database);
  snapshots = new SnapshotRepository(database, LIMITS);
  jest.useFakeTimers();
});

async function addSnapshots(documentKey, texts, hasByteOrderMark = false) {
  for (const text of texts) {
    const storedText = { text, hasByteOrderMark, lineEnding: 'lf' };
    await snapshots.addSnapshot({ documentKey, reason: 'periodic', wordCount: 1, storedText });
  }
}

async function readTexts(documentKey) {
  const summaries = await snapshots.listSnapshots(documentKey);
  return Promise.all(summaries.map(async ({ id }) => (await snapshots.readSnapshot(documentKey, id)).text));
}

test('stores identical text once, as the newest version', async () => {
  await addSnapshots('a', ['x', 'y', 'x']);

  expect(await readTexts('a')).toEqual(['x', 'y']);
});

test('keeps texts that differ only in their byte order mark', async () => {
  await addSnapshots('a', ['x']);
  await addSnapshots('a', ['x'], true);

  expect(await snapshots.listSnapshots('a')).toMatchObject([{ byteCount: 4 }, { byteCount: 1 }]);
});

test('keeps the identical text of another document', async () => {
  await addSnapshots('a', ['x']);
  await addSnapshots('b', ['x']);

  expect(await readTexts('a')).toEqual(['x']);
});

test('evicts the oldest beyond maxCountPerDocument', async () => {
  await addSnapshots('a', ['1', '2', '3', '4']);

  expect(await readTexts('a')).toEqual(['4', '3', '2']);
});

test('evicts only from the document that exceeds maxByteCountPerDocument', async () => {
  await addSnapshots('a', ['x']);
  await addSnapshots('b', ['11111', '22222', '33333']);

  expect([await readTexts('a'), await readTexts('b')]).toEqual([['x'], ['33333', '22222']]);
});

test('evicts the oldest of all documents beyond maxTotalByteCount', async () => {
  await addSnapshots('a', ['11111', '22222']);
  await addSnapshots('b', ['33333', '44444']);

  expect(await readTexts('a')).toEqual(['22222']);
});

test('evicts a snapshot older than maxAgeMs', async () => {
  await addSnapshots('a', ['old']);
  jest.setSystemTime(Date.now() + LIMITS.maxAgeMs + 1);

  await addSnapshots('a', ['new']);

  expect(await readTexts('a')).toEqual(['new']);
});
