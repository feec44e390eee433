import { runInThisContext } from 'node:vm';
import type { Database as SqliteDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Database } from '../../src/platform/Database';
import { wrapSqliteDatabase } from './wrapSqliteDatabase';

let sqliteModule: Promise<Sqlite3Static> | undefined;

/** sqlite-wasm is an ES module, which Jest's require cannot load. Node's own require can. */
function loadSqliteModule(): Promise<Sqlite3Static> {
  const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
  // sqlite-wasm logs a warning for each failed statement before it throws. It reads its configuration from
  // Node's global object, which is not the globalThis of a Jest test.
  runInThisContext('globalThis').sqlite3ApiConfig = { warn: () => undefined };
  return requireWithNode('@sqlite.org/sqlite-wasm').default();
}

/** For callers that open many databases and so have to close them. */
export async function openMemorySqlite(): Promise<SqliteDatabase> {
  sqliteModule ??= loadSqliteModule();
  const { oo1 } = await sqliteModule;
  return new oo1.DB(':memory:');
}

export async function openMemoryDatabase(): Promise<Database> {
  return wrapSqliteDatabase(await openMemorySqlite());
}
