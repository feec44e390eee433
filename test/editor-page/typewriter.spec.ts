import { DEFAULT_CONFIGURATION } from './configuration';
import type { EditorPage } from './EditorPage';
import { expect, test } from './fixtures';
import {
  expectCaretTop,
  findTextCenter,
  getScrollTop,
  GUIDE_TOP_PX,
  LINE_HEIGHT_PX,
  scrollManually,
  waitForPageTimers,
} from './layout';
import { getLineOffset, NUMBERED_LINES, SENTENCE } from './sampleTexts';

const LONGER_THAN_DOUBLE_TAP_MS = 400;

function loadAtLine100(editor: EditorPage, scrollWindowLines = 0) {
  return editor.loadDocument(NUMBERED_LINES, {
    cursorOffset: getLineOffset(100),
    configuration: { typewriter: { guidePositionPct: 50, scrollWindowLines } },
  });
}

async function getMarker(editor: EditorPage) {
  return (await editor.getLastEvent('guideMarker'))?.marker;
}

/** Returns the distinct scroll offsets of the frames that follow a move to the next paragraph. */
function recordScrollOffsets(editor: EditorPage) {
  return editor.driver.evaluate(async () => {
    const { pageDocument, pageWindow } = window.host;
    const scroller = pageDocument.querySelector('.cm-scroller') as Element;
    // Frames are numbered instead of timed, so that a slow machine sees the same animation.
    const requestFrame = pageWindow.requestAnimationFrame.bind(pageWindow);
    let frameIndex = 0;
    pageWindow.requestAnimationFrame = (callback) => requestFrame(() => callback(frameIndex * 16));
    const scrollOffsets = new Set([scroller.scrollTop]);
    window.host.sendCommand({ type: 'goToLine', lineNumber: 110 });
    for (; frameIndex < 20; frameIndex++) {
      await new Promise(requestFrame);
      scrollOffsets.add(scroller.scrollTop);
    }
    return [...scrollOffsets];
  });
}

