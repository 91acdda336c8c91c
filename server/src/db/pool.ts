import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of a transaction. Query functions accept either. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
// The default parser returns local midnight, which serialises as the previous day in India.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
// Counts, coordinate sums and change versions all stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);

interface PoolOptions {
  size?: number;
  logger?: Logger;
}

export function createPool(databaseUrl: string, { size, logger }: PoolOptions = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than it saves on the map and insight aggregates.
    options: '-c jit=off',
    types,
  });

  // Without listeners, a PostgreSQL restart is an uncaught exception. With them, the pool discards
  // the broken connections and opens new ones on demand.
  pool.on('error', (error) => logger?.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}
