import type { Database as SqliteDatabase, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlRow, SqlValue } from '../../src/platform/Database';

// sqlite-wasm's own decoder drops a leading U+FEFF, which is part of a text that has two byte order marks.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

function readColumn(statement: PreparedStatement, columnIndex: number): unknown {
  const value = statement.get(columnIndex);
  if (typeof value !== 'string') return value;
  return textDecoder.decode(statement.getBlob(columnIndex) ?? undefined);
}

function executeStatement(sqlite: SqliteDatabase, sql: string, parameters: SqlValue[] = []): SqlRow[] {
  const statement = sqlite.prepare(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      const columns = statement.getColumnNames().map((name, index) => [name, readColumn(statement, index)]);
      rows.push(Object.fromEntries(columns));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

/** Adapts a sqlite-wasm oo1 database. Runs in Node and in a browser. */
export function wrapSqliteDatabase(sqlite: SqliteDatabase): Database {
  return {
    async execute(sql, parameters) {
      return executeStatement(sqlite, sql, parameters);
    },
    async executeTransaction(statements) {
      sqlite.transaction(() => {
        statements.forEach(({ sql, parameters }) => executeStatement(sqlite, sql, parameters));
      });
    },
  };
}
