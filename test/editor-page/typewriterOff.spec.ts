import { DEFAULT_CONFIGURATION } from './configuration';
import { expect, test } from './fixtures';
import { PAGE_SIZE } from './host';
import { expectCaretTop, getCaretTopPx, LINE_HEIGHT_PX } from './layout';
import { getLineOffset, NUMBERED_LINES } from './sampleTexts';

const { insets } = DEFAULT_CONFIGURATION;
const configuration = { typewriter: null };

test('starts the text one line below the top bar', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES, { configuration });

  await expectCaretTop(editor, insets.topOverlayPx + LINE_HEIGHT_PX);
});

test('moves the first line below a banner', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES, { configuration });

  await editor.configure({ insets: { ...insets, topOverlayPx: 120 } });

  await expectCaretTop(editor, 120 + LINE_HEIGHT_PX);
});

test('keeps one line of room above the bottom edge', async ({ editor, driver }) => {
  await editor.loadDocument(NUMBERED_LINES, { configuration });

  await driver.pressKey('Control+End');
  await driver.typeText('\na');

  await expectCaretTop(editor, PAGE_SIZE.height - insets.bottomOverlayPx - 2 * LINE_HEIGHT_PX);
});

test('keeps one line of room below the top bar', async ({ editor, driver }) => {
  await editor.loadDocument(NUMBERED_LINES, { configuration, cursorOffset: getLineOffset(100) });

  await driver.pressKey('ArrowUp');

  await expectCaretTop(editor, insets.topOverlayPx + LINE_HEIGHT_PX);
});

test('keeps the caret above the keyboard', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES, {
    configuration,
    cursorOffset: getLineOffset(20),
    scrollOffset: 0,
  });

  await editor.resize({ height: 400 });

  await expectCaretTop(editor, 400 - insets.bottomOverlayPx - 2 * LINE_HEIGHT_PX);
});

test('brings the target of a jump to the middle of the page', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES, { configuration });

  await editor.sendCommand({ type: 'goToLine', lineNumber: 200 });
  await editor.waitUntilStable();

  expect(Math.abs((await getCaretTopPx(editor)) - PAGE_SIZE.height / 2)).toBeLessThan(LINE_HEIGHT_PX);
});
