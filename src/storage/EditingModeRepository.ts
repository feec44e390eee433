import { z } from 'zod';
import type { EditingMode } from '../editor-protocol/configuration';
import type { Database } from '../platform/Database';

const editingModeSchema = z.enum(['prose', 'code']);

/** Holds only the modes that the user chose, not the defaults. */
export class EditingModeRepository {
  constructor(private readonly database: Database) {}

  async readEditingMode(documentKey: string): Promise<EditingMode | null> {
    const sql = 'SELECT editing_mode FROM editing_modes WHERE document_key = ?';
    const [row] = await this.database.execute(sql, [documentKey]);
    return editingModeSchema.safeParse(row?.editing_mode).data ?? null;
  }

  writeEditingMode(documentKey: string, editingMode: EditingMode): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO editing_modes (document_key, editing_mode) VALUES (?, ?)';
    return this.database.executeTransaction([{ sql, parameters: [documentKey, editingMode] }]);
  }

  moveEditingMode(previousKey: string, documentKey: string): Promise<void> {
    const sql = 'UPDATE OR REPLACE editing_modes SET document_key = ? WHERE document_key = ?';
    return this.database.executeTransaction([{ sql, parameters: [documentKey, previousKey] }]);
  }
}
