import { getErrorCode } from '../lib/errorCodes.js';

// Socket failures, and the SQLSTATEs with which PostgreSQL ends or refuses a connection.
const CONNECTION_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|08...|57P0.|53300|55000)$/;
// pg gives these failures no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (CONNECTION_ERROR_CODE.test(getErrorCode(error) ?? '') ||
      CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}
