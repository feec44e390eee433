import { FILE_NAME, getSaveState, installDeviceHooks, openDocumentFixture } from './fixtures';

installDeviceHooks();

/** Saves "one two", and then lets the app find that the file is gone. */
async function deleteSavedFile() {
  const fixture = await openDocumentFixture('one');
  fixture.page.appendText(' two');
  await fixture.session.saveDocument();
  fixture.device.deleteFile();
  await fixture.session.checkForExternalChange();
  return fixture;
}

describe('a clean document whose file was deleted', () => {
  test('has a save error', async () => {
    const { session } = await deleteSavedFile();

    expect(getSaveState(session)).toEqual({ status: 'error', errorCode: 'notFound' });
  });

  test('is offered as recovered text after a close', async () => {
    const { device } = await deleteSavedFile();

    await device.workspace.closeDocument();

    expect(device.listRecoveredNames()).toEqual([FILE_NAME]);
  });

  test('keeps its text through a crash', async () => {
    const { device } = await deleteSavedFile();

    await device.launchApp();

    expect((await device.openFile()).page.text).toBe('one two');
  });

  test('is not recoverable if the database fails', async () => {
    const { device, session } = await openDocumentFixture('one');
    device.databaseFault = 'write';
    device.deleteFile();

    await session.checkForExternalChange();

    expect(session.store.getState().isRecoverable).toBe(false);
  });

  test('becomes clean without a write if the file returns unchanged', async () => {
    const { device, session } = await deleteSavedFile();
    const writeDocument = jest.spyOn(device.access, 'writeDocument');
    device.writeFile('one two');

    await session.checkForExternalChange();

    expect(getSaveState(session)).toEqual({ status: 'clean' });
    expect(writeDocument).not.toHaveBeenCalled();
  });
});

test('a read-only document whose file was deleted has no save error', async () => {
  const { device, session } = await openDocumentFixture(Buffer.from('café', 'latin1'));
  device.deleteFile();

  await session.checkForExternalChange();

  expect(getSaveState(session)).toEqual({ status: 'clean' });
});
