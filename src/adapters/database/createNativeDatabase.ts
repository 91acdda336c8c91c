import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from './types';

const DATABASE_FILE_NAME = 'vanika.db';

export function createNativeDatabase(): SqlDatabase {
  let connectionPromise: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connectionPromise ??= openDatabaseAsync(DATABASE_FILE_NAME).catch((error: unknown) => {
      // The next call tries again, for example after the user frees storage.
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    exec: async (sql) => (await getConnection()).execAsync(sql),
    async run(sql, parameters = []) {
      const result = await (await getConnection()).runAsync(sql, [...parameters]);
      return { changedRowCount: result.changes };
    },
    getAll: async (sql, parameters = []) =>
      (await getConnection()).getAllAsync(sql, [...parameters]),
    getFirst: async (sql, parameters = []) =>
      (await getConnection()).getFirstAsync(sql, [...parameters]),
  };
}
