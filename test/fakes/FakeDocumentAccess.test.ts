import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FakeDocumentAccess } from './FakeDocumentAccess';

let parentDirectory;
let access;

beforeEach(() => {
  parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'focused-writing-'));
  fs.mkdirSync(path.join(parentDirectory, 'documents'));
  fs.writeFileSync(path.join(parentDirectory, 'outside.txt'), 'outside');
  access = new FakeDocumentAccess(path.join(parentDirectory, 'documents'));
});

afterEach(() => fs.rmSync(parentDirectory, { recursive: true }));

test.each(['../outside.txt', '..', '.', '', 'nested/file.txt'])(
  'refuses the file name %j',
  async (fileName) => {
    await expect(access.readDocument(`grant/${fileName}`, 100)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  },
);

test('does not follow a symbolic link', async () => {
  fs.symlinkSync('../outside.txt', path.join(parentDirectory, 'documents', 'link.txt'));

  const reading = access.readDocument(access.getReference('link.txt').bookmark, 100);

  await expect(reading).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('numbers a new file whose name is taken', async () => {
  await access.createFile('notes.txt');
  await access.createFile('notes.txt');

  expect(await access.listFileNames()).toEqual(['notes (1).txt', 'notes.txt']);
});
