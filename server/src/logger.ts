import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode } from './lib/errorCodes.js';

/** Omits an error's other properties: pg puts row values in `detail`, and body-parser the body. */
export function serializeError(error: unknown) {
  return error instanceof Error
    ? { type: error.name, code: getErrorCode(error), stack: error.stack }
    : { type: typeof error };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