test.describe('the caret line rests on the guide', () => {
  test('in an empty document', async ({ editor }) => {
    await editor.loadDocument('');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('on the first line', async ({ editor, driver }) => {
    await loadAtLine100(editor);

    await driver.pressKey('Control+Home');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('on the last line', async ({ editor, driver }) => {
    await loadAtLine100(editor);

    await driver.pressKey('Control+End');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('while typing wraps a paragraph', async ({ editor, driver }) => {
    await editor.loadDocument('');

    await driver.typeText(SENTENCE.repeat(2));

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  for (const [fontSizePx, lineHeight] of [
    [8, 1],
    [32, 2],
  ] as const) {
    test(`at ${fontSizePx} pt`, async ({ editor, driver }) => {
      await editor.loadDocument(NUMBERED_LINES, { configuration: { fontSizePx, lineHeight } });

      await driver.typeText('a\nb\nc');

      await expectCaretTop(editor, GUIDE_TOP_PX);
    });
  }

  test('at a guide position of 30 %', async ({ editor }) => {
    await loadAtLine100(editor);

    await editor.configure({ typewriter: { guidePositionPct: 30, scrollWindowLines: 5 } });

    await expectCaretTop(editor, 253);
  });

  test('when the keyboard appears', async ({ editor }) => {
    await loadAtLine100(editor, 5);

    await editor.resize({ height: 400 });

    await expectCaretTop(editor, 200);
  });

  test('when the keyboard slides in over a tapped line', async ({ editor, driver }) => {
    await loadAtLine100(editor);
    await driver.click(await findTextCenter(editor, 'Line 110'));

    for (const height of [700, 600, 500, 400]) await editor.resize({ height });

    await expectCaretTop(editor, 200);
  });

  test('after a rotation', async ({ editor }) => {
    await editor.loadDocument(SENTENCE.repeat(100), { cursorOffset: 3005 });

    await editor.resize({ width: 844, height: 390 });
    await editor.configure({ textWidthPx: 718 });

    await expectCaretTop(editor, 195);
  });

  test('above a sheet', async ({ editor }) => {
    await loadAtLine100(editor);

    await editor.configure({ insets: { ...DEFAULT_CONFIGURATION.insets, sheetPx: 444 } });

    await expectCaretTop(editor, 200);
  });

  test('after a click', async ({ editor, driver }) => {
    await loadAtLine100(editor);

    await driver.click(await findTextCenter(editor, 'Line 105'));

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('after a jump while the editor has no focus', async ({ editor }) => {
    await editor.loadDocument(NUMBERED_LINES, { isFocused: false });

    await editor.sendCommand({ type: 'goToLine', lineNumber: 200 });
    await editor.waitUntilStable();

    expect((await findTextCenter(editor, 'Line 200')).y).toBeCloseTo(GUIDE_TOP_PX + LINE_HEIGHT_PX / 2, -0.5);
  });
});

test.describe('the scroll window', () => {
  test('lets the caret move inside it without scrolling', async ({ editor, driver }) => {
    await loadAtLine100(editor, 2);

    await driver.pressKey('ArrowDown');
    await driver.pressKey('ArrowDown');

    await expectCaretTop(editor, GUIDE_TOP_PX + 2 * LINE_HEIGHT_PX);
  });

  test('recenters when the caret leaves it', async ({ editor, driver }) => {
    await loadAtLine100(editor, 2);

    for (let lineCount = 0; lineCount < 3; lineCount++) await driver.pressKey('ArrowDown');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('does not apply to a jump', async ({ editor }) => {
    await loadAtLine100(editor, 5);

    await editor.sendCommand({ type: 'goToLine', lineNumber: 101 });

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });

  test('does not apply after a manual scroll', async ({ editor, driver }) => {
    await loadAtLine100(editor, 5);
    await scrollManually(editor, 2 * LINE_HEIGHT_PX);

    await driver.typeText('a');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });
});

test('keeps the scroll offset while the caret stays on one line', async ({ editor, driver }) => {
  await editor.loadDocument('');
  const initialScrollTop = await getScrollTop(editor);

  await driver.typeText('Tide 潮');

  expect(await getScrollTop(editor)).toBe(initialScrollTop);
});

test('keeps the caret on the upper line at a soft wrap after End', async ({ editor, driver }) => {
  await editor.loadDocument(SENTENCE);
  const initialScrollTop = await getScrollTop(editor);

  await driver.pressKey('End');

  expect(await getScrollTop(editor)).toBe(initialScrollTop);
});

test('eases out over several frames', async ({ editor }) => {
  await loadAtLine100(editor);

  const offsets = await recordScrollOffsets(editor);

  const steps = offsets.slice(1).map((offset, index) => offset - Number(offsets[index]));
  expect(steps.length).toBeGreaterThan(5);
  expect(steps).toEqual(steps.toSorted((first, second) => second - first));
});

test('jumps in one frame with Reduce Motion', async ({ editor }) => {
  await loadAtLine100(editor);
  await editor.configure({ isMotionReduced: true });

  expect(await recordScrollOffsets(editor)).toHaveLength(2);
});

test('selects a word on a double click and does not scroll', async ({ editor, driver }) => {
  await loadAtLine100(editor);
  const initialScrollTop = await getScrollTop(editor);

  await driver.doubleClick(await findTextCenter(editor, '105'));
  await waitForPageTimers(editor, LONGER_THAN_DOUBLE_TAP_MS);

  expect(await editor.getSelectedText()).toBe('105');
  expect(await getScrollTop(editor)).toBe(initialScrollTop);
});

test('does not scroll for a dragged selection', async ({ editor, driver }) => {
  await loadAtLine100(editor);
  const initialScrollTop = await getScrollTop(editor);

  await driver.moveMouse(await findTextCenter(editor, 'Line 103'));
  await driver.pressMouseButton();
  await driver.moveMouse(await findTextCenter(editor, 'Line 107'));
  await driver.releaseMouseButton();
  await waitForPageTimers(editor, LONGER_THAN_DOUBLE_TAP_MS);

  expect(await editor.getSelectedText()).toContain('Line 105');
  expect(await getScrollTop(editor)).toBe(initialScrollTop);
});

test.describe('the marker', () => {
  test("lies under the guide's line", async ({ editor }) => {
    await loadAtLine100(editor);

    expect(await getMarker(editor)).toEqual({ offsetPx: GUIDE_TOP_PX + LINE_HEIGHT_PX, isVisible: true });
  });

  test('is hidden by a manual scroll', async ({ editor }) => {
    await loadAtLine100(editor);

    await scrollManually(editor, 100);

    expect(await getMarker(editor)).toMatchObject({ isVisible: false });
  });

  test('returns with the next edit', async ({ editor, driver }) => {
    await loadAtLine100(editor);
    await scrollManually(editor, 100);

    await driver.typeText('a');

    await expect.poll(() => getMarker(editor)).toMatchObject({ isVisible: true });
  });

  test('stays visible while typing scrolls the page', async ({ editor, driver }) => {
    await loadAtLine100(editor);
    await editor.clearEvents();

    await driver.typeText('a\nb\n\nc');
    await editor.waitUntilStable();

    expect(await editor.getEvents('guideMarker')).toEqual([]);
  });

  test('is hidden when typewriter mode is off', async ({ editor }) => {
    await loadAtLine100(editor);

    await editor.configure({ typewriter: null });

    await expect.poll(() => getMarker(editor)).toMatchObject({ isVisible: false });
  });
});
