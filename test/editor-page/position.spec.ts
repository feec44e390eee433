import { expect, test } from './fixtures';
import { expectCaretTop, findTextCenter, GUIDE_TOP_PX, LINE_HEIGHT_PX, scrollManually } from './layout';
import { getLineOffset, NUMBERED_LINES, SENTENCE } from './sampleTexts';

test('posts the position after the caret moves', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES);

  await editor.sendCommand({ type: 'goToLine', lineNumber: 100 });

  await expect
    .poll(() => editor.getLastEvent('position'))
    .toMatchObject({
      loadId: 1,
      position: { cursorOffset: getLineOffset(100), scrollOffset: getLineOffset(88) },
    });
});

test('clamps a line number to the document', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES);

  await editor.sendCommand({ type: 'goToLine', lineNumber: 999 });

  expect((await editor.getLastEvent('status'))?.status.lineNumber).toBe(300);
});

test('opens with a visible caret on the guide', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES, {
    cursorOffset: getLineOffset(100),
    scrollOffset: getLineOffset(90),
    configuration: { typewriter: { guidePositionPct: 50, scrollWindowLines: 5 } },
  });

  await expectCaretTop(editor, GUIDE_TOP_PX);
});

test('opens at the reading position if the caret is elsewhere', async ({ editor }) => {
  const position = { cursorOffset: 0, scrollOffset: getLineOffset(200) };

  await editor.loadDocument(NUMBERED_LINES, position);

  await expect.poll(() => editor.getLastEvent('position')).toMatchObject({ position });
});

test('keeps the reading position on a reload', async ({ editor }) => {
  await editor.loadDocument(NUMBERED_LINES);
  await scrollManually(editor, 1500);
  const initialCenter = await findTextCenter(editor, 'Line 050');

  const text = `${NUMBERED_LINES}\nmore`;
  await editor.sendCommand({
    type: 'reloadDocument',
    loadId: 2,
    text,
    isReadOnly: false,
    lastSequenceNumber: 0,
  });
  await editor.waitUntilStable();

  const center = await findTextCenter(editor, 'Line 050');
  expect(Math.abs(center.y - initialCenter.y)).toBeLessThanOrEqual(LINE_HEIGHT_PX / 2);
});

test('keeps the reading position while the font size changes', async ({ editor }) => {
  const before = `${SENTENCE.repeat(8)}\n`.repeat(50) + SENTENCE.repeat(4);
  await editor.loadDocument(`${before}Landmark ${SENTENCE.repeat(100)}`, { scrollOffset: before.length });
  const initialCenter = await findTextCenter(editor, 'Landmark');

  for (const fontSizePx of [22, 26, 32, 12, 19]) {
    await editor.configure({ fontSizePx });
    await editor.waitUntilStable();
  }

  expect(await findTextCenter(editor, 'Landmark')).toEqual(initialCenter);
});
