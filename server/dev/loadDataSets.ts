import type pg from 'pg';
import sql from 'sql-template-tag';
import { withTransaction } from '../src/db/transaction.js';
import type { Dependencies } from '../src/dependencies.js';

export interface DataContext {
  dependencies: Dependencies;
  transaction: pg.PoolClient;
  onProgress: (message: string) => void;
}

export interface DataSet {
  /** Recorded in the database once the data set is loaded. */
  name: string;
  /** Data sets that this one replaces. They are not loaded after it. */
  replaces?: string[];
  load: (context: DataContext) => Promise<void>;
}

async function markAsLoaded(transaction: pg.PoolClient, name: string): Promise<boolean> {
  const { rowCount } = await transaction.query(
    sql`INSERT INTO dev.loaded_data_sets VALUES (${name}) ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

/** Loads each data set that the database lacks, in a transaction of its own. */
export async function loadDataSets(
  dependencies: Dependencies,
  dataSets: DataSet[],
  onProgress: (message: string) => void,
): Promise<void> {
  await dependencies.database.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.loaded_data_sets (name text PRIMARY KEY)`);

  for (const { name, replaces = [], load } of dataSets) {
    await withTransaction(dependencies.database, async (transaction) => {
      if (!(await markAsLoaded(transaction, name))) return;
      onProgress(`Loading ${name}`);
      await load({ dependencies, transaction, onProgress });
      for (const replacedName of replaces) await markAsLoaded(transaction, replacedName);
    });
  }
}
