import type { ChromiumDriver } from '../browser/ChromiumDriver';
import type { EditorPage } from './EditorPage';
import { expect, test } from './fixtures';
import { expectCaretTop, getCaretTopPx, GUIDE_TOP_PX, LINE_HEIGHT_PX } from './layout';
import { getLineOffset, NUMBERED_LINES } from './sampleTexts';

const POINT = { x: 200, y: 300 };

/** Starts a recentering over ten lines, and stops the page's frame clock until action has finished. */
async function runDuringRecentering(editor: EditorPage, action: () => Promise<unknown>) {
  await editor.loadDocument(NUMBERED_LINES, { cursorOffset: getLineOffset(100) });
  await editor.driver.evaluate(() => {
    const { pageWindow } = window.host;
    const requestFrame = pageWindow.requestAnimationFrame.bind(pageWindow);
    pageWindow.requestAnimationFrame = (callback) =>
      requestFrame((timeMs) => callback(document.body.dataset.isClockRunning ? timeMs + 1000 : 0));
  });
  await editor.sendCommand({ type: 'goToLine', lineNumber: 110 });
  await editor.waitUntilStable();

  await action();
  await editor.waitUntilStable();

  await editor.driver.evaluate(() => void (document.body.dataset.isClockRunning = 'true'));
  await editor.waitUntilStable();
}

test('a recentering finishes if no input arrives', async ({ editor }) => {
  await runDuringRecentering(editor, async () => {});

  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('the wheel cancels a recentering', async ({ editor, driver }) => {
  await runDuringRecentering(editor, () => driver.scrollWheel(POINT, -LINE_HEIGHT_PX));

  expect(await getCaretTopPx(editor)).toBeGreaterThan(GUIDE_TOP_PX + 5 * LINE_HEIGHT_PX);
});

test('a touch cancels a recentering', async ({ editor, driver, engineName }) => {
  test.skip(engineName !== 'chromium', 'WebKitGTK cannot automate touches.');
  const { devTools } = driver as ChromiumDriver;

  await runDuringRecentering(editor, async () => {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [POINT] });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  });

  expect(await getCaretTopPx(editor)).toBeGreaterThan(GUIDE_TOP_PX + 5 * LINE_HEIGHT_PX);
});
