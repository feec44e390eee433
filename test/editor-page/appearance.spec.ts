import { range } from 'es-toolkit';
import type { EditorPage } from './EditorPage';
import { expect, test } from './fixtures';
import { LINE_HEIGHT_PX } from './layout';

const FONT_FAMILIES = [
  'AtkinsonHyperlegibleNext-Regular',
  'CourierPrime-Regular',
  'EBGaramond-Regular',
  'IBMPlexMono-Regular',
  'Inter-Regular',
  'Literata-Regular',
  'SourceSerif4-Regular',
];

function getParagraphHeightsPx(editor: EditorPage) {
  return editor.driver.evaluate(() =>
    Array.from(window.host.pageDocument.querySelectorAll('.cm-line'), (line) => line.clientHeight),
  );
}

function getBackgroundColor(editor: EditorPage) {
  return editor.driver.evaluate(() => getComputedStyle(window.host.pageDocument.body).backgroundColor);
}

test('is transparent until it is configured', async ({ editor }) => {
  const initialColor = await getBackgroundColor(editor);

  await editor.configure();

  expect([initialColor, await getBackgroundColor(editor)]).toEqual([
    'rgba(0, 0, 0, 0)',
    'rgb(247, 241, 229)',
  ]);
});

test('loads each of the seven typefaces once', async ({ editor }) => {
  for (const fontFamily of [...FONT_FAMILIES, ...FONT_FAMILIES]) await editor.configure({ fontFamily });

  const loadedFamilies = await editor.driver.evaluate(async () => {
    const faces = await Promise.all([...window.host.pageDocument.fonts].map((face) => face.load()));
    return faces.map((face) => face.family.replaceAll('"', ''));
  });

  expect(loadedFamilies.toSorted()).toEqual(FONT_FAMILIES);
});

test('labels the text for screen readers', async ({ editor }) => {
  await editor.loadDocument('text');

  expect(await editor.getElementTexts('[role=textbox][aria-label="Document text"]')).toEqual(['text']);
});

test('shows a placeholder in an empty document', async ({ editor }) => {
  await editor.loadDocument('');

  expect(await editor.getElementTexts('.cm-placeholder')).toEqual(['Start writing…']);
});

test('keeps lines in fallback fonts on the line grid', async ({ editor }) => {
  await editor.loadDocument('潮の満ち引き\n😀 tide\nمرحبا\nनमस्ते');

  expect(await getParagraphHeightsPx(editor)).toEqual(Array(4).fill(LINE_HEIGHT_PX));
});

test('does not scroll sideways for spaces at the end of a line', async ({ editor, driver }) => {
  await editor.loadDocument(`tide${' '.repeat(200)}`, { cursorOffset: 204 });

  await driver.typeText('  ');
  await editor.waitUntilStable();

  expect(
    await driver.evaluate(() => window.host.pageDocument.querySelector('.cm-scroller')?.scrollLeft),
  ).toBe(0);
});

for (const fontFamily of ['IBMPlexMono-Regular', 'CourierPrime-Regular']) {
  test(`wraps ${fontFamily} at exactly 80 columns at every size`, async ({ editor }) => {
    const columns80 = `${'fine '.repeat(15)}fifty`;
    // 80 columns, 81 columns, and twice 80 columns with the space between them at the wrap.
    const text = [columns80, `${columns80}x`, `${columns80} ${columns80}`].join('\n');
    await editor.resize({ width: 1600 });
    await editor.loadDocument(text, { configuration: { fontFamily, lineHeight: 1 } });

    for (const fontSizePx of range(8, 33)) {
      await editor.configure({ fontSizePx, textWidthPx: Math.ceil(80 * fontSizePx * 0.6) });

      const lineCounts = (await getParagraphHeightsPx(editor)).map((heightPx) => heightPx / fontSizePx);
      expect.soft(lineCounts, `${fontSizePx} pt`).toEqual([1, 2, 2]);
    }
  });
}
