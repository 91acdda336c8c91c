import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { SERVER_ROOT } from './paths';

/** Reads DATABASE_URL from the environment, or else from server/.env. */
export function readDatabaseUrl(): string {
  const filePath = path.join(SERVER_ROOT, '.env');
  const fileVariables: NodeJS.Dict<string> = existsSync(filePath)
    ? { ...parseEnv(readFileSync(filePath, 'utf8')) }
    : {};
  const databaseUrl = process.env.DATABASE_URL || fileVariables.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'DATABASE_URL is not set. Export it or put it in server/.env (see server/.env.example).',
    );
  }
  return databaseUrl;
}
