import { expect, test } from './fixtures';

async function waitForStatistics(editor, expected) {
  await expect
    .poll(async () => (await editor.getLastEvent('statistics'))?.statistics)
    .toMatchObject(expected);
}

test('reports the statistics of a loaded document', async ({ editor }) => {
  await editor.loadDocument('Don’t stop.\r\n写作');

  await waitForStatistics(editor, {
    wordCount: 4,
    characterCount: 13,
    addedWordCount: 0,
    selectionWordCount: null,
  });
});

test('counts each emoji as one character', async ({ editor }) => {
  await editor.loadDocument('😀👩‍👩‍👧‍👦🇫🇷🇯🇵👍🏽');

  await waitForStatistics(editor, { wordCount: 0, characterCount: 5 });
});

test('counts typed words as added', async ({ editor, driver }) => {
  await editor.loadDocument('tide');

  await driver.typeText('the high ');

  await waitForStatistics(editor, { wordCount: 3, characterCount: 13, addedWordCount: 2 });
});

test('counts deleted words as negative added words', async ({ editor, driver }) => {
  await editor.loadDocument('the high tide');

  await driver.pressKey('Control+a');
  await driver.pressKey('Backspace');

  await waitForStatistics(editor, { wordCount: 0, addedWordCount: -3 });
});

test('counts an edit that precedes the first count as added', async ({ editor, driver }) => {
  await editor.configure();

  await driver.evaluate(() => {
    const position = { cursorOffset: 3, scrollOffset: 0 };
    window.host.sendCommand({
      type: 'loadDocument',
      loadId: 1,
      text: 'lowtide',
      isReadOnly: false,
      position,
    });
    window.host.sendCommand({ type: 'insertTab' });
  });

  await waitForStatistics(editor, { wordCount: 2, addedWordCount: 1 });
});

test('posts one event for a burst of edits', async ({ editor, driver }) => {
  await editor.loadDocument('');
  await editor.waitForEvent('statistics');
  await editor.clearEvents();

  await driver.evaluate(() => {
    for (let count = 0; count < 10; count++) window.host.sendCommand({ type: 'insertTab' });
  });

  await waitForStatistics(editor, { characterCount: 10 });
  expect(await editor.getEvents('statistics')).toHaveLength(1);
});

test('counts the words of the selection', async ({ editor, driver }) => {
  await editor.loadDocument('the high tide\nturns');

  await driver.pressKey('Shift+End');

  await waitForStatistics(editor, { wordCount: 4, selectionWordCount: 3 });
});

test('counts Select All in 20 MB', async ({ editor, driver }) => {
  await editor.loadDocument([{ text: `${'tide '.repeat(20)}\n`, repeatCount: 200_000 }]);

  await driver.pressKey('Control+a');

  await waitForStatistics(editor, { wordCount: 4_000_000, selectionWordCount: 4_000_000 });
});
