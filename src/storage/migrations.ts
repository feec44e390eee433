import { z } from 'zod';
import type { Database } from '../platform/Database';

/**
 * MIGRATIONS[n] upgrades format version n to n + 1. A released migration never changes.
 * Large text columns come last, so that SQLite reads the other columns without their overflow pages.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (
       id INTEGER PRIMARY KEY CHECK (id = 1),
       json TEXT NOT NULL,
       updated_at TEXT NOT NULL
     )`,
    `CREATE TABLE recents (
       document_key TEXT PRIMARY KEY,
       bookmark TEXT NOT NULL,
       display_name TEXT NOT NULL,
       location_label TEXT NOT NULL,
       last_opened_at TEXT NOT NULL,
       open_order INTEGER NOT NULL,
       cursor_offset INTEGER NOT NULL DEFAULT 0,
       scroll_offset INTEGER NOT NULL DEFAULT 0
     )`,
    `CREATE TABLE editing_modes (
       document_key TEXT PRIMARY KEY,
       editing_mode TEXT NOT NULL
     )`,
    `CREATE TABLE journals (
       id TEXT PRIMARY KEY,
       document_key TEXT NOT NULL,
       bookmark TEXT NOT NULL,
       display_name TEXT NOT NULL,
       location_label TEXT NOT NULL,
       edited_at TEXT NOT NULL,
       content_hash TEXT NOT NULL,
       last_sequence_number INTEGER NOT NULL,
       saved_sequence_number INTEGER,
       pending_sequence_number INTEGER
     )`,
    `CREATE TABLE journal_entries (
       journal_id TEXT NOT NULL,
       sequence_number INTEGER NOT NULL,
       has_byte_order_mark INTEGER,
       line_ending TEXT,
       changes_json TEXT,
       text TEXT,
       PRIMARY KEY (journal_id, sequence_number)
     )`,
    `CREATE TABLE snapshots (
       id INTEGER PRIMARY KEY AUTOINCREMENT,
       document_key TEXT NOT NULL,
       created_at TEXT NOT NULL,
       reason TEXT NOT NULL,
       word_count INTEGER,
       byte_count INTEGER NOT NULL,
       has_byte_order_mark INTEGER NOT NULL,
       line_ending TEXT NOT NULL,
       text TEXT NOT NULL
     )`,
    'CREATE INDEX snapshots_by_document ON snapshots (document_key, byte_count)',
  ],
];

const versionRowSchema = z.object({ user_version: z.number().int().nonnegative() });

/** Rejects, with the database unchanged, if a newer version of the app wrote it. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [versionRow] = await database.execute('SELECT user_version FROM pragma_user_version');
  const version = versionRowSchema.parse(versionRow).user_version;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database format version ${version} is newer than version ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  if (version === 0) {
    // Makes the file shrink when versions are deleted. In WAL mode the setting needs a VACUUM to take effect.
    await database.execute('PRAGMA auto_vacuum = FULL');
    await database.execute('VACUUM');
  }
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await database.executeTransaction(statements.map((sql) => ({ sql })));
}
