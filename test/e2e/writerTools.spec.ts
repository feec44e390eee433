import { expect, test } from '../preview/fixtures';
import { createNumberedLines, expectLineTop } from '../preview/measureEditor';

async function openWithKeyboard(app, text: string, fileName?: string) {
  await app.openText(text, fileName);
  await app.setKeyboardHeight(300);
}

async function openDocumentSheetPage(app, buttonName: string) {
  await app.pressTopBarButton('Document');
  await app.pressButton(buttonName);
}

test('text replaced by Select All and one key is restored byte for byte after a restart', async ({
  app,
  files,
}) => {
  const originalText = '\uFEFFA first draft.\r\nWith mixed\nline endings. \r\n';
  await app.openText(originalText);
  await app.pressKeys('Control+a', 'x');
  await files.expectText('draft.txt', '\uFEFFx');
  await app.killAndRelaunch();
  await app.openRecent('draft.txt');
  await app.waitForEditor();

  await openDocumentSheetPage(app, 'Version history');
  await app.pressButton(/When opened/);
  await expect(app.page.locator('iframe').last().contentFrame().getByText('A first draft.')).toBeVisible();
  await app.pressButton('Restore this version');

  await files.expectText('draft.txt', originalText);
});

test('deleting the only version leaves the empty state', async ({ app, files }) => {
  await app.openText('A first draft.');
  await app.typeText('x');
  await files.expectText('draft.txt', 'xA first draft.');
  await openDocumentSheetPage(app, 'Version history');
  await app.pressButton(/When opened/);

  await app.pressButton('Delete this version');
  await app.pressButton('Delete version');

  await expect(app.getText('No versions yet')).toBeVisible();
});

test('the keyboard bar moves the caret and leaves the focus in the page', async ({ app, files }) => {
  await openWithKeyboard(app, 'ac');

  await app.pressButton('Move caret right');
  await app.typeText('b');

  await files.expectText('draft.txt', 'abc');
});

test('the keyboard bar undoes an edit', async ({ app }) => {
  await openWithKeyboard(app, 'text');
  await app.typeText('x');

  await app.pressButton('Undo');

  await expect(app.editorText).toHaveText('text');
});

test('Hide keyboard removes the keyboard and its bar', async ({ app }) => {
  await openWithKeyboard(app, 'text');

  await app.pressButton('Hide keyboard');

  await expect(app.page.getByRole('toolbar', { name: 'Editing' })).toBeHidden();
});

test('the word count follows typing', async ({ app }) => {
  await openWithKeyboard(app, 'three');

  await app.typeText('one two ');

  await expect(app.getText('3 words')).toBeVisible();
});

for (const [fileName, expectedAutocorrect] of [
  ['config.yaml', 'off'],
  ['notes.txt', 'on'],
]) {
  test(`${fileName} has autocorrect ${expectedAutocorrect}`, async ({ app }) => {
    await app.openText('', fileName);

    await expect(app.editorText).toHaveAttribute('autocorrect', expectedAutocorrect);
  });
}

test('Code mode keeps the indentation and straight quotes', async ({ app, files }) => {
  await app.openText('server:\n  port: 1', 'config.yaml');

  await app.pressKeys('Control+End', 'Enter');
  await app.typeText('host: "a"');

  await files.expectText('config.yaml', 'server:\n  port: 1\n  host: "a"');
});

test('the chosen mode stays with its file', async ({ app }) => {
  await app.openText('text');
  await app.pressButton('Document');
  await app.chooseOption('Code');
  await app.pressButton('Done');

  await app.pressTopBarButton('Back');
  await app.openRecent('draft.txt');

  await expect(app.editorText).toHaveCSS('font-family', /IBMPlexMono/);
});

test('Go to brings a heading to the guide', async ({ app }) => {
  await app.openText(`${createNumberedLines(200)}\n\n# The end\n\n${createNumberedLines(50)}`);
  await openDocumentSheetPage(app, 'Go to…');

  await app.pressButton(/^The end/);

  await expectLineTop(app, '# The end', 422);
});

test('Go to brings a line number to the guide', async ({ app }) => {
  await app.openText(createNumberedLines(300));
  await openDocumentSheetPage(app, 'Go to…');

  await app.page.getByLabel('Line number').fill('150');
  await app.pressButton('Go to line');

  await expectLineTop(app, 'Line 150', 422);
});

test('Go to renders only a part of 5,000 headings', async ({ app }) => {
  await app.openText(createNumberedLines(5000).replaceAll('Line', '# Heading'));

  await openDocumentSheetPage(app, 'Go to…');

  await expect(app.getButton('Heading 1, line 1')).toBeVisible();
  expect(await app.getButton(/^Heading/).count()).toBeLessThan(200);
});
