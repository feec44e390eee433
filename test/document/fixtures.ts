import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Workspace } from '../../src/document/Workspace';
import { openStorage } from '../../src/storage/Storage';
import { FakeDocumentAccess } from '../fakes/FakeDocumentAccess';
import { FakeEditorPage } from '../fakes/FakeEditorPage';
import { openMemorySqlite } from '../fakes/openMemoryDatabase';
import { wrapSqliteDatabase } from '../fakes/wrapSqliteDatabase';

export const FILE_NAME = 'notes.txt';

const disposers = [];

export function disposeDevices() {
  jest.clearAllTimers();
  disposers.splice(0).forEach((dispose) => dispose());
}

/** Call once at the top of a test file. */
export function installDeviceHooks() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] }));
  afterEach(disposeDevices);
}

/** Resolves once all work that waits for no timer has finished. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function advanceTime(durationMs) {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

/** Forwards method calls to target, unless intercept(methodName) returns a replacement result. */
function interceptCalls(target, intercept) {
  return new Proxy(target, {
    get(_target, methodName) {
      if (!(methodName in target)) return undefined;
      return (...parameters) => intercept(methodName) ?? target[methodName](...parameters);
    },
  });
}

export function connectPage(session) {
  const page = new FakeEditorPage((event) => session.handleEditorEvent(event));
  const disconnect = session.connectEditor(page.receiveCommand);
  return { page, disconnect };
}

/** A directory and a database, which outlive the app's process, and the workspace of the current process. */
class Device {
  /** 'write' fails every transaction, and 'open' fails the next launch. */
  databaseFault = null;
  /** The process dies instead of making a file or database call once this reaches 0. */
  remainingCallCount = Infinity;
  launchCount = 0;

  constructor(directory, database, accessOptions) {
    this.directory = directory;
    this.database = database;
    this.access = new FakeDocumentAccess(directory, accessOptions);
  }

  /** Kills the running process, if any, and starts another. */
  async launchApp() {
    const launchNumber = ++this.launchCount;
    this.remainingCallCount = Infinity;
    jest.clearAllTimers();
    const interceptIfDead = () =>
      launchNumber !== this.launchCount || this.remainingCallCount-- <= 0 ? new Promise(() => {}) : undefined;
    const interceptIfFailing = (methodName) =>
      this.databaseFault === 'write' && methodName === 'executeTransaction'
        ? Promise.reject(new Error('database or disk is full'))
        : undefined;

    this.storage = await openStorage(async () => {
      if (this.databaseFault === 'open') throw new Error('file is not a database');
      return interceptCalls(
        this.database,
        (methodName) => interceptIfDead() ?? interceptIfFailing(methodName),
      );
    });
    const documentAccess = interceptCalls(this.access, interceptIfDead);
    this.workspace = new Workspace({ documentAccess, storage: this.storage });
    await this.workspace.refreshLibrary();
  }

  async openFile(fileName = FILE_NAME) {
    return this.connectSession(this.workspace.openDocument(this.access.getReference(fileName)));
  }

  async connectSession(session) {
    const connection = connectPage(session);
    await session.whenLoaded();
    await flushPromises();
    return { session, ...connection };
  }

  getPath(fileName = FILE_NAME) {
    return path.join(this.directory, fileName);
  }

  readBytes(fileName = FILE_NAME) {
    return fs.readFileSync(this.getPath(fileName));
  }

  readFile(fileName = FILE_NAME) {
    return this.readBytes(fileName).toString();
  }

  /** Writes as another app. */
  writeFile(contents, fileName = FILE_NAME) {
    fs.writeFileSync(this.getPath(fileName), contents);
  }

  deleteFile(fileName = FILE_NAME) {
    fs.rmSync(this.getPath(fileName), { force: true });
  }

  hasFile(fileName = FILE_NAME) {
    return fs.existsSync(this.getPath(fileName));
  }

  makeReadOnly(fileName = FILE_NAME) {
    fs.chmodSync(this.getPath(fileName), 0o444);
  }

  listRecentNames() {
    return this.workspace.store.getState().recents.map(({ reference }) => reference.displayName);
  }

  listRecoveredNames() {
    return this.workspace.store.getState().recoveredDocuments.map(({ reference }) => reference.displayName);
  }

  async countRows(tableName) {
    const [{ row_count }] = await this.database.execute(`SELECT count(*) AS row_count FROM ${tableName}`);
    return row_count;
  }
}

export async function createDevice(accessOptions = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'focused-writing-'));
  const sqlite = await openMemorySqlite();
  const device = new Device(directory, wrapSqliteDatabase(sqlite), accessOptions);
  disposers.push(() => {
    device.remainingCallCount = 0;
    sqlite.close();
    fs.rmSync(directory, { recursive: true });
  });
  await device.launchApp();
  return device;
}

/** Opens FILE_NAME, which holds contents, on a new device. */
export async function openDocumentFixture(contents, accessOptions = {}) {
  const device = await createDevice(accessOptions);
  device.writeFile(contents);
  return { device, ...(await device.openFile()) };
}

/** The page holds "mine", and the file "theirs". */
export async function openConflictFixture() {
  const fixture = await openDocumentFixture('one');
  fixture.page.replaceText('mine');
  fixture.device.writeFile('theirs');
  await fixture.session.saveDocument();
  return fixture;
}

export function getSaveState(session) {
  return session.store.getState().saveState;
}

/** Returns [reason, text] pairs, newest first. */
export async function readVersions(session) {
  const snapshots = await session.listSnapshots();
  return Promise.all(snapshots.map(async ({ id, reason }) => [reason, await session.readSnapshotText(id)]));
}
