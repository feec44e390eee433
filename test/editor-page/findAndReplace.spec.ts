import { MAX_SEPARATE_CHANGE_COUNT } from '../../src/editor-page/find/planReplaceAll';
import { findText, waitForFindResult } from './findHelpers';
import { expect, test } from './fixtures';

test.describe('Replace', () => {
  test('inserts the replacement literally', async ({ editor }) => {
    await editor.loadDocument('tide tide');
    await findText(editor, 'tide');

    await editor.sendCommand({ type: 'replaceMatch', replacement: '$& \\n' });

    expect(await editor.getText()).toBe('$& \\n tide');
  });

  test('continues after the replacement, even if that contains the query', async ({ editor }) => {
    await editor.loadDocument('a-a');
    await findText(editor, 'a');

    await editor.sendCommand({ type: 'replaceMatch', replacement: 'aa' });

    await waitForFindResult(editor, { matchCount: 3, currentIndex: 2 });
  });
});

test.describe('Replace All', () => {
  test('reports its count and marks its edit', async ({ editor }) => {
    await editor.loadDocument('banana\nbay');
    await findText(editor, 'a');

    await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'aa' });

    expect(await editor.getText()).toBe('baanaanaa\nbaay');
    expect(await editor.getLastEvent('allMatchesReplaced')).toMatchObject({ replacementCount: 4 });
    expect(await editor.getEvents('edit')).toMatchObject([{ isReplaceAll: true }]);
  });

  test('is one undo step, apart from the typing before it', async ({ editor, driver }) => {
    await editor.loadDocument('');
    await driver.typeText('tide\ntide');
    await findText(editor, 'tide');
    await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'sea' });

    await editor.sendCommand({ type: 'undo' });

    expect(await editor.getText()).toBe('tide\ntide');
  });

  test('covers the matches past the cap', async ({ editor }) => {
    await editor.loadDocument([{ text: `tide ${'sea '.repeat(120)}\n`, repeatCount: 12_000 }]);
    expect(await findText(editor, 'tide')).toMatchObject({ isCapped: true });

    await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'ebb' });

    expect(await editor.getLastEvent('allMatchesReplaced')).toMatchObject({ replacementCount: 12_000 });
    await waitForFindResult(editor, { matchCount: 0 });
  });

  test('replaces a million matches in one 5 MB line', async ({ editor }) => {
    await editor.loadDocument([{ text: 'tide ', repeatCount: 1_000_000 }]);
    await findText(editor, 'tide');

    await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'ebb' });

    expect(await findText(editor, 'ebb')).toMatchObject({ matchCount: 1_000_000 });
  });

  for (const [name, lineBreak, isRewritten] of [
    ['rewrites line breaks that equal', '\r\n', true],
    ['keeps line breaks that differ from', '\n', false],
  ] as const) {
    test(`${name} the one that the app writes`, async ({ editor }) => {
      const text = 'tide\r\n'.repeat(MAX_SEPARATE_CHANGE_COUNT + 1);
      const position = { cursorOffset: 0, scrollOffset: 0 };
      await editor.configure();
      await editor.sendCommand({
        type: 'loadDocument',
        loadId: 1,
        text,
        isReadOnly: false,
        lineBreak,
        position,
      });
      await findText(editor, 'tide');

      await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'ebb' });

      const { changes } = await editor.waitForEvent('edit');
      expect(changes.some((section) => Array.isArray(section) && section.length > 2)).toBe(isRewritten);
    });
  }

  test('refuses a result over the size limit', async ({ editor }) => {
    await editor.loadDocument('a\n'.repeat(30_000));
    await findText(editor, 'a');

    await editor.sendCommand({ type: 'replaceAllMatches', replacement: 'b'.repeat(30_000) });

    expect(await editor.getEvents('insertionRefused')).toHaveLength(1);
    expect(await editor.getEvents('edit')).toEqual([]);
  });
});

for (const type of ['replaceMatch', 'replaceAllMatches'] as const) {
  test(`${type} uses the latest query during the delay`, async ({ editor, driver }) => {
    await editor.loadDocument('sea tide');
    await findText(editor, 'sea');

    await driver.evaluate((commandType) => {
      window.host.sendCommand({ type: 'setFindQuery', query: 'tide', caseSensitive: false });
      window.host.sendCommand({ type: commandType, replacement: 'ebb' });
    }, type);

    expect(await editor.getText()).toBe('sea ebb');
  });

  test(`${type} does not change a read-only document`, async ({ editor }) => {
    await editor.loadDocument('tide', { isReadOnly: true });
    await findText(editor, 'tide');

    await editor.sendCommand({ type, replacement: 'ebb' });

    expect(await editor.getText()).toBe('tide');
  });
}
