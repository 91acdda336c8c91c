import type { ErrorRequestHandler } from 'express';
import { isConnectionError } from '../db/connectionErrors.js';
import { ApiError } from './problems.js';

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters
export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  if (response.headersSent) {
    // Express's own handler would do the same, but print the error without redaction.
    request.log.error({ err: error }, 'The response was interrupted');
    response.destroy();
    return;
  }

  const { problem } = toApiError(error);
  if (problem.status >= 500) request.log.error({ err: error }, problem.title);
  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
  response.status(problem.status).type('application/problem+json').json(problem);
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return new ApiError('internal_error', 'Unexpected error');

  // Express and its body parser mark the client's errors with a 4xx `status`.
  if ('status' in error && typeof error.status === 'number' && error.status < 500) {
    return 'limit' in error
      ? new ApiError('body_too_large', `body must be at most ${Number(error.limit)} bytes`)
      : new ApiError('invalid_request', error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database did not answer; retry later');
  }
  return new ApiError('internal_error', 'Unexpected error');
}
