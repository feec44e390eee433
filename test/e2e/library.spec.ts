import { expect, test } from '../preview/fixtures';
import { createNumberedLines, expectLineTop } from '../preview/measureEditor';

test('check 1: a fresh install shows the empty state and both buttons, and asks for no sign-in', async ({
  app,
}) => {
  await expect(app.getText('No recent documents.')).toBeVisible();
  await expect(app.getText('Create or open a plain text file.')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveText(['', 'New document', 'Open…']);
});

test('check 2: text typed into a new document reaches its file', async ({ app, files }) => {
  await app.pressButton('New document');
  await app.nameFile('notes.txt');
  await app.waitForEditor();

  await app.typeText('hello');

  await files.expectText('notes.txt', 'hello');
});

test('check 12: a deleted recent is reported and can be removed', async ({ app, files }) => {
  await app.openText('text');
  await app.pressButton('Back');
  files.deleteFile('draft.txt');

  await app.openRecent('draft.txt');

  await expect(app.getText('This file was moved or deleted.')).toBeVisible();
  await app.pressButton('Remove from recents');
  await expect(app.getText('No recent documents.')).toBeVisible();
});

test('a dialog takes the focus', async ({ app }) => {
  await app.openText('text');
  await app.pressButton('Back');

  await app.getButton(/^draft/).click({ delay: 1500 });

  await expect(app.page.getByRole('alertdialog').getByRole('heading')).toBeFocused();
});

test('Locate opens the file that replaces a missing recent', async ({ app, files }) => {
  await app.openText('text');
  await app.pressButton('Back');
  files.deleteFile('draft.txt');
  files.writeFile('moved.txt', 'moved text');
  await app.openRecent('draft.txt');

  await app.pressButton('Locate…');
  await app.pickFile('moved.txt');

  await expect(app.editorText).toHaveText('moved text');
});

test('a recent shows its name, location and age after a restart', async ({ app }) => {
  await app.openText('text');
  await app.pressButton('Back');
  await app.getButton(/^draft/).waitFor();

  await app.launchApp();

  await expect(app.getButton(/^draft\.txt Novel .+ ago$/)).toBeVisible();
});

test('a recent reopens at its caret', async ({ app }) => {
  await app.openText(createNumberedLines(300));
  await app.pressKeys('Control+End');
  // The page reports its position shortly after the caret stops, and each save stores it.
  await expect(async () => {
    await app.pressKeys('Control+s');
    expect(await app.executeSql('SELECT 1 FROM recents WHERE cursor_offset > 0')).toHaveLength(1);
  }).toPass();
  await app.pressTopBarButton('Back');

  await app.openRecent('draft.txt');

  await expectLineTop(app, 'Line 300', 422);
});

test('swiping removes a recent and leaves its file', async ({ app, files }) => {
  await app.openText('text');
  await app.pressButton('Back');

  await app.swipeRecent('draft.txt');
  await app.pressButton('Remove from recents');

  await expect(app.getText('No recent documents.')).toBeVisible();
  expect(files.readText('draft.txt')).toBe('text');
});

test('"Open with" saves the open document and shows the other', async ({ app, files }) => {
  files.writeFile('other.txt', 'other text');
  await app.openText('');
  await app.typeText('first');

  await app.openFromFileManager('other.txt');

  await expect(app.editorText).toHaveText('other text');
  await files.expectText('draft.txt', 'first');
});

test('About states that there is no account, analytics or network access', async ({ app }) => {
  await app.pressButton('Menu');
  await app.page.getByRole('menuitem', { name: 'About and privacy' }).click();

  await expect(app.getText(/^No (account|analytics|network access)$/)).toHaveCount(3);
});
