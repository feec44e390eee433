import { findText, waitForFindResult } from './findHelpers';
import { expect, test } from './fixtures';
import { PAGE_SIZE } from './host';

const TIDES = 'The tide rises.\nThe Tide falls.\nThe TIDE turns.';
const FILLER_LINE = 'The sea was calm and the sky was clear, and nothing moved on it.\n';

test.describe('counting', () => {
  test('highlights every match, and the first one as current', async ({ editor }) => {
    await editor.loadDocument(TIDES);

    expect(await findText(editor, 'TIDE')).toEqual({ matchCount: 3, currentIndex: 0, isCapped: false });

    expect(await editor.getElementTexts('.cm-match')).toEqual(['tide', 'Tide', 'TIDE']);
    expect(await editor.getElementTexts('.cm-current-match')).toEqual(['tide']);
  });

  test('Match case finds only the same case', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    expect(await findText(editor, 'Tide', true)).toMatchObject({ matchCount: 1 });
  });

  test('reports an absent word as no matches', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    expect(await findText(editor, 'zebra')).toEqual({ matchCount: 0, currentIndex: -1, isCapped: false });
  });

  test('an empty query clears the highlights', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'tide');

    expect(await findText(editor, '')).toBeNull();

    expect(await editor.getElementTexts('.cm-match')).toEqual([]);
  });

  test('answers a query whose result equals the previous one', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    const firstResult = await findText(editor, 'tid');

    expect(await findText(editor, 'tide')).toEqual(firstResult);
  });

  for (const [query, text, expected] of [
    ['apple', 'İstanbul apple', ['apple']],
    ["I'm", 'I’m here', ['I’m']],
    ['ΟΔΟΣ море', 'οδος МОРЕ', ['οδος МОРЕ']],
    ['café', 'café cafe\u0301', ['café', 'cafe\u0301']],
    ['cafe', 'café cafe\u0301 cafe', ['cafe']],
    ['a.c', 'abc a.c', ['a.c']],
    ['2', 'x² 2', ['2']],
    ['写作', '我每天早上写作两个小时。', ['写作']],
  ] as const) {
    test(`highlights exactly ${query} in ${text}`, async ({ editor }) => {
      await editor.loadDocument(text);

      await findText(editor, query);

      expect(await editor.getElementTexts('.cm-match')).toEqual(expected);
    });
  }

  test('works in a read-only document', async ({ editor }) => {
    await editor.loadDocument(TIDES, { isReadOnly: true });
    expect(await findText(editor, 'tide')).toMatchObject({ matchCount: 3 });
  });
});

test.describe('the current match', () => {
  test('starts at or after the caret', async ({ editor }) => {
    await editor.loadDocument(TIDES, { cursorOffset: TIDES.indexOf('Tide') });
    expect(await findText(editor, 'tide')).toMatchObject({ currentIndex: 1 });
  });

  test('starts at the first match when the caret is after the last', async ({ editor }) => {
    await editor.loadDocument(TIDES, { cursorOffset: TIDES.length });
    expect(await findText(editor, 'tide')).toMatchObject({ currentIndex: 0 });
  });

  for (const [direction, expectedIndexes] of [
    ['forward', [0, 1, 2, 0]],
    ['backward', [0, 2, 1, 0]],
  ] as const) {
    test(`steps ${direction} and wraps`, async ({ editor }) => {
      await editor.loadDocument(TIDES);
      await findText(editor, 'tide');

      for (let count = 0; count < 3; count++) await editor.sendCommand({ type: 'stepMatch', direction });

      const events = await editor.getEvents('findResult');
      expect(events.map(({ result }) => result.currentIndex)).toEqual(expectedIndexes);
    });
  }

  test('steps through the latest query during the delay', async ({ editor, driver }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'The');

    await driver.evaluate(() => {
      window.host.sendCommand({ type: 'setFindQuery', query: 'tide', caseSensitive: false });
      window.host.sendCommand({ type: 'stepMatch', direction: 'forward' });
    });

    expect(await editor.getElementTexts('.cm-current-match')).toEqual(['Tide']);
  });

  test('is brought to the guide line from far away', async ({ editor, driver }) => {
    await editor.loadDocument([{ text: FILLER_LINE, repeatCount: 3000 }, 'tide\n', FILLER_LINE]);
    const lineHeightPx = editor.configuration.fontSizePx * editor.configuration.lineHeight;

    await findText(editor, 'tide');
    await editor.waitUntilStable();

    const centerPx = await driver.evaluate(() => {
      const { top, bottom } = window.host.pageDocument
        .querySelector('.cm-current-match')
        .getBoundingClientRect();
      return (top + bottom) / 2;
    });
    expect(Math.abs(centerPx - lineHeightPx / 2 - PAGE_SIZE.height / 2)).toBeLessThanOrEqual(1.5);
  });
});

