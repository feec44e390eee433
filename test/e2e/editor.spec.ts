import { expect, test } from '../preview/fixtures';
import { createNumberedLines } from '../preview/measureEditor';

test('check 11: opening, editing and saving request nothing but the file stand-in', async ({
  app,
  files,
  context,
}) => {
  await app.getButton('Open…').waitFor();
  const blockedUrls = [];
  // The endpoint stands in for the native module, and the fonts for those in the app's bundle.
  await context.route(
    (url) => !url.href.startsWith(`${app.url}documents/`) && !url.href.startsWith(`${app.url}assets/`),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );

  await app.openText('');
  await app.typeText('offline');

  await files.expectText('draft.txt', 'offline');
  expect(blockedUrls).toEqual([]);
});

test('the editor page makes no request, also for markup and addresses in the text', async ({
  app,
  files,
  page,
}) => {
  const pageRequestUrls = [];
  page.on('request', (request) => {
    const isFromEditorPage = request.frame() !== page.mainFrame();
    if (isFromEditorPage && !request.url().startsWith('data:')) pageRequestUrls.push(request.url());
  });
  const text = `<img src="${app.url}image.png"> ${app.url}`;

  await app.openText(text);
  await app.typeText('x');
  await files.expectText('draft.txt', `x${text}`);

  expect(pageRequestUrls).toEqual([]);
});

test('code-like text stays text in the document and in its file name', async ({ app, files }) => {
  const fileName = "<script>${x} \\ \u2028 '); DROP TABLE recents;--.txt";
  const text = "</script> ${x} \\n \u2028 '); DROP TABLE journals;--";
  files.writeFile(fileName, text);
  await app.openFromFileManager(fileName);
  await app.waitForEditor();

  await app.page.keyboard.insertText(text);

  await files.expectText(fileName, text + text);
  await app.pressTopBarButton('Back');
  expect(await app.page.getByRole('button', { name: 'DROP TABLE' }).textContent()).toContain(fileName);
});

test('one typed character adds one byte to a file with a BOM and mixed line endings', async ({
  app,
  files,
}) => {
  await app.openText('\uFEFFone\r\ntwo\nthree\r');

  await app.pressKeys('ArrowDown', 'x');

  await files.expectText('draft.txt', '\uFEFFone\r\nxtwo\nthree\r');
});

test('an IME composition survives an autosave', async ({ app, files, page }) => {
  await app.openText('');
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.imeSetComposition', { text: 'に', selectionStart: 1, selectionEnd: 1 });
  await files.expectText('draft.txt', 'に');
  await devTools.send('Input.insertText', { text: '日本' });

  await files.expectText('draft.txt', '日本');
});

test('a restarted editor page shows the unsaved text and takes more', async ({ app, files }) => {
  await app.openText('');
  files.access.setFault('write', { code: 'offline' });
  await app.typeText('before');
  await app.getButton('Retry').waitFor();

  await app.editorText.evaluate(() => {
    document.querySelector('.cm-editor').remove();
    location.reload();
  });
  await expect(app.editorText).toHaveText('before');
  files.access.setFault('write', null);
  await app.editorText.press('End');
  await app.typeText(' after');

  await files.expectText('draft.txt', 'before after');
});

test('typing hides the top bar and a tap shows it', async ({ app }) => {
  await app.openText(createNumberedLines(3));

  await app.typeText('x');
  await expect(app.getButton('Appearance')).toBeHidden();

  await app.editorText.getByText('Line 2').click();
  await expect(app.getButton('Appearance')).toBeVisible();
});

test('Back closes an open sheet before it leaves the Editor', async ({ app }) => {
  await app.openText('text');
  await app.pressButton('Appearance');

  // The preview hides every screen but the top one from the accessibility tree.
  await app.page.getByLabel('Back').click();

  await expect(app.getButton('Done')).toBeHidden();
  await expect(app.getButton('Appearance')).toBeVisible();
});
