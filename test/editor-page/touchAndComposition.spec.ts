import type { BrowserDriver, Point } from '../browser/BrowserDriver';
import type { ChromiumDriver } from '../browser/ChromiumDriver';
import { expect, test } from './fixtures';
import { expectCaretTop, findTextCenter, getScrollTop, GUIDE_TOP_PX } from './layout';
import { getLineOffset, NUMBERED_LINES } from './sampleTexts';

test.skip(({ engineName }) => engineName !== 'chromium', 'WebKitGTK cannot automate touches or an IME.');

function getDevTools(driver: BrowserDriver) {
  return (driver as ChromiumDriver).devTools;
}

async function setComposition(driver: BrowserDriver, text: string) {
  const selection = { selectionStart: text.length, selectionEnd: text.length };
  await getDevTools(driver).send('Input.imeSetComposition', { text, ...selection });
}

async function sendTouch(driver: BrowserDriver, points: Point[]) {
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await getDevTools(driver).send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await getDevTools(driver).send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('keeps a composition through a recentering, with the sentence highlight on', async ({
  editor,
  driver,
}) => {
  const composedText = 'しおのみちひき。'.repeat(4);
  await editor.loadDocument('First. Second. Third.', {
    cursorOffset: 'First. '.length,
    configuration: { focusHighlight: 'sentence' },
  });
  const initialScrollTop = await getScrollTop(editor);

  await setComposition(driver, 'し');
  await setComposition(driver, composedText);
  await expect.poll(() => getScrollTop(editor)).toBeGreaterThan(initialScrollTop);
  await editor.sendCommand({ type: 'requestFullText' });
  await getDevTools(driver).send('Input.insertText', { text: '潮' });

  // If the composition had ended early, composedText would remain before the committed character.
  await expect.poll(() => editor.getText()).toBe('First. 潮Second. Third.');
});

test('recenters on a tapped line', async ({ editor, driver }) => {
  await editor.loadDocument(NUMBERED_LINES, { cursorOffset: getLineOffset(100), isFocused: false });

  await sendTouch(driver, [await findTextCenter(editor, 'Line 105')]);

  await expect.poll(() => editor.getLastEvent('status')).toMatchObject({ status: { lineNumber: 105 } });
  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('treats a swipe as a manual scroll and not as a tap', async ({ editor, driver }) => {
  await editor.loadDocument(NUMBERED_LINES, { cursorOffset: getLineOffset(100) });

  await sendTouch(
    driver,
    [600, 550, 500, 450].map((y) => ({ x: 200, y })),
  );

  await expect.poll(() => editor.getLastEvent('guideMarker')).toMatchObject({ marker: { isVisible: false } });
  expect(await editor.getEvents('tap')).toEqual([]);
});
