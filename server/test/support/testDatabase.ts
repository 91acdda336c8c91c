import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import { readDatabaseUrl } from '../../src/config.js';
import { replaceDatabaseName, withMaintenanceConnection } from '../../src/db/administration.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';
import { computeSha256 } from '../../src/lib/hashes.js';

const TEMPLATE_NAME = 'vanika_test_template';
const TEMPLATE_SOURCES = [MIGRATIONS_DIRECTORY, path.resolve(import.meta.dirname, '../../data')];

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/**
 * Clones a migrated template on the server at DATABASE_URL. The template stays there between runs,
 * and is rebuilt when a migration or the seed data changes.
 */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = readDatabaseUrl();
  const name = `vanika_test_${randomUUID().replaceAll('-', '')}`;

  await withMaintenanceConnection(serverUrl, async (client) => {
    // Test files run in parallel processes. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    await updateTemplate(client, serverUrl);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${TEMPLATE_NAME}`);
    await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });

  return {
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      await withMaintenanceConnection(serverUrl, (client) =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      );
    },
  };
}

async function updateTemplate(client: pg.Client, serverUrl: string): Promise<void> {
  const sourceHash = await hashTemplateSources();
  const { rowCount } = await client.query(
    `SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2`,
    [TEMPLATE_NAME, sourceHash],
  );
  if (rowCount === 1) return;

  await client.query(`DROP DATABASE IF EXISTS ${TEMPLATE_NAME} WITH (FORCE)`);
  await migrateDatabase(replaceDatabaseName(serverUrl, TEMPLATE_NAME));
  await client.query(`COMMENT ON DATABASE ${TEMPLATE_NAME} IS '${sourceHash}'`);
}

async function hashTemplateSources(): Promise<string> {
  const contents = [];
  for (const directory of TEMPLATE_SOURCES) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    const filePaths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name));
    for (const filePath of filePaths.sort()) contents.push(await readFile(filePath));
  }
  return computeSha256(Buffer.concat(contents)).toString('hex');
}
