import { open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { Mutex } from 'async-mutex';
import type { Database } from '../Database';

/**
 * Relative to Library/ on iOS, where AppDelegate.swift excludes this directory from backups, and to
 * databases/ on Android, where the manifest excludes all app data.
 */
const DATABASE_DIRECTORY = 'Database';
const DATABASE_NAME = 'focused-writing.sqlite';
const MAX_IDLE_WAL_BYTE_COUNT = 4 * 1024 * 1024;

/** migrateDatabase selects WAL mode, which must come after its auto_vacuum setting. */
export async function openDatabase(): Promise<Database> {
  const connection = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });
  try {
    // A committed recovery copy must survive a power loss during the file write that follows it.
    await connection.execute('PRAGMA synchronous = FULL');
    await connection.execute(`PRAGMA journal_size_limit = ${MAX_IDLE_WAL_BYTE_COUNT}`);
  } catch (error) {
    connection.close();
    throw error;
  }

  // op-sqlite defers executeBatch but not execute, so without the mutex a later call could run first.
  const mutex = new Mutex();
  return {
    execute: (sql, parameters) =>
      mutex.runExclusive(async () => (await connection.execute(sql, parameters)).rows),
    executeTransaction: (statements) =>
      mutex.runExclusive(async () => {
        // executeBatch rejects an empty array.
        if (statements.length === 0) return;
        await connection.executeBatch(
          statements.map(({ sql, parameters = [] }): SQLBatchTuple => [sql, parameters]),
        );
      }),
  };
}
