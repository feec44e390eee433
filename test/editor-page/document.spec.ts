import { MAX_DOCUMENT_BYTE_COUNT } from '../../src/editor-protocol/limits';
import { pasteText } from './clipboard';
import { expect, test } from './fixtures';
import { findTextCenter } from './layout';

const RELOAD_COMMAND = {
  type: 'reloadDocument',
  loadId: 2,
  isReadOnly: false,
  lastSequenceNumber: 0,
} as const;

test('posts each edit as a change set with the next sequence number', async ({ editor, driver }) => {
  await editor.loadDocument('');

  await driver.typeText('hi');

  await expect
    .poll(() => editor.getEvents('edit'))
    .toEqual([
      { type: 'edit', loadId: 1, sequenceNumber: 1, changes: [[0, 'h']], isReplaceAll: false },
      { type: 'edit', loadId: 1, sequenceNumber: 2, changes: [1, [0, 'i']], isReplaceAll: false },
    ]);
});

test('restarts the sequence numbers and the undo history with each load', async ({ editor, driver }) => {
  await editor.loadDocument('');
  await driver.typeText('a');
  await editor.loadDocument('second');

  await editor.sendCommand({ type: 'undo' });
  await driver.typeText('b');

  await expect
    .poll(() => editor.getLastEvent('edit'))
    .toMatchObject({ loadId: 2, sequenceNumber: 1, changes: [[0, 'b'], 6] });
});

test('acknowledges a load before it posts anything about the document', async ({ editor }) => {
  await editor.loadDocument('text');

  const types = await editor.driver.evaluate(() => window.host.events.map((event) => event.type));

  expect(types.slice(0, 2)).toEqual(['ready', 'documentLoaded']);
});

test('receives a command that is dispatched on document, as on Android', async ({ editor, driver }) => {
  await editor.loadDocument('text');

  await driver.evaluate(() => {
    const { pageDocument, pageWindow } = window.host;
    pageDocument.dispatchEvent(
      new pageWindow.MessageEvent('message', { data: '{"type":"requestFullText"}' }),
    );
  });

  expect(await editor.getEvents('fullText')).toHaveLength(1);
});

test('turns every line ending into LF', async ({ editor }) => {
  await editor.loadDocument('a\r\nb\rc\nd');

  expect(await editor.getText()).toBe('a\nb\nc\nd');
});

test('keeps markup, escapes and line separators as text', async ({ editor, driver }) => {
  const text = "</script><img src=x> ${x} \\n \u2028 '); DROP TABLE";
  await editor.loadDocument(text);

  await driver.typeText('a');

  await expect.poll(() => editor.getText()).toBe(`a${text}`);
});

test('reloads a document and keeps the caret', async ({ editor, driver }) => {
  await editor.loadDocument('one two', { cursorOffset: 3 });

  await editor.sendCommand({ ...RELOAD_COMMAND, text: 'ONE TWO' });
  await driver.typeText('!');

  await expect.poll(() => editor.getText()).toBe('ONE! TWO');
});

test('refuses a reload that would replace an edit', async ({ editor, driver }) => {
  await editor.loadDocument('');
  await driver.typeText('a');
  await editor.waitForEvent('edit');

  await editor.sendCommand({ ...RELOAD_COMMAND, text: 'theirs' });

  expect(await editor.getEvents('reloadRefused')).toEqual([{ type: 'reloadRefused', loadId: 2 }]);
  expect(await editor.getText()).toBe('a');
});

test('moves a restored caret out of a surrogate pair', async ({ editor, driver }) => {
  await editor.loadDocument('😀', { cursorOffset: 1 });

  await driver.typeText('a');

  await expect.poll(() => editor.getText()).toBe('a😀');
});

test('ignores keys and commands that would edit a read-only document', async ({ editor, driver }) => {
  await editor.loadDocument('text', { isReadOnly: true });

  await driver.typeText('a\n');
  await driver.pressKey('Delete');
  await editor.sendCommand({ type: 'insertTab' });
  await pasteText(editor, 'pasted');

  expect(await editor.getEvents('edit')).toEqual([]);
});

test('offers no keyboard in a read-only document', async ({ editor }) => {
  await editor.loadDocument('text', { isReadOnly: true });

  expect(await editor.getElementTexts('[contenteditable=true]')).toEqual([]);
});

test('selects text in a read-only document', async ({ editor, driver }) => {
  await editor.loadDocument('one harbour two', { isReadOnly: true });

  await driver.doubleClick(await findTextCenter(editor, 'harbour'));

  await expect.poll(() => editor.getSelectedText()).toBe('harbour');
});

test('drops NULs and unpaired surrogates from a paste', async ({ editor }) => {
  await editor.loadDocument('😀😀', { cursorOffset: 2 });

  await pasteText(editor, 'a\0b\ud83dc😁\ude00');

  expect(await editor.getText()).toBe('😀abc😁😀');
});

test('refuses a paste that would exceed the size limit', async ({ editor }) => {
  await editor.loadDocument([{ text: `${'a'.repeat(31)}\n`, repeatCount: MAX_DOCUMENT_BYTE_COUNT / 32 }]);

  await pasteText(editor, 'a');

  expect(await editor.getEvents('insertionRefused')).toHaveLength(1);
  expect(await editor.getEvents('edit')).toEqual([]);
});
