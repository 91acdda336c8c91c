import pg from 'pg';
import { getErrorCode } from '../lib/errorCodes.js';
import { OperatorError } from '../lib/OperatorError.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const INVALID_CATALOG_NAME = '3D000';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `operation` on a connection of its own. A failure to connect is an OperatorError. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || getErrorCode(cause);
    const { host } = new URL(databaseUrl);
    throw new OperatorError(`Cannot connect to PostgreSQL at ${host} (DATABASE_URL): ${reason}`, {
      cause,
    });
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Connects to the `postgres` database of the same server, to create or drop other databases. */
export function withMaintenanceConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), operation);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof Error) || getErrorCode(error.cause) !== INVALID_CATALOG_NAME)
      throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await withMaintenanceConnection(databaseUrl, (client) =>
      client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
    ).catch((cause: Error) => {
      throw new OperatorError(`Cannot create the database ${name}: ${cause.message}`);
    });
  }
}
