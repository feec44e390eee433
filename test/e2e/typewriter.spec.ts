import { expect, test } from '../preview/fixtures';
import {
  createNumberedLines,
  expectLineTop,
  getLine,
  getLineTop,
  recordScrollOffsets,
} from '../preview/measureEditor';

const SCREEN_MIDDLE_PX = 844 / 2;
const LINE_HEIGHT_PX = 19 * 1.6;

async function openNumberedLines(app, settings) {
  await app.seedSettings({ typewriterOn: true, guidePositionPct: 50, ...settings });
  await app.openText(createNumberedLines(300));
  await expectLineTop(app, 'Line 1', SCREEN_MIDDLE_PX);
}

test('check 3: the first and the last line both reach the middle of the screen', async ({ app }) => {
  await openNumberedLines(app, {});

  await app.pressKeys('Control+End');

  await expectLineTop(app, 'Line 300', SCREEN_MIDDLE_PX);
});

test('check 4: a move of one line within a window of 2 does not scroll', async ({ app }) => {
  await openNumberedLines(app, { scrollWindowLines: 2 });
  const [initialOffset] = await recordScrollOffsets(app, 1);

  await app.pressKeys('ArrowDown');

  expect(new Set(await recordScrollOffsets(app, 30))).toEqual(new Set([initialOffset]));
});

test('check 4: a move of four lines beyond a window of 2 recenters', async ({ app }) => {
  await openNumberedLines(app, { scrollWindowLines: 2 });

  await getLine(app, 'Line 5').click();

  await expectLineTop(app, 'Line 5', SCREEN_MIDDLE_PX);
});

test('the guide excludes the keyboard and the keyboard bar', async ({ app }) => {
  await openNumberedLines(app, {});

  await app.setKeyboardHeight(300);

  await expectLineTop(app, 'Line 1', (844 - 300 - 44) / 2);
});

test('the marker lies under the line at the guide', async ({ app }) => {
  await openNumberedLines(app, {});

  const markerBox = await app.page.getByTestId('guide-marker').boundingBox();

  expect(markerBox.y - (await getLineTop(app, 'Line 1'))).toBeCloseTo(LINE_HEIGHT_PX, -0.5);
});

test('the caret line stays above the half-height Appearance sheet', async ({ app }) => {
  await openNumberedLines(app, {});

  await app.pressTopBarButton('Appearance');

  await expectLineTop(app, 'Line 1', (844 * 0.45) / 2);
});

test('the caret line stays at the guide when Find and the keyboard cover most of a small screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openText(createNumberedLines(300));
  await expectLineTop(app, 'Line 1', 568 / 2);

  await app.pressKeys('Control+f');
  await app.setKeyboardHeight(253);

  await expect(app.page.getByText('system keyboard')).toBeVisible();
  const findBarBox = await page.getByRole('toolbar', { name: 'Find' }).boundingBox();
  await expectLineTop(app, 'Line 1', findBarBox.y / 2);
});
