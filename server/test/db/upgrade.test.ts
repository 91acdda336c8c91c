import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { readDatabaseUrl } from '../../src/config.js';
import { replaceDatabaseName, withMaintenanceConnection } from '../../src/db/administration.js';
import { applyMigrations, migrateDatabase } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { resolveArea } from '../../src/features/insights/areas.js';
import { createSelection } from '../../src/features/insights/selection.js';
import { computeInsights } from '../../src/features/insights/summary.js';
import { buildInput } from '../insights/support.js';

/** Returns a new database with only the first `migrationCount` migrations. */
async function createEarlierDatabase(migrationCount: number) {
  const name = `vanika_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(readDatabaseUrl(), name);
  await applyMigrations(url, migrationCount);
  const database = createPool(url);
  onTestFinished(async () => {
    await database.end();
    await withMaintenanceConnection(url, (client) =>
      client.query(`DROP DATABASE ${name} WITH (FORCE)`),
    );
  });
  return { url, database };
}

it('counts in insights the open records that were stored before 0014_cell_records', async () => {
  const { url, database } = await createEarlierDatabase(13);
  await database.query(`
    INSERT INTO observations (id, change_version, updated_at, observed_at, lat, lng, count,
                              free_text_name, sharing)
    SELECT gen_random_uuid(), 1, now(), '2024-07-15', 11, 77, 1, 'Small frog', sharing
    FROM unnest('{open,open,private}'::sharing_level[]) AS sharing`);

  await migrateDatabase(url);

  const input = buildInput([76, 10, 78, 12]);
  const area = await resolveArea(database, null, input);
  const selection = await createSelection(database, null, area, input);
  expect(await computeInsights(database, selection, new Date())).toMatchObject({ recordCount: 2 });
});
