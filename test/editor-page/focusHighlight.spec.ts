import type { EditorPage } from './EditorPage';
import { expect, test } from './fixtures';
import { scrollManually } from './layout';

const TEXT = 'Above.\nFirst one. Second one. Third one.\nBelow.';
const ALL_TEXT = TEXT.replaceAll('\n', '');

function loadInSecondSentence(editor: EditorPage, focusHighlight: 'off' | 'sentence' | 'paragraph') {
  return editor.loadDocument(TEXT, { cursorOffset: TEXT.indexOf('cond'), configuration: { focusHighlight } });
}

/** Returns the rendered text that has the full text color. */
function getUndimmedText(editor: EditorPage) {
  return editor.driver.evaluate(() => {
    const { pageDocument } = window.host;
    const content = pageDocument.querySelector('.cm-content') as Element;
    const walker = pageDocument.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    let text = '';
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      if (getComputedStyle(parentElement as Element).color === 'rgb(47, 39, 29)') text += textContent;
    }
    return text;
  });
}

test('dims nothing when it is off', async ({ editor }) => {
  await loadInSecondSentence(editor, 'off');

  expect(await getUndimmedText(editor)).toBe(ALL_TEXT);
});

test("dims all but the caret's sentence", async ({ editor }) => {
  await loadInSecondSentence(editor, 'sentence');

  expect(await getUndimmedText(editor)).toBe('Second one. ');
});

test("dims all but the caret's paragraph", async ({ editor }) => {
  await loadInSecondSentence(editor, 'paragraph');

  expect(await getUndimmedText(editor)).toBe('First one. Second one. Third one.');
});

test('moves on to the sentence that is being typed', async ({ editor, driver }) => {
  await editor.loadDocument('', { configuration: { focusHighlight: 'sentence' } });

  await driver.typeText('One. Two');

  await expect.poll(() => getUndimmedText(editor)).toBe('Two');
});

test('pauses while text is selected', async ({ editor, driver }) => {
  await loadInSecondSentence(editor, 'sentence');

  await driver.pressKey('Shift+ArrowRight');

  await expect.poll(() => getUndimmedText(editor)).toBe(ALL_TEXT);
});

test('pauses after a manual scroll', async ({ editor }) => {
  await loadInSecondSentence(editor, 'sentence');

  await scrollManually(editor, 100);

  expect(await getUndimmedText(editor)).toBe(ALL_TEXT);
});

test('pauses while Find is open', async ({ editor }) => {
  await loadInSecondSentence(editor, 'sentence');

  await editor.sendCommand({ type: 'openFind' });

  expect(await getUndimmedText(editor)).toBe(ALL_TEXT);
});
