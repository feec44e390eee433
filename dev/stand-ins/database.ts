import { wrap } from 'comlink';
import type { Database } from '../../src/platform/Database';

const worker = wrap<Database>(
  new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' }),
);

/** SQLite in a worker, stored in the browser's origin-private file system. */
export const database: Database = {
  execute: (sql, parameters) => worker.execute(sql, parameters),
  executeTransaction: (statements) => worker.executeTransaction(statements),
};
