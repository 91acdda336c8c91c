import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from './lib/OperatorError.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const positiveInteger = z.coerce.number().int().positive();

const databaseVariables = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE (see server/.env.example)',
  }),
});

const serverVariables = databaseVariables.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be set to the sender address of sign-in emails' }),
  MEDIA_DIRECTORY: z.string({ error: 'must be set to the directory that stores photos' }),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  OBIS_URL: z.url({ protocol: /^https?$/ }).default('https://api.obis.org/v3'),
  EXPO_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  DATABASE_POOL_SIZE: positiveInteger.min(3).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGN_IN_CODES_PER_EMAIL_PER_HOUR: positiveInteger.default(10),
  SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: positiveInteger.default(300),
});

export type Config = z.infer<typeof serverVariables>;
type Environment = Record<string, string | undefined>;

/** Returns the process environment, completed from server/.env when that file exists. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}

export function readConfig(environment = loadEnvironment()): Config {
  return parseVariables(serverVariables, environment);
}

/** For commands that need the database and nothing else. */
export function readDatabaseUrl(environment = loadEnvironment()): string {
  return parseVariables(databaseVariables, environment).DATABASE_URL;
}

function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
  );
}