test.describe('opening and closing', () => {
  for (const [description, chord, expectedText] of [
    ['a selection within a line', 'Shift+End', 'The tide rises.'],
    ['no selection of several lines', 'Control+a', ''],
  ]) {
    test(`${description} seeds the query`, async ({ editor, driver }) => {
      await editor.loadDocument(TIDES);
      await driver.pressKey(chord);

      await editor.sendCommand({ type: 'openFind' });

      expect((await editor.waitForEvent('findOpened')).selectedText).toBe(expectedText);
    });
  }

  test('closing clears the highlights and leaves the current match selected', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'tide');
    await editor.sendCommand({ type: 'stepMatch', direction: 'forward' });

    await editor.sendCommand({ type: 'closeFind' });

    expect(await editor.getElementTexts('.cm-match')).toEqual([]);
    expect(await editor.getSelectedText()).toBe('Tide');
  });
});

test.describe('edits', () => {
  test('highlights follow an edit before the recount', async ({ editor, driver }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'tide');
    await driver.pressKey('Control+Home');

    // One synchronous script, so that the recount cannot run in between.
    const highlightedTexts = await driver.evaluate(() => {
      window.host.sendCommand({ type: 'insertTab' });
      return Array.from(window.host.pageDocument.querySelectorAll('.cm-match'), (match) => match.textContent);
    });

    expect(highlightedTexts).toEqual(['tide', 'Tide', 'TIDE']);
  });

  test('the recount after typing does not move the caret', async ({ editor, driver }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'tide');
    await driver.pressKey('Control+End');

    await driver.typeText(' tide');
    await waitForFindResult(editor, { matchCount: 4 });
    await driver.typeText('s');

    await expect.poll(() => editor.getText()).toBe(`${TIDES} tides`);
  });

  test('a reloaded document is counted again', async ({ editor }) => {
    await editor.loadDocument(TIDES);
    await findText(editor, 'tide');

    await editor.sendCommand({
      type: 'reloadDocument',
      loadId: 2,
      text: 'tide',
      isReadOnly: false,
      lastSequenceNumber: 0,
    });

    await waitForFindResult(editor, { matchCount: 1 });
  });
});

test.describe('large documents', () => {
  test('finds matches at the start, middle and end of 20 MB', async ({ editor }) => {
    const half = { text: FILLER_LINE, repeatCount: 160_000 };
    await editor.loadDocument(['tide', half, 'tide', half, 'tide']);

    expect(await findText(editor, 'tide')).toMatchObject({ matchCount: 3, isCapped: false });
  });

  test('caps the count in a document over 5 MB', async ({ editor }) => {
    await editor.loadDocument([{ text: FILLER_LINE, repeatCount: 100_000 }]);
    expect(await findText(editor, 'sea')).toMatchObject({ matchCount: 10_000, isCapped: true });
  });

  test('counts millions of matches in one line and decorates only the visible ones', async ({ editor }) => {
    await editor.loadDocument([{ text: 'a ', repeatCount: 2_500_000 }]);

    expect(await findText(editor, 'a')).toMatchObject({ matchCount: 2_500_000, isCapped: false });

    await editor.waitUntilStable();
    const highlightCount = (await editor.getElementTexts('.cm-match')).length;
    expect(highlightCount).toBeGreaterThan(100);
    expect(highlightCount).toBeLessThan(2000);
  });

  test('highlights the matches that scroll into view in a long paragraph', async ({ editor, driver }) => {
    await editor.loadDocument([{ text: 'tide ', repeatCount: 10_000 }]);
    await findText(editor, 'tide');
    await editor.waitUntilStable();

    await driver.evaluate(() => window.host.pageDocument.querySelector('.cm-scroller').scrollBy(0, 3000));

    const isHighlightAtCenter = (centerPx) =>
      Array.from(window.host.pageDocument.querySelectorAll('.cm-match')).some(
        (match) => Math.abs(match.getBoundingClientRect().top - centerPx) < 50,
      );
    await expect.poll(() => driver.evaluate(isHighlightAtCenter, PAGE_SIZE.height / 2)).toBe(true);
  });
});
