import { Client } from 'pg';

/** Runs one statement on a connection of its own. */
export async function runSql(databaseUrl: string, sql: string, parameters: unknown[] = []) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}
