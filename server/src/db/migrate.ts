import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as installJobSchema } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { loadSeedArticles } from '../features/library/loadSeedArticles.js';
import { loadSeedSpecies } from '../features/species/loadSeedSpecies.js';
import { getErrorCode } from '../lib/errorCodes.js';
import { OperatorError } from '../lib/OperatorError.js';
import { createDatabaseIfMissing, withConnection } from './administration.js';
import { createPool } from './pool.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const UNDEFINED_TABLE = '42P01';

/**
 * Creates the database if necessary, applies the pending migrations, installs the job queue and
 * loads the seed species and articles. Returns the names of the migrations that it applied.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const appliedNames = await applyMigrations(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    await installJobSchema({ pgPool: pool });
    await loadSeedSpecies(pool);
    await loadSeedArticles(pool);
  } finally {
    await pool.end();
  }
  return appliedNames;
}

/** Applies at most `count` of the pending migrations, and returns their names. */
export async function applyMigrations(databaseUrl: string, count = Infinity): Promise<string[]> {
  await createDatabaseIfMissing(databaseUrl);
  const migrations = await withConnection(databaseUrl, async (client) => {
    await enablePostgis(client);
    return runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count,
      migrationsTable: 'schema_migrations',
      singleTransaction: false,
      // A branch can be merged after a migration with a higher number has been applied.
      checkOrder: false,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  });
  return migrations.map((migration) => migration.name);
}

export async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await withConnection(databaseUrl, listAppliedMigrations);
  const pendingFileName = (await readdir(MIGRATIONS_DIRECTORY)).find(
    (fileName) => !appliedNames.includes(path.basename(fileName, '.sql')),
  );
  if (pendingFileName) {
    throw new OperatorError(`Migration ${pendingFileName} is pending: run \`npm run migrate\``);
  }
}

async function listAppliedMigrations(client: pg.Client): Promise<string[]> {
  try {
    const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
    return rows.map((row) => row.name);
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) return [];
    throw error;
  }
}

async function enablePostgis(client: pg.Client): Promise<void> {
  await client.query('CREATE EXTENSION IF NOT EXISTS postgis').catch((cause: Error) => {
    throw new OperatorError(
      `PostGIS must be installed, and enabled by a superuser, in the database at DATABASE_URL: ${cause.message}`,
    );
  });
}
