import { expect, test } from './fixtures';
import { findTextCenter } from './layout';

const CODE_MODE = { editingMode: 'code', fontFamily: 'IBMPlexMono-Regular' } as const;

test('undoes and redoes an edit', async ({ editor, driver }) => {
  await editor.loadDocument('');
  await driver.typeText('a');
  await editor.waitForEvent('edit');

  await editor.sendCommand({ type: 'undo' });
  const undoneText = await editor.getText();
  await editor.sendCommand({ type: 'redo' });

  expect([undoneText, await editor.getText()]).toEqual(['', 'a']);
});

test('posts the status only when it changes', async ({ editor, driver }) => {
  await editor.loadDocument('');

  await driver.typeText('ab\n');

  await expect
    .poll(async () => (await editor.getEvents('status')).map((event) => event.status))
    .toEqual([
      { canUndo: false, canRedo: false, lineNumber: 1, lineCount: 1 },
      { canUndo: true, canRedo: false, lineNumber: 1, lineCount: 1 },
      { canUndo: true, canRedo: false, lineNumber: 2, lineCount: 2 },
    ]);
});

test('moves the caret over a whole emoji', async ({ editor, driver }) => {
  await editor.loadDocument('👩‍👧b');

  await editor.sendCommand({ type: 'moveCaret', direction: 'right' });
  await driver.typeText('a');

  await expect.poll(() => editor.getText()).toBe('👩‍👧ab');
});

test('gives up the focus on blurEditor', async ({ editor }) => {
  await editor.loadDocument('text');

  await editor.sendCommand({ type: 'blurEditor' });

  expect(await editor.getElementTexts('.cm-content:focus')).toEqual([]);
});

test('leaves Escape to the app', async ({ editor, driver }) => {
  await editor.loadDocument('text');
  await driver.pressKey('Control+a');

  await driver.pressKey('Escape');

  expect(await editor.getSelectedText()).toBe('text');
});

test('places the caret after a click in the margin', async ({ editor, driver }) => {
  await editor.loadDocument('one\ntwo', { configuration: { textWidthPx: 200 }, isFocused: false });

  await driver.click({ x: 340, y: (await findTextCenter(editor, 'two')).y });
  await driver.typeText('!');

  await expect.poll(() => editor.getText()).toBe('one\ntwo!');
});

test('reports a click as a tap', async ({ editor, driver }) => {
  await editor.loadDocument('text');

  await driver.click({ x: 200, y: 700 });

  await expect.poll(() => editor.getEvents('tap')).toHaveLength(1);
});

test('reports mouse movement', async ({ editor, driver }) => {
  await editor.loadDocument('text');
  await editor.clearEvents();

  await expect(async () => {
    await driver.moveMouse({ x: 100, y: 100 });
    await driver.moveMouse({ x: 120, y: 120 });
    expect(await editor.getEvents('pointerMove')).not.toEqual([]);
  }).toPass();
});

test('turns autocorrect, capitalization and spelling on in Prose mode', async ({ editor }) => {
  await editor.loadDocument('text');

  const selector = '[role=textbox][autocorrect=on][autocapitalize=sentences][spellcheck=true]';
  expect(await editor.getElementTexts(selector)).toEqual(['text']);
});

test('turns autocorrect, capitalization and spelling off in Code mode', async ({ editor }) => {
  await editor.loadDocument('text');

  await editor.configure(CODE_MODE);

  const selector = '[role=textbox][autocorrect=off][autocapitalize=off][spellcheck=false]';
  expect(await editor.getElementTexts(selector)).toEqual(['text']);
});

test('keeps the indentation on Return in Code mode', async ({ editor, driver }) => {
  await editor.loadDocument('a:\n  b: 1', { configuration: CODE_MODE, cursorOffset: 9 });

  await driver.typeText('\nc: "2"');

  await expect.poll(() => editor.getText()).toBe('a:\n  b: 1\n  c: "2"');
});

test('adds no indentation on Return at the start of a line', async ({ editor, driver }) => {
  await editor.loadDocument('  a', { configuration: CODE_MODE });

  await driver.pressKey('Enter');

  await expect.poll(() => editor.getText()).toBe('\n  a');
});

test('inserts only a line break on Return in Prose mode', async ({ editor, driver }) => {
  await editor.loadDocument('  one two', { cursorOffset: 5 });

  await driver.pressKey('Enter');

  await expect.poll(() => editor.getText()).toBe('  one\n two');
});

test("inserts the document's own indentation on insertTab", async ({ editor }) => {
  await editor.loadDocument('a:\n    b: 1\n', { configuration: CODE_MODE, cursorOffset: 12 });

  await editor.sendCommand({ type: 'insertTab' });

  expect(await editor.getText()).toBe('a:\n    b: 1\n    ');
});

test('indents every selected line on Tab', async ({ editor, driver }) => {
  await editor.loadDocument('a\nb', { configuration: CODE_MODE });
  await driver.pressKey('Control+a');

  await driver.pressKey('Tab');

  await expect.poll(() => editor.getText()).toBe('  a\n  b');
});

test('removes one level of indentation on Shift-Tab', async ({ editor, driver }) => {
  await editor.loadDocument('\t\ta', { configuration: CODE_MODE, cursorOffset: 3 });

  await driver.pressKey('Shift+Tab');

  await expect.poll(() => editor.getText()).toBe('\ta');
});

test('aligns each paragraph by its own direction', async ({ editor }) => {
  await editor.loadDocument('hello\nمرحبا');

  expect((await findTextCenter(editor, 'hello')).x).toBeLessThan(100);
  expect((await findTextCenter(editor, 'مرحبا')).x).toBeGreaterThan(290);
});

test('moves the caret forward on ArrowLeft in a right-to-left paragraph', async ({ editor, driver }) => {
  await editor.loadDocument('مرحبا');

  await driver.pressKey('ArrowLeft');

  await expect.poll(async () => (await editor.getLastEvent('position'))?.position.cursorOffset).toBe(1);
});
