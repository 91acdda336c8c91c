import type { Database, SqlExecutor } from './connection';

export interface Migration {
  /** The file name without its extension. It identifies the migration, so it never changes. */
  name: string;
  sql: string;
  /** Runs after `sql` in the same transaction, for steps that SQL alone cannot express. */
  apply?(transaction: SqlExecutor): Promise<void>;
}

/** Applies the migrations that this database has not seen, each in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  await database.exec('CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY)');
  const appliedRows = await database.getAll<{ name: string }>('SELECT name FROM schema_migrations');
  const appliedNames = new Set(appliedRows.map((row) => row.name));

  for (const migration of migrations.filter(({ name }) => !appliedNames.has(name))) {
    await database.transaction(async (transaction) => {
      await transaction.exec(migration.sql);
      await migration.apply?.(transaction);
      await transaction.run('INSERT INTO schema_migrations (name) VALUES (?)', [migration.name]);
    });
  }
}
