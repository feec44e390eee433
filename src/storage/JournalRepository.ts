import { z } from 'zod';
import type { Database, SqlStatement, SqlValue } from '../platform/Database';
import type { DocumentReference } from '../platform/DocumentAccess';
import {
  getReferenceValues,
  getTextValues,
  readReference,
  readStoredText,
  REFERENCE_COLUMNS,
  referenceRowSchema,
  type StoredText,
  TEXT_COLUMNS,
  textRowSchema,
} from './columns';

export interface JournalHeader {
  id: string;
  reference: DocumentReference;
  /** ISO 8601. */
  editedAt: string;
  /** The hash of the file when the app last read or wrote it. */
  contentHash: string;
  lastSequenceNumber: number;
  /** The entry whose text has contentHash, or null if there is none. */
  savedSequenceNumber: number | null;
  /** The entry of a write that started and is not known to have finished. */
  pendingSequenceNumber: number | null;
}

/** A whole text, or a ChangeSetJson that applies to the text of the previous entry. */
export type JournalEntry =
  { sequenceNumber: number; storedText: StoredText } | { sequenceNumber: number; changesJson: string };

const HEADER_COLUMNS = `${REFERENCE_COLUMNS}, edited_at, content_hash,
  last_sequence_number, saved_sequence_number, pending_sequence_number`;

const IS_SAVED_SQL = 'saved_sequence_number IS last_sequence_number';

const headerRowSchema = referenceRowSchema.extend({
  id: z.string(),
  edited_at: z.string(),
  content_hash: z.string(),
  last_sequence_number: z.number(),
  saved_sequence_number: z.number().nullable(),
  pending_sequence_number: z.number().nullable(),
});

const entryRowSchema = z.object({ sequence_number: z.number(), changes_json: z.string().nullable() });

/** In the order of HEADER_COLUMNS, followed by id. */
function getHeaderValues(header: JournalHeader): SqlValue[] {
  return [
    ...getReferenceValues(header.reference),
    header.editedAt,
    header.contentHash,
    header.lastSequenceNumber,
    header.savedSequenceNumber,
    header.pendingSequenceNumber,
    header.id,
  ];
}

function createEntryStatement(journalId: string, entry: JournalEntry): SqlStatement {
  const values =
    'storedText' in entry
      ? [null, ...getTextValues(entry.storedText)]
      : [entry.changesJson, null, null, null];
  return {
    // The subquery makes the insert violate NOT NULL if the journal has been deleted.
    sql: `INSERT INTO journal_entries (journal_id, sequence_number, changes_json, ${TEXT_COLUMNS})
          VALUES ((SELECT id FROM journals WHERE id = ?), ?, ?, ?, ?, ?)`,
    parameters: [journalId, entry.sequenceNumber, ...values],
  };
}

function createDeleteStatements(journalId: string): SqlStatement[] {
  return [
    { sql: 'DELETE FROM journal_entries WHERE journal_id = ?', parameters: [journalId] },
    { sql: 'DELETE FROM journals WHERE id = ?', parameters: [journalId] },
  ];
}

export class JournalRepository {
  constructor(private readonly database: Database) {}

  /** Deletes the journal replacedId in the same transaction. */
  createJournal(header: JournalHeader, entries: JournalEntry[], replacedId: string | null): Promise<void> {
    return this.database.executeTransaction([
      ...(replacedId === null ? [] : createDeleteStatements(replacedId)),
      {
        sql: `INSERT INTO journals (${HEADER_COLUMNS}, id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        parameters: getHeaderValues(header),
      },
      ...entries.map((entry) => createEntryStatement(header.id, entry)),
    ]);
  }

  updateJournal(header: JournalHeader, newEntries: JournalEntry[]): Promise<void> {
    return this.database.executeTransaction([
      {
        sql: `UPDATE journals SET (${HEADER_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`,
        parameters: getHeaderValues(header),
      },
      ...newEntries.map((entry) => createEntryStatement(header.id, entry)),
    ]);
  }

  /** The journals whose last text is not in their file, most recently edited first. */
  async listUnsavedJournals(): Promise<JournalHeader[]> {
    const rows = await this.database.execute(
      `SELECT * FROM journals WHERE NOT (${IS_SAVED_SQL}) ORDER BY edited_at DESC, rowid DESC`,
    );
    return rows
      .flatMap((row) => headerRowSchema.safeParse(row).data ?? [])
      .map((row) => ({
        id: row.id,
        reference: readReference(row),
        editedAt: row.edited_at,
        contentHash: row.content_hash,
        lastSequenceNumber: row.last_sequence_number,
        savedSequenceNumber: row.saved_sequence_number,
        pendingSequenceNumber: row.pending_sequence_number,
      }));
  }

  async readEntries(journalId: string): Promise<JournalEntry[]> {
    const sql = 'SELECT * FROM journal_entries WHERE journal_id = ? ORDER BY sequence_number';
    const rows = await this.database.execute(sql, [journalId]);
    return rows.map((row) => {
      const { sequence_number: sequenceNumber, changes_json: changesJson } = entryRowSchema.parse(row);
      return changesJson === null
        ? { sequenceNumber, storedText: readStoredText(textRowSchema.parse(row)) }
        : { sequenceNumber, changesJson };
    });
  }

  deleteJournal(journalId: string): Promise<void> {
    return this.database.executeTransaction(createDeleteStatements(journalId));
  }

  /** Deletes the journals that a killed process left with no unsaved text. No document may be open. */
  deleteSavedJournals(): Promise<void> {
    return this.database.executeTransaction([
      {
        sql: `DELETE FROM journal_entries WHERE journal_id IN (SELECT id FROM journals WHERE ${IS_SAVED_SQL})`,
      },
      { sql: `DELETE FROM journals WHERE ${IS_SAVED_SQL}` },
    ]);
  }
}
