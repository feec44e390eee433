import { z } from 'zod';
import type { Database } from '../platform/Database';

const settingsRowSchema = z.object({ json: z.string() });

/** Neither method rejects. Storage.statusStore reports a failed write. */
export class SettingsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to the parsed, unvalidated JSON, or to undefined if there is none or it is unreadable. */
  async read(): Promise<unknown> {
    try {
      const [row] = await this.database.execute('SELECT json FROM settings');
      return row && JSON.parse(settingsRowSchema.parse(row).json);
    } catch {
      return undefined;
    }
  }

  async write(value: object): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO settings (id, json, updated_at) VALUES (1, ?, ?)';
    const parameters = [JSON.stringify(value), new Date().toISOString()];
    await this.database.executeTransaction([{ sql, parameters }]).catch(() => undefined);
  }
}
