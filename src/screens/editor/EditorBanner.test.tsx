import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp } from '../../../test/screens/renderApp';

async function failSave(code, { isJournalWritable = true } = {}) {
  const app = await renderApp();
  await app.openFile();
  if (!isJournalWritable) await app.database.execute('PRAGMA query_only = ON');
  app.documentAccess.setFault('write', { code });
  await app.typeText('mine');
  await app.pressShortcut('save');
  return app;
}

test.each([
  ['diskFull', 'The drive is full.'],
  ['notFound', 'The file was moved or deleted.'],
  ['permissionDenied', 'The app isn’t allowed to write there.'],
  ['offline', 'The file isn’t available offline.'],
  ['tooLarge', 'The text is over the 20 MB limit.'],
])('names the cause of a %s save error', async (code, expectedCause) => {
  await failSave(code);

  expect(screen.getByText(`${expectedCause} Your writing is safe in the app.`)).toBeOnTheScreen();
});

test('announces a save error', async () => {
  await failSave('diskFull');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Couldn’t save — retry or Save As'),
  );
});

test('leaves without a question if the journal holds the unsaved text', async () => {
  await failSave('diskFull');

  await pressButton('Back');

  expect(await screen.findByText('Unsaved writing was recovered')).toBeOnTheScreen();
});

test('recovered text can be dismissed in the Library', async () => {
  await failSave('notFound');
  await pressButton('Back');

  await pressButton('Dismiss…');
  await pressButton('Dismiss');

  expect(screen.queryByText('Unsaved writing was recovered')).toBeNull();
});

test('asks before leaving if neither the file nor the journal holds the text', async () => {
  await failSave('diskFull', { isJournalWritable: false });

  await pressButton('Back');

  expect(await screen.findByText('Your latest writing isn’t saved anywhere')).toBeOnTheScreen();
});

test('"Leave without saving" returns to the Library', async () => {
  await failSave('diskFull', { isJournalWritable: false });
  await pressButton('Back');

  await pressButton('Leave without saving');

  expect(await screen.findByRole('button', { name: 'New document' })).toBeOnTheScreen();
});

test('a dismissed conflict leaves the file unchanged and a banner to choose from', async () => {
  const app = await renderApp();
  await app.openFile();
  fs.writeFileSync(app.filePath, 'theirs');
  await app.typeText('mine');
  await app.pressShortcut('save');

  await pressButton('Decide later');

  expect(screen.getByRole('button', { name: 'Choose…' })).toBeOnTheScreen();
  expect(app.readFile()).toBe('theirs');
});

test('the conflict question promises no version while the database is failing', async () => {
  const app = await renderApp({ openDatabase: () => Promise.reject(new Error('SQLITE_CANTOPEN')) });
  await app.openFile();
  fs.writeFileSync(app.filePath, 'theirs');
  await app.typeText('mine');

  await app.pressShortcut('save');

  expect(await screen.findByText(/only a copy keeps both versions/)).toBeOnTheScreen();
});

test('a file without write access offers Save As', async () => {
  const app = await renderApp();
  fs.chmodSync(app.filePath, 0o444);

  await app.pickFile();

  expect(await screen.findByText('This file is read-only')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save As…' })).toBeOnTheScreen();
});
