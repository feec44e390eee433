import type { TextParts } from './EditorPage';
import { expect, test } from './fixtures';
import { expectCaretTop, GUIDE_TOP_PX } from './layout';
import { PROSE_OF_20_MB, SENTENCE } from './sampleTexts';

const TWO_MILLION_LINES: TextParts = [{ text: 'a line\n', repeatCount: 2_000_000 }];

function createLongLine(megabyteCount: number): TextParts {
  return [{ text: SENTENCE, repeatCount: Math.floor((megabyteCount * 1024 * 1024) / SENTENCE.length) }];
}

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

  await driver.evaluate(async (configuration) => {
    for (let fontSizePx = 8; fontSizePx <= 32; fontSizePx++) {
      window.host.sendCommand({ type: 'configure', configuration: { ...configuration, fontSizePx } });
      await new Promise(requestAnimationFrame);
    }
  }, editor.configuration);

  await expectCaretTop(editor, GUIDE_TOP_PX);
  expect(await editor.getLastEvent('guideMarker')).toMatchObject({ marker: { isVisible: true } });
});

for (const megabyteCount of [1, 5, 19]) {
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
