import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeSha256 } from '../lib/hashes.js';
import { ApiError } from './problems.js';

const WINDOW_SECONDS = 3600;

interface RateLimit {
  name: string;
  /** What the limit is counted for, such as an email or IP address. Only its hash is stored. */
  subject: string;
  requestsPerHour: number;
}

/** Counts one request in PostgreSQL, so that all server processes share the limit. */
export async function enforceRateLimit(database: pg.Pool, limit: RateLimit): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestsPerHour,
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(computeSha256(limit.subject).toString('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `${limit.name} is limited to ${limit.requestsPerHour} requests per hour`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}
