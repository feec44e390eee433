import { expect, test } from '../preview/fixtures';

const TEXT = 'The tide came in.\nThe tide went out.\nNo one minded the tide.';

async function findText(app, query: string) {
  await app.openText(TEXT);
  await app.pressKeys('ControlOrMeta+f');
  await expect(app.page.getByLabel('Find in document')).toBeFocused();
  await app.typeText(query);
}

async function expectCounter(app, counter: string) {
  await expect(app.page.getByRole('status')).toHaveText(counter);
}

test('check 5: Next steps through the matches of any case and wraps', async ({ app }) => {
  await findText(app, 'TIDE');
  await expectCounter(app, '1 of 3');

  for (const expectedCounter of ['2 of 3', '3 of 3', '1 of 3']) {
    await app.pressButton('Next match');
    await expectCounter(app, expectedCounter);
  }
});

test('check 6: an absent query has no matches and disables stepping', async ({ app }) => {
  await findText(app, 'zebra');

  await expectCounter(app, 'No matches');
  await expect(app.getButton('Next match')).toBeDisabled();
  await expect(app.getButton('Previous match')).toBeDisabled();
});

for (const [key, expectedCounter] of [
  ['Enter', '2 of 3'],
  ['Shift+Enter', '3 of 3'],
  ['Control+g', '2 of 3'],
  ['Control+Shift+g', '3 of 3'],
]) {
  test(`${key} in the query field steps once, to ${expectedCounter}`, async ({ app }) => {
    await findText(app, 'tide');
    await expectCounter(app, '1 of 3');

    await app.pressKeys(key);

    await expectCounter(app, expectedCounter);
  });
}

test('the Find shortcut works with nothing focused', async ({ app }) => {
  await app.openText(TEXT);
  await app.page.evaluate(() => (document.activeElement as HTMLElement).blur());

  await app.pressKeys('Control+f');

  await expect(app.page.getByLabel('Find in document')).toBeFocused();
});

test('Match case excludes other cases', async ({ app }) => {
  await findText(app, 'the');

  await app.page.getByRole('switch', { name: 'Match case' }).click();

  await expectCounter(app, '1 of 1');
});

test('a selection seeds the query', async ({ app }) => {
  await app.openText(TEXT);

  await app.pressKeys('Shift+ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowRight', 'Control+f');

  await expect(app.page.getByLabel('Find in document')).toHaveValue('The');
});

test('Escape closes Find and leaves the current match selected', async ({ app, files }) => {
  await findText(app, 'went');
  await expectCounter(app, '1 of 1');

  await app.pressKeys('Escape');
  await app.waitForEditor();
  await app.typeText('ran');

  await files.expectText('draft.txt', TEXT.replace('went', 'ran'));
});

test('Replace All changes every match and reports the count', async ({ app, files }) => {
  await findText(app, 'tide');
  await app.page.getByRole('switch', { name: 'Replace' }).click();
  await app.page.getByLabel('Replace with').fill('$&');

  await app.pressButton('Replace all');

  await expect(app.getText('Replaced 3 matches')).toBeVisible();
  await files.expectText('draft.txt', TEXT.split('tide').join('$&'));
});
