import { z } from 'zod';

/** The server answered with an error status. The fields come from its RFC 9457 problem details. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string,
    /** The request fields that the server refused, as paths such as `photoKeys.0`. */
    readonly fields: readonly string[] = [],
  ) {
    super(`Request failed with status ${status} and code ${code}: ${detail}`);
  }
}

export type NetworkErrorCode = 'offline' | 'timeout' | 'unreachable';

/** No response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(
    readonly code: NetworkErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Request received no response: ${code}`, options);
  }
}

const problemSchema = z.object({
  code: z.string(),
  detail: z.string().default(''),
  errors: z.array(z.object({ field: z.string() })).default([]),
});

/** A proxy in front of the server answers with HTML or nothing, so the code derives from `status`. */
function getFallbackCode(status: number): string {
  if (status === 408) return 'timeout';
  if (status === 413) return 'body_too_large';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'internal_error' : 'unknown';
}

export function createApiError(status: number, body: unknown): ApiError {
  const { data: problem } = problemSchema.safeParse(body);
  if (!problem) return new ApiError(status, getFallbackCode(status), 'no problem details');
  const fields = problem.errors.map(({ field }) => field);
  return new ApiError(status, problem.code, problem.detail, fields);
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

// SQLite, Android and iOS each report a full disk only through their message text.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

const codedErrorSchema = z.object({ code: z.string() });

/** Returns the stable code of anything thrown or stored as an error, or 'unknown'. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  if (STORAGE_FULL_PATTERN.test(String(error))) return 'phone_storage_full';
  return codedErrorSchema.safeParse(error).data?.code ?? 'unknown';
}
