import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl());
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
