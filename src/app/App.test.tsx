import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton, renderApp } from '../../test/screens/renderApp';

const failToOpenDatabase = () => Promise.reject(new Error('SQLITE_CANTOPEN'));

function setAppState(appState) {
  const [, listener] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([type]) => type === 'change');
  return act(async () => listener(appState));
}

test('saves without waiting for autosave when the app enters the background', async () => {
  const app = await renderApp();
  await app.openFile();
  await app.typeText('pasted');

  await setAppState('background');

  expect(app.readFile()).toBe('pasted');
});

test('saves without waiting for autosave when the user leaves the Editor', async () => {
  const app = await renderApp();
  await app.openFile();
  await app.typeText('last words');
  await act(async () => app.editor.postEvent({ type: 'tap' }));

  await pressButton('Back');

  expect(app.readFile()).toBe('last words');
});

test('reports a database that cannot be opened', async () => {
  await renderApp({ openDatabase: failToOpenDatabase });

  expect(screen.getByText('The app couldn’t open its own storage')).toBeOnTheScreen();
});

test('edits and saves a file without a database', async () => {
  const app = await renderApp({ openDatabase: failToOpenDatabase });
  await app.openFile();

  await app.typeText('still saved');
  await app.pressShortcut('save');

  expect(app.readFile()).toBe('still saved');
});

describe('after a render error', () => {
  async function crashWithUnsavedText() {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const app = await renderApp();
    await app.openFile();
    await app.typeText('unsaved');
    await act(async () => app.editor.postEvent({ type: 'guideMarker', marker: undefined }));
    return app;
  }

  test('saves the open document', async () => {
    const app = await crashWithUnsavedText();

    expect(screen.getByText('Your writing was saved.')).toBeOnTheScreen();
    expect(app.readFile()).toBe('unsaved');
  });

  test('Continue returns to the document', async () => {
    await crashWithUnsavedText();

    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name: 'draft.txt' })).toBeOnTheScreen();
  });
});
