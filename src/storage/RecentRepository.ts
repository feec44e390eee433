import { z } from 'zod';
import type { EditorPosition } from '../editor-protocol/commands';
import type { Database } from '../platform/Database';
import type { DocumentReference } from '../platform/DocumentAccess';
import { getReferenceValues, readReference, REFERENCE_COLUMNS, referenceRowSchema } from './columns';

export const MAX_RECENT_COUNT = 20;

export interface RecentDocument {
  reference: DocumentReference;
  /** ISO 8601. */
  lastOpenedAt: string;
  position: EditorPosition;
}

const offsetSchema = z.number().int().nonnegative().catch(0);

const recentRowSchema = referenceRowSchema.extend({
  last_opened_at: z.iso.datetime(),
  cursor_offset: offsetSchema,
  scroll_offset: offsetSchema,
});

export class RecentRepository {
  constructor(private readonly database: Database) {}

  /** Most recently opened first. Invalid rows are left out. */
  async listRecents(): Promise<RecentDocument[]> {
    const rows = await this.database.execute('SELECT * FROM recents ORDER BY open_order DESC');
    return rows
      .flatMap((row) => recentRowSchema.safeParse(row).data ?? [])
      .map((row) => ({
        reference: readReference(row),
        lastOpenedAt: row.last_opened_at,
        position: { cursorOffset: row.cursor_offset, scrollOffset: row.scroll_offset },
      }));
  }

  /** Makes reference the first recent, keeps its position, and drops the rows beyond MAX_RECENT_COUNT. */
  addRecent(reference: DocumentReference): Promise<void> {
    return this.database.executeTransaction([
      {
        // open_order, unlike last_opened_at, is unaffected by changes of the device's clock.
        sql: `INSERT INTO recents (${REFERENCE_COLUMNS}, last_opened_at, open_order)
              VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(open_order), 0) + 1 FROM recents))
              ON CONFLICT (document_key) DO UPDATE SET
                bookmark = excluded.bookmark,
                display_name = excluded.display_name,
                location_label = excluded.location_label,
                last_opened_at = excluded.last_opened_at,
                open_order = excluded.open_order`,
        parameters: [...getReferenceValues(reference), new Date().toISOString()],
      },
      {
        sql: `DELETE FROM recents WHERE document_key NOT IN
                (SELECT document_key FROM recents ORDER BY open_order DESC LIMIT ${MAX_RECENT_COUNT})`,
      },
    ]);
  }

  /** Does nothing if documentKey is not a recent. */
  writePosition(documentKey: string, position: EditorPosition): Promise<void> {
    const sql = 'UPDATE recents SET cursor_offset = ?, scroll_offset = ? WHERE document_key = ?';
    const parameters = [position.cursorOffset, position.scrollOffset, documentKey];
    return this.database.executeTransaction([{ sql, parameters }]);
  }

  /** Replaces any other row of reference.documentKey. */
  moveRecent(previousKey: string, reference: DocumentReference): Promise<void> {
    const sql = `UPDATE OR REPLACE recents SET (${REFERENCE_COLUMNS}) = (?, ?, ?, ?) WHERE document_key = ?`;
    const parameters = [...getReferenceValues(reference), previousKey];
    return this.database.executeTransaction([{ sql, parameters }]);
  }

  deleteRecent(documentKey: string): Promise<void> {
    const sql = 'DELETE FROM recents WHERE document_key = ?';
    return this.database.executeTransaction([{ sql, parameters: [documentKey] }]);
  }
}
