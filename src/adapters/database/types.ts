export type SqlValue = string | number | null;

export interface SqlRunResult {
  changedRowCount: number;
}

/**
 * One SQLite connection, opened on first use. Parameters are positional (`?`). The caller sets
 * pragmas and serialises transactions.
 */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRunResult>;
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}
