import fs from 'node:fs';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../src/editor-protocol/limits';
import {
  advanceTime,
  connectPage,
  createDevice,
  FILE_NAME,
  flushPromises,
  installDeviceHooks,
  openDocumentFixture,
} from './fixtures';

installDeviceHooks();

describe('loading', () => {
  test('sends the text to a page that connects after the load', async () => {
    const device = await createDevice();
    device.writeFile('one');
    const session = device.workspace.openDocument(device.access.getReference(FILE_NAME));
    await session.whenLoaded();

    const { page } = connectPage(session);

    expect(page.text).toBe('one');
  });

  test('stays in the loading phase while a cloud file downloads', async () => {
    const device = await createDevice();
    device.writeFile('one');
    device.access.setFault('read', { delayMs: 5000 });

    const session = device.workspace.openDocument(device.access.getReference(FILE_NAME));
    await advanceTime(4999);

    expect(session.store.getState().phase).toBe('loading');
  });

  test('is cancelled by closeDocument, and records no recent', async () => {
    const device = await createDevice();
    device.writeFile('one');
    device.access.setFault('read', { delayMs: 5000 });
    const session = device.workspace.openDocument(device.access.getReference(FILE_NAME));
    await flushPromises();

    await device.workspace.closeDocument();

    expect(session.store.getState().phase).toBe('failed');
    expect(device.listRecentNames()).toEqual([]);
  });

  test.each(['offline', 'permissionDenied', 'ioError'])('fails with %s', async (code) => {
    const device = await createDevice();
    device.access.setFault('read', { code });

    const { session } = await device.openFile();

    expect(session.store.getState()).toMatchObject({ phase: 'failed', errorCode: code });
  });

  test('fails with notFound for a recent file that was deleted', async () => {
    const { device } = await openDocumentFixture('one');
    await device.workspace.closeDocument();
    device.deleteFile();

    const session = device.workspace.openDocument(device.workspace.store.getState().recents[0].reference);
    await session.whenLoaded();

    expect(session.store.getState()).toMatchObject({ phase: 'failed', errorCode: 'notFound' });
  });

  test('refuses a file that is one byte over the limit', async () => {
    const device = await createDevice();
    device.writeFile('');
    fs.truncateSync(device.getPath(), MAX_DOCUMENT_BYTE_COUNT + 1);

    const { session } = await device.openFile();

    expect(session.store.getState()).toMatchObject({ phase: 'failed', errorCode: 'tooLarge' });
  });

  test('succeeds on a second attempt once the file is available', async () => {
    const device = await createDevice();
    device.writeFile('one');
    device.access.setFault('read', { code: 'offline' });
    await device.openFile();

    device.access.setFault('read', null);
    const { page } = await device.openFile();

    expect(page.text).toBe('one');
  });
});

describe.each([
  ['Windows-1252', Buffer.from('café', 'latin1')],
  ['UTF-16 with a byte order mark', Buffer.from('\uFEFFone', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('one', 'utf16le')],
  ['PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
])('a %s file', (_name, bytes) => {
  test('opens read-only', async () => {
    const { session, page } = await openDocumentFixture(bytes);

    expect(session.store.getState().readOnlyReason).toBe('notUtf8');
    expect(page.isReadOnly).toBe(true);
  });

  test('is not written even if the page posts an edit', async () => {
    const { device, page } = await openDocumentFixture(bytes);
    page.isReadOnly = false;

    page.appendText('x');
    await device.workspace.closeDocument();

    expect(device.readBytes()).toEqual(bytes);
  });
});

test('a file without write access opens read-only', async () => {
  const device = await createDevice();
  device.writeFile('one');
  device.makeReadOnly();

  const { session, page } = await device.openFile();

  expect(session.store.getState().readOnlyReason).toBe('notWritable');
  expect(page.isReadOnly).toBe(true);
});

describe('the editing mode', () => {
  test('defaults from the file name', async () => {
    const device = await createDevice();
    device.writeFile('a: 1', 'config.yaml');

    const { session } = await device.openFile('config.yaml');

    expect(session.store.getState().editingMode).toBe('code');
  });

  test('is remembered for the file, even without its recent', async () => {
    const { device, session } = await openDocumentFixture('one');
    session.setEditingMode('code');
    await device.workspace.removeRecent(session.store.getState().reference.documentKey);

    await device.launchApp();
    const reopened = await device.openFile();

    expect(reopened.session.store.getState().editingMode).toBe('code');
  });
});
