import { range } from 'es-toolkit';
import { TEXT_PART_LENGTH } from '../../src/editor-protocol/commandMessages';
import type { TextParts } from './EditorPage';
import { expect, test } from './fixtures';
import { expectCaretTop, GUIDE_TOP_PX, scrollManually } from './layout';
import { PROSE_OF_20_MB, SENTENCE } from './sampleTexts';

const TWO_MILLION_LINES: TextParts = [{ text: 'a line\n', repeatCount: 2_000_000 }];

function createLongLine(megabyteCount: number): TextParts {
  return [{ text: SENTENCE, repeatCount: Math.floor((megabyteCount * 1024 * 1024) / SENTENCE.length) }];
}

test('loads a text that arrives in parts', async ({ editor }) => {
  const text = `${SENTENCE}🌊\n`.repeat(TEXT_PART_LENGTH / 32);
  const position = { cursorOffset: 0, scrollOffset: 0 };
  await editor.configure();

  await editor.sendCommand({ type: 'loadDocument', loadId: 1, text, isReadOnly: false, position });

  expect((await editor.getText()) === text).toBe(true);
});

test('lands on the guide after a far jump in 20 MB', async ({ editor }) => {
  await editor.loadDocument(PROSE_OF_20_MB);

  await editor.sendCommand({ type: 'goToLine', lineNumber: 60_001 });

  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('lands on the guide at the end of two million lines', async ({ editor, driver }) => {
  await editor.loadDocument(TWO_MILLION_LINES, { configuration: { fontSizePx: 32, lineHeight: 2 } });

  await editor.sendCommand({ type: 'goToEnd' });
  await driver.typeText('a\nb');

  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('ends on the guide after the font size changes in every frame in 20 MB', async ({ editor, driver }) => {
  await editor.loadDocument(PROSE_OF_20_MB, { cursorOffset: 15_000_005 });

  await driver.evaluate(
    async ({ configuration, fontSizesPx }) => {
      for (const fontSizePx of fontSizesPx) {
        window.host.sendCommand({ type: 'configure', configuration: { ...configuration, fontSizePx } });
        await new Promise(requestAnimationFrame);
      }
    },
    { configuration: editor.configuration, fontSizesPx: [...range(19, 8, -1), ...range(8, 33)] },
  );

  await expectCaretTop(editor, GUIDE_TOP_PX);
  expect(await editor.getLastEvent('guideMarker')).toMatchObject({ marker: { isVisible: true } });
});

for (const { fromSizePx, toSizePx, cursorOffset } of [
  { fromSizePx: 32, toSizePx: 8, cursorOffset: 15_000_005 },
  { fromSizePx: 8, toSizePx: 32, cursorOffset: 15_000_005 },
  { fromSizePx: 19, toSizePx: 32, cursorOffset: 100_000 },
]) {
  test(`stays on the guide when the font size jumps from ${fromSizePx} to ${toSizePx} in 20 MB`, async ({
    editor,
  }) => {
    await editor.loadDocument(PROSE_OF_20_MB, { cursorOffset, configuration: { fontSizePx: fromSizePx } });

    await editor.configure({ fontSizePx: toSizePx });

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });
}

for (const megabyteCount of [0.05, 1, 5, 19]) {
  test(`keeps the caret on the guide after Return in a line of ${megabyteCount} MB`, async ({
    editor,
    driver,
  }) => {
    await editor.loadDocument(createLongLine(megabyteCount), { cursorOffset: megabyteCount * 500_000 });

    await driver.typeText('a\nb');

    await expectCaretTop(editor, GUIDE_TOP_PX);
  });
}

test('reaches the end of a line that is taller than the largest element', async ({ editor, driver }) => {
  await editor.loadDocument(createLongLine(19), { configuration: { fontSizePx: 32, lineHeight: 2 } });

  await editor.sendCommand({ type: 'goToEnd' });
  await driver.typeText('a');

  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('changes only the typed character in a long line', async ({ editor, driver }) => {
  await editor.loadDocument([{ text: 'tide ', repeatCount: 200_000 }], { cursorOffset: 500_000 });

  await driver.typeText('a');

  expect((await editor.waitForEvent('edit')).changes).toEqual([500_000, [0, 'a'], 500_000]);
});

test('shows consecutive text while a long line is scrolled by hand', async ({ editor }) => {
  const stepCount = 8;
  await editor.loadDocument(createLongLine(1), { cursorOffset: 0, scrollOffset: 500_000 });

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await scrollManually(editor, 1500);

  // 1,500 px are 50 lines of 35 to 45 characters.
  const getDistance = async () =>
    ((await editor.getLastEvent('position'))?.position.scrollOffset ?? 0) - 500_000;
  await expect.poll(getDistance).toBeGreaterThan(stepCount * 50 * 35);
  expect(await getDistance()).toBeLessThan(stepCount * 50 * 45);
});
