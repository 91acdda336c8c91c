import type { z } from 'zod';
import { ApiError } from './problems.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates one part of a request. `location` names that part in error messages. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  location: string,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    const errors = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => ({
      field: issue.path.join('.') || location,
      message:
        typeof issue.input === 'number'
          ? `${issue.message}, received ${issue.input}`
          : issue.message,
    }));
    const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
    throw new ApiError('invalid_request', detail, { errors });
  }
  if (containsUnstorableText(result.data)) {
    throw new ApiError(
      'invalid_request',
      `${location} must not contain NUL characters or unpaired surrogates`,
    );
  }
  return result.data;
}

/** PostgreSQL rejects these characters, which would otherwise surface as a 500. */
function containsUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  if (typeof value !== 'object' || value === null) return false;
  return (Array.isArray(value) ? value : Object.entries(value).flat()).some(containsUnstorableText);
}
