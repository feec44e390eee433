import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Database } from '../../src/platform/Database';
import { wrapSqliteDatabase } from '../../test/fakes/wrapSqliteDatabase';

/** The lock is released when the worker ends. After a reload, that can be later than the next worker's start. */
function acquireStorageLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(3000) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

async function openDatabase(): Promise<Database> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireStorageLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const connection = new pool.OpfsSAHPoolDb('/focused-writing.sqlite');
  // Each page is one slow call to the browser's storage, so large pages store a large text faster.
  connection.exec('PRAGMA page_size = 65536');
  return wrapSqliteDatabase(connection);
}

const databasePromise = openDatabase();

expose({
  execute: async (sql, parameters) => (await databasePromise).execute(sql, parameters),
  executeTransaction: async (statements) => (await databasePromise).executeTransaction(statements),
} satisfies Database);
