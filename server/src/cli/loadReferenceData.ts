import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { OperatorError } from '../lib/OperatorError.js';
import { loadReferenceData } from '../reference-data/loadReferenceData.js';
import { resolveUserPath } from './resolveUserPath.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) {
    throw new OperatorError('Usage: npm run load:reference-data -- DIRECTORY');
  }
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);

  const pool = createPool(databaseUrl);
  await withTransaction(pool, (transaction) =>
    loadReferenceData(transaction, resolveUserPath(directory), console.log),
  );
  await pool.end();
  console.log('The reference data is loaded.');
});
