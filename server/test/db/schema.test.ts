import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, it } from 'vitest';
import { assertDatabaseIsMigrated, migrateDatabase } from '../../src/db/migrate.js';
import { withTransaction } from '../../src/db/transaction.js';
import { createTestContext } from '../support/testContext.js';

const { database, dependencies } = await createTestContext();
const { DATABASE_URL } = dependencies.config;

it('has an index for every foreign key', async () => {
  // A partial index counts only if it omits nothing but NULL.
  const { rows } = await database.query(`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid AND (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
        AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) ~ '^\\(\\w+ IS NOT NULL\\)$'))`);

  expect(rows).toEqual([]);
});

it('applies no migration twice', async () => {
  expect(await migrateDatabase(DATABASE_URL)).toEqual([]);
});

it('names a pending migration', async () => {
  await database.query(`DELETE FROM schema_migrations WHERE name = '0003_observations'`);

  await expect(assertDatabaseIsMigrated(DATABASE_URL)).rejects.toThrow('0003_observations.sql');
});

it('reports an unreachable server in one line without the password', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(migrateDatabase(`postgres://user:secret@127.0.0.1:${port}/vanika`)).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(DATABASE_URL\): [\w ]+$/,
  );
  server.close();
});

it('rolls a failed transaction back', async () => {
  const transaction = withTransaction(database, async (client) => {
    await client.query(`INSERT INTO users (email) VALUES ('asha@example.org')`);
    throw new Error('failed');
  });

  await expect(transaction).rejects.toThrow('failed');
  expect((await database.query('SELECT FROM users')).rowCount).toBe(0);
});
