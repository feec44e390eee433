export type SqlValue = string | number | null;

export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls run in the order in which they were made. */
export interface Database {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs the statements in one transaction: either all of them take effect, or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
