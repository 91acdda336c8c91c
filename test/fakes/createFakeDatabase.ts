import initializeSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '~/adapters/database/types';

export interface FakeDatabase extends SqlDatabase {
  /** Reopens the connection: committed data stays, an open transaction and pragmas are lost. */
  reconnect(): void;
}

/** Real SQLite in memory. Unlike the phone's build, it has no FTS5. */
export async function createFakeDatabase(): Promise<FakeDatabase> {
  const { Database } = await initializeSqlJs();
  const database = new Database();

  function selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    const statement = database.prepare(sql);
    try {
      statement.bind([...parameters]);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    exec: async (sql) => void database.exec(sql),
    async run(sql, parameters) {
      selectRows(sql, parameters);
      return { changedRowCount: database.getRowsModified() };
    },
    getAll: async (sql, parameters) => selectRows(sql, parameters),
    getFirst: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      selectRows<Row>(sql, parameters)[0] ?? null,
    reconnect() {
      // SAVEPOINT opens a transaction if there is none, so that ROLLBACK is always valid.
      database.exec('SAVEPOINT reconnect; ROLLBACK');
      // sql.js closes and reopens its in-memory file in order to export it.
      database.export();
    },
  };
}
