import { z } from 'zod';
import type { Database, SqlStatement } from '../platform/Database';
import { getTextValues, readStoredText, type StoredText, TEXT_COLUMNS, textRowSchema } from './columns';

const snapshotReasonSchema = z.enum([
  'opened',
  'periodic',
  'largeDeletion',
  'replaceAll',
  'reload',
  'conflictMine',
  'conflictTheirs',
  'restore',
  'interruptedWrite',
]);

export type SnapshotReason = z.infer<typeof snapshotReasonSchema>;

export interface SnapshotSummary {
  id: number;
  /** ISO 8601. */
  createdAt: string;
  reason: SnapshotReason;
  /** null if the text was too long to count. */
  wordCount: number | null;
  /** The size of the text as a file. */
  byteCount: number;
}

export interface NewSnapshot {
  documentKey: string;
  reason: SnapshotReason;
  wordCount: number | null;
  storedText: StoredText;
}

export interface SnapshotLimits {
  maxAgeMs: number;
  maxCountPerDocument: number;
  /** Less than maxTotalByteCount, so that one large document cannot evict the history of all others. */
  maxByteCountPerDocument: number;
  maxTotalByteCount: number;
}

const SNAPSHOT_LIMITS: SnapshotLimits = {
  maxAgeMs: 90 * 24 * 60 * 60 * 1000,
  maxCountPerDocument: 200,
  maxByteCountPerDocument: 100 * 1024 * 1024,
  maxTotalByteCount: 250 * 1024 * 1024,
};

const BYTE_ORDER_MARK_BYTE_COUNT = 3;

const summaryRowSchema = z.object({
  id: z.number(),
  created_at: z.string(),
  reason: snapshotReasonSchema,
  word_count: z.number().nullable(),
  byte_count: z.number(),
});

/** Deletes the earlier snapshots that have the document and the bytes of the newest one. */
const DELETE_DUPLICATES_SQL = `
  DELETE FROM snapshots WHERE id IN (
    SELECT earlier.id FROM snapshots AS newest
    JOIN snapshots AS earlier USING (document_key, byte_count)
    WHERE newest.id = (SELECT max(id) FROM snapshots) AND earlier.id < newest.id AND earlier.text = newest.text
  )`;

export class SnapshotRepository {
  constructor(
    private readonly database: Database,
    private readonly limits: SnapshotLimits = SNAPSHOT_LIMITS,
  ) {}

  /** Replaces an identical earlier snapshot of the document, and evicts the oldest beyond the limits. */
  addSnapshot({ documentKey, reason, wordCount, storedText }: NewSnapshot): Promise<void> {
    return this.database.executeTransaction([
      {
        sql: `INSERT INTO snapshots (document_key, created_at, reason, word_count, ${TEXT_COLUMNS}, byte_count)
              VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, octet_length(?7) + ?5 * ${BYTE_ORDER_MARK_BYTE_COUNT})`,
        parameters: [documentKey, new Date().toISOString(), reason, wordCount, ...getTextValues(storedText)],
      },
      { sql: DELETE_DUPLICATES_SQL },
      ...this.createEvictionStatements(),
    ]);
  }

  /** Newest first. */
  async listSnapshots(documentKey: string): Promise<SnapshotSummary[]> {
    const rows = await this.database.execute(
      'SELECT id, created_at, reason, word_count, byte_count FROM snapshots WHERE document_key = ? ORDER BY id DESC',
      [documentKey],
    );
    return rows
      .map((row) => summaryRowSchema.parse(row))
      .map((row) => ({
        id: row.id,
        createdAt: row.created_at,
        reason: row.reason,
        wordCount: row.word_count,
        byteCount: row.byte_count,
      }));
  }

  async readSnapshot(documentKey: string, id: number): Promise<StoredText> {
    const sql = `SELECT ${TEXT_COLUMNS} FROM snapshots WHERE document_key = ? AND id = ?`;
    const [row] = await this.database.execute(sql, [documentKey, id]);
    if (!row) throw new Error(`documentKey ${documentKey} has no snapshot with id ${id}`);
    return readStoredText(textRowSchema.parse(row));
  }

  deleteSnapshot(documentKey: string, id: number): Promise<void> {
    const sql = 'DELETE FROM snapshots WHERE document_key = ? AND id = ?';
    return this.database.executeTransaction([{ sql, parameters: [documentKey, id] }]);
  }

  moveSnapshots(previousKey: string, documentKey: string): Promise<void> {
    const sql = 'UPDATE snapshots SET document_key = ? WHERE document_key = ?';
    return this.database.executeTransaction([{ sql, parameters: [documentKey, previousKey] }]);
  }

  evictSnapshots(): Promise<void> {
    return this.database.executeTransaction(this.createEvictionStatements());
  }

  private createEvictionStatements(): SqlStatement[] {
    const { maxAgeMs, maxCountPerDocument, maxByteCountPerDocument, maxTotalByteCount } = this.limits;
    return [
      {
        sql: 'DELETE FROM snapshots WHERE created_at < ?',
        parameters: [new Date(Date.now() - maxAgeMs).toISOString()],
      },
      {
        sql: `DELETE FROM snapshots WHERE id IN (
                SELECT id FROM (
                  SELECT id, count(*) OVER newer AS running_count, sum(byte_count) OVER newer AS running_size
                  FROM snapshots WINDOW newer AS (PARTITION BY document_key ORDER BY id DESC)
                ) WHERE running_count > ? OR running_size > ?
              )`,
        parameters: [maxCountPerDocument, maxByteCountPerDocument],
      },
      {
        sql: `DELETE FROM snapshots WHERE id IN (
                SELECT id FROM (
                  SELECT id, sum(byte_count) OVER (ORDER BY id DESC) AS running_size FROM snapshots
                ) WHERE running_size > ?
              )`,
        parameters: [maxTotalByteCount],
      },
    ];
  }
}
