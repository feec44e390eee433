import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { FakeDocumentAccess } from '../fakes/FakeDocumentAccess';

/** The documents directory, as the file manager or another app sees it. */
export class TestFiles {
  readonly access: FakeDocumentAccess;

  constructor(readonly directory: string) {
    this.access = new FakeDocumentAccess(directory);
  }

  getPath(fileName: string) {
    return path.join(this.directory, fileName);
  }

  writeFile(fileName: string, contents: string | Uint8Array) {
    fs.writeFileSync(this.getPath(fileName), contents);
  }

  readText(fileName: string) {
    return fs.readFileSync(this.getPath(fileName), 'utf8');
  }

  readBytes(fileName: string) {
    return fs.readFileSync(this.getPath(fileName));
  }

  deleteFile(fileName: string) {
    fs.rmSync(this.getPath(fileName));
  }

  makeReadOnly(fileName: string) {
    fs.chmodSync(this.getPath(fileName), 0o444);
  }

  /** Creates a sparse file, which takes no disk space. */
  createLargeFile(fileName: string, byteCount: number) {
    this.writeFile(fileName, '');
    fs.truncateSync(this.getPath(fileName), byteCount);
  }

  async expectText(fileName: string, expectedText: string) {
    await expect
      .poll(() => fs.existsSync(this.getPath(fileName)) && this.readText(fileName))
      .toBe(expectedText);
  }
}
