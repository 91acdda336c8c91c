import type { SqlDatabase } from '~/adapters/database/types';

/** What a query module needs: the database itself or an open transaction. */
export type SqlExecutor = SqlDatabase;

export type ChangeListener = (changedTables: ReadonlySet<string>) => void;

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use only the executor
   * that it receives: a call on the database itself waits for this transaction and deadlocks.
   */
  transaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed rows. Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}

// `synchronous = FULL` makes a saved record survive a power cut, which WAL alone does not.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;`;

const WRITTEN_TABLE_PATTERN =
  /\b(?:(?:INSERT|REPLACE)(?: OR \w+)? INTO|(?<!DO )UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/gi;

/** Wraps `connection` so that the tables that its statements write are added to `changedTables`. */
function trackChanges(connection: SqlDatabase, changedTables: Set<string>): SqlExecutor {
  function addWrittenTables(sql: string) {
    for (const [, table] of sql.matchAll(WRITTEN_TABLE_PATTERN)) {
      if (table) changedTables.add(table);
    }
  }

  return {
    getAll: (sql, parameters) => connection.getAll(sql, parameters),
    getFirst: (sql, parameters) => connection.getFirst(sql, parameters),
    async exec(sql) {
      await connection.exec(sql);
      addWrittenTables(sql);
    },
    async run(sql, parameters) {
      const result = await connection.run(sql, parameters);
      if (result.changedRowCount > 0) addWrittenTables(sql);
      return result;
    },
  };
}

/**
 * Serialises all access to one connection. expo-sqlite's own transactions either absorb unrelated
 * concurrent statements or open a second connection without these pragmas.
 */
export async function openDatabase(connection: SqlDatabase): Promise<Database> {
  await connection.exec(CONNECTION_PRAGMAS);
  const listeners = new Set<ChangeListener>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(work: (executor: SqlExecutor) => Promise<Result>) {
    const operation = lastOperation.then(async () => {
      const changedTables = new Set<string>();
      const result = await work(trackChanges(connection, changedTables));
      if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
      return result;
    });
    lastOperation = operation.catch(() => undefined);
    return operation;
  }

  return {
    exec: (sql) => runExclusively((executor) => executor.exec(sql)),
    run: (sql, parameters) => runExclusively((executor) => executor.run(sql, parameters)),
    getAll: (sql, parameters) => runExclusively((executor) => executor.getAll(sql, parameters)),
    getFirst: (sql, parameters) => runExclusively((executor) => executor.getFirst(sql, parameters)),
    transaction: (work) =>
      runExclusively(async (executor) => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(executor);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK would mask that error.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
