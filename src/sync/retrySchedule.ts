import { ApiError } from '~/api/errors';

export const FIRST_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 600_000;

const RETRY_DELAYS_MS = [FIRST_RETRY_DELAY_MS, 120_000, MAX_RETRY_DELAY_MS];

/** Thrown by a handler for a failure whose outcome does not follow from an HTTP status. */
export class OutboxError extends Error {
  override readonly name = 'OutboxError';

  constructor(
    readonly code: string,
    readonly isRetryable: boolean,
  ) {
    super(`Outbox item failed with code ${code}`);
  }
}

function isRetryable(error: unknown): boolean {
  if (error instanceof OutboxError) return error.isRetryable;
  if (!(error instanceof ApiError)) return true;
  return error.status >= 500 || error.status === 408 || error.status === 429;
}

/** Returns the delay before the next attempt, or null when only the user can retry. */
export function getRetryDelayMs(error: unknown, earlierFailureCount: number): number | null {
  return isRetryable(error) ? (RETRY_DELAYS_MS[earlierFailureCount] ?? null) : null;
}
