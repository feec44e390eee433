import { expect, test } from '../preview/fixtures';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d]);

async function failSave(app, files) {
  await app.openText('');
  files.access.setFault('write', { code: 'diskFull' });
  await app.typeText('mine');
  await app.getButton('Retry').waitFor();
  files.access.setFault('write', null);
}

async function causeConflict(app, files) {
  await app.openText('');
  files.writeFile('draft.txt', 'theirs');
  await app.page.keyboard.insertText('mine');
  await app.getButton('Keep mine').waitFor();
}

test('text typed just before the app is killed is recovered', async ({ app, files }) => {
  await app.openText('');
  files.access.setFault('write', { code: 'offline' });
  await app.typeText('never saved');
  // One edit can be in flight at a crash. Waiting for the journal makes the expected text exact.
  await expect
    .poll(() => app.executeSql('SELECT last_sequence_number AS editCount FROM journals'))
    .toEqual([{ editCount: 11 }]);

  await app.killAndRelaunch();
  files.access.setFault('write', null);
  await expect(app.getText('Unsaved writing was recovered')).toBeVisible();
  await app.pressButton('Open');

  await files.expectText('draft.txt', 'never saved');
});

test('Retry saves after a full drive', async ({ app, files }) => {
  await failSave(app, files);

  await app.pressButton('Retry');

  await files.expectText('draft.txt', 'mine');
  await expect(app.page.getByRole('alert')).toBeHidden();
});

test('Save As continues in the new file after a save error', async ({ app, files }) => {
  await failSave(app, files);

  await app.pressButton('Save As…');
  await app.nameFile('copy.txt');

  await files.expectText('copy.txt', 'mine');
  await expect(app.page.getByRole('heading', { name: 'copy.txt' })).toBeAttached();
});

test('Locate saves the unsaved text to a file that was moved while open', async ({ app, files }) => {
  await app.openText('text');
  files.deleteFile('draft.txt');
  files.writeFile('moved.txt', 'text');
  await app.page.keyboard.insertText('more ');

  await app.pressButton('Locate…');
  await app.pickFile('moved.txt');

  await files.expectText('moved.txt', 'more text');
});

test('Keep mine replaces the other app’s text', async ({ app, files }) => {
  await causeConflict(app, files);

  await app.pressButton('Keep mine');

  await files.expectText('draft.txt', 'mine');
});

test('Load theirs shows the other app’s text', async ({ app, files }) => {
  await causeConflict(app, files);

  await app.pressButton('Load theirs');

  await expect(app.editorText).toHaveText('theirs');
});

test('Save mine as a copy keeps both texts', async ({ app, files }) => {
  await causeConflict(app, files);

  await app.pressButton('Save mine as a copy…');
  await app.nameFile('copy.txt');

  await files.expectText('copy.txt', 'mine');
  expect(files.readText('draft.txt')).toBe('theirs');
});

test('a clean document reloads on return to the foreground', async ({ app, files }) => {
  await app.openText('before');
  await app.setAppState('background');
  files.writeFile('draft.txt', 'after');

  await app.setAppState('active');

  await expect(app.editorText).toHaveText('after');
});

for (const [encoding, bytes] of Object.entries({
  'Windows-1252': Buffer.from('Crème brûlée', 'latin1'),
  'UTF-16 with a BOM': Buffer.from('\uFEFFtext', 'utf16le'),
  'UTF-16 without a BOM': Buffer.from('text', 'utf16le'),
  PNG: PNG_SIGNATURE,
})) {
  test(`a ${encoding} file opens read-only and keeps its bytes`, async ({ app, files }) => {
    files.writeFile('legacy.txt', bytes);
    await app.openFile('legacy.txt');
    await expect(app.getText('This file isn’t UTF-8 plain text')).toBeVisible();

    await app.editorText.click();
    await app.pressKeys('x', 'Control+s');
    await app.pressButton('Back');
    await app.getButton(/^legacy/).waitFor();

    expect(files.readBytes('legacy.txt')).toEqual(bytes);
  });
}

test('a 200 MB file is refused', async ({ app, files }) => {
  files.createLargeFile('huge.txt', 200_000_000);

  await app.openFile('huge.txt');

  await expect(app.getText('This file is too large.')).toBeVisible();
});
