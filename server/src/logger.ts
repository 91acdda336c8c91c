import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode } from './lib/errorCodes.js';

/** What the messages of PostgreSQL, PostGIS, SMTP servers and Expo can quote from a request. */
const PERSONAL_VALUE_PATTERNS = [
  // PostgreSQL writes a rejected value in quotes after a colon.
  /(?<=: )".*"/gs,
  /\S+@\S+/g,
  /Expo(nent)?PushToken\[.*?\]/g,
  // A decimal number, unless it is part of an IP address or a version.
  /(?<![\d.])\d+\.\d+(?!\.?\d)/g,
  // A sign-in code, or a position in microdegrees.
  /\b\d{6,}\b/g,
];
const MAX_MESSAGE_LENGTH = 1000;

export function redactMessage(message: string): string {
  return PERSONAL_VALUE_PATTERNS.reduce(
    (text, pattern) => text.replaceAll(pattern, '[redacted]'),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** Omits an error's other properties: pg puts row values in `detail`, and body-parser the body. */
export function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: redactMessage(error.message),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
