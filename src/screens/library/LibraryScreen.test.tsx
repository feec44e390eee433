import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/screens/renderApp';

async function renderRecentRow() {
  const app = await renderApp();
  await app.openFile();
  await pressButton('Back');
  return screen.findByRole('button', { name: /^draft\.txt/ });
}

async function pickFileWithFault(fault) {
  const app = await renderApp({ text: 'cloud text' });
  app.documentAccess.setFault('read', fault);
  await app.pickFile();
  return app;
}

test('a long press offers to remove a recent', async () => {
  fireEvent(await renderRecentRow(), 'longPress');

  await pressButton('Remove from recents');

  expect(await screen.findByText('No recent documents.')).toBeOnTheScreen();
});

test('an accessibility action removes a recent', async () => {
  fireEvent(await renderRecentRow(), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

  expect(await screen.findByText('No recent documents.')).toBeOnTheScreen();
});

test('lost permission has its own message and offers Locate', async () => {
  await pickFileWithFault({ code: 'permissionDenied' });

  expect(await screen.findByText('Access to this file was lost.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Locate…' })).toBeOnTheScreen();
});

test('an offline file opens with "Try again" once it is available', async () => {
  const app = await pickFileWithFault({ code: 'offline' });
  await screen.findByText('File not available offline');
  app.documentAccess.setFault('read', null);

  await pressButton('Try again');

  expect(app.editor.page.text).toBe('cloud text');
});

test('a newly picked file opens with "Try again" after a read error', async () => {
  const app = await pickFileWithFault({ code: 'ioError' });
  await screen.findByText('Couldn’t open this file');
  app.documentAccess.setFault('read', null);

  await pressButton('Try again');

  await waitFor(() => expect(app.editor.page.text).toBe('cloud text'));
});

test('a slow load can be cancelled', async () => {
  await pickFileWithFault({ delayMs: 60_000 });

  await pressButton('Cancel');

  expect(screen.getByText('No recent documents.')).toBeOnTheScreen();
});

test('a failed save dialog names the cause', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.documentAccess, 'createDocument')
    .mockRejectedValue(Object.assign(new Error(), { code: 'diskFull' }));

  await pressButton('New document');

  expect(await screen.findByText('The drive is full.')).toBeOnTheScreen();
});

test('a file from "Open with" opens in the Editor', async () => {
  const app = await renderApp();

  await act(async () => app.documentAccess.emitIncomingDocument('draft.txt'));

  expect(await screen.findByRole('heading', { name: 'draft.txt' })).toBeOnTheScreen();
});
