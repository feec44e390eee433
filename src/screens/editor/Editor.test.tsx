import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { pressButton, renderApp } from '../../../test/screens/renderApp';

async function renderEditor() {
  const app = await renderApp();
  await app.openFile();
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('typing does not render the Editor again', async () => {
  const app = await renderEditor();
  app.editor.onRender.mockClear();

  for (const character of 'typing') await app.typeText(character);

  expect(app.editor.onRender).not.toHaveBeenCalled();
});

test('the dot shows unsaved text until it is saved', async () => {
  const app = await renderEditor();
  await app.setScreenReaderEnabled(true);

  await app.typeText('x');
  expect(screen.getByLabelText('Unsaved changes')).toBeOnTheScreen();

  await app.pressShortcut('save');
  expect(screen.queryByLabelText('Unsaved changes')).toBeNull();
});

describe('the top bar', () => {
  test('stays shown while typing with a screen reader', async () => {
    const app = await renderEditor();
    await app.setScreenReaderEnabled(true);

    await app.typeText('x');

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('stays shown while typing during a save error', async () => {
    const app = await renderEditor();
    app.documentAccess.setFault('write', { code: 'diskFull' });
    await app.typeText('x');
    await app.pressShortcut('save');

    await app.typeText('y');

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('hides three seconds after a tap if "Hide top bar" is on', async () => {
    const app = await renderEditor();
    await pressButton('Appearance');
    fireEvent.press(screen.getByRole('switch', { name: 'Hide top bar' }));
    await pressButton('Done');
    await act(async () => app.editor.postEvent({ type: 'tap' }));
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});

describe('Find', () => {
  test('announces the counter', async () => {
    const app = await renderEditor();
    await app.pressShortcut('find');

    await act(async () =>
      app.editor.postEvent({
        type: 'findResult',
        result: { currentIndex: 1, matchCount: 3, isCapped: false },
      }),
    );

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 of 3');
  });

  test('notes a capped count', async () => {
    const app = await renderEditor();
    await app.pressShortcut('find');

    await act(async () =>
      app.editor.postEvent({
        type: 'findResult',
        result: { currentIndex: 0, matchCount: 10_000, isCapped: true },
      }),
    );

    expect(screen.getByText('Showing first 10,000')).toBeOnTheScreen();
  });

  test('consumes Android’s Back and closes', async () => {
    const app = await renderEditor();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.pressShortcut('find');

    const isConsumed = await act(async () => addListener.mock.lastCall[1]());

    expect(isConsumed).toBe(true);
    expect(screen.queryByLabelText('Find in document')).toBeNull();
  });

  test('closes an open sheet', async () => {
    const app = await renderEditor();
    await pressButton('Appearance');

    await app.pressShortcut('find');

    expect(screen.queryByText('Preset')).toBeNull();
    expect(screen.getByLabelText('Find in document')).toBeOnTheScreen();
  });
});

describe('closing a sheet', () => {
  async function openAndCloseSheet(app) {
    await pressButton('Appearance');
    await pressButton('Done');
    return app.editor.commands.map((command) => command.type).findLast((type) => /^(focus|blur)/.test(type));
  }

  test('returns the focus to the page', async () => {
    expect(await openAndCloseSheet(await renderEditor())).toBe('focusEditor');
  });

  test('leaves a keyboard hidden that the user had hidden', async () => {
    const app = await renderEditor();
    await app.setKeyboardOverlap(300);
    await app.setKeyboardOverlap(0);

    expect(await openAndCloseSheet(app)).toBe('blurEditor');
  });
});

test('a held caret button repeats until it is released', async () => {
  const app = await renderEditor();
  await app.setKeyboardOverlap(300);
  const button = screen.getByRole('button', { name: 'Move caret left' });

  fireEvent(button, 'longPress');
  await act(() => jest.advanceTimersByTimeAsync(180));
  fireEvent(button, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(app.editor.commands.filter((command) => command.type === 'moveCaret')).toHaveLength(4);
});

test('a refused paste is explained', async () => {
  const app = await renderEditor();

  await act(async () => app.editor.postEvent({ type: 'insertionRefused' }));

  expect(screen.getByText(/over the 20 MB limit/)).toBeOnTheScreen();
});
