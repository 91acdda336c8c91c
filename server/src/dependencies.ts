import type pg from 'pg';
import type { Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock.js';
import { createSmtpMailer, type Mailer } from './adapters/mail.js';
import { createDiskMediaStorage, type MediaStorage } from './adapters/mediaStorage.js';
import { createObisClient, type ObisClient } from './adapters/obis.js';
import { createExpoPushClient, type PushClient } from './adapters/push.js';
import type { Config } from './config.js';
import { createPool } from './db/pool.js';
import { createLogger } from './logger.js';

/** Everything that route handlers and jobs use to reach outside the process. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  obis: ObisClient;
  push: PushClient;
}

/** Creates the real adapters. None of them connects before its first use. */
export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createPool(config.DATABASE_URL, { size: config.DATABASE_POOL_SIZE, logger }),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    obis: createObisClient({ baseUrl: config.OBIS_URL }),
    push: createExpoPushClient({
      baseUrl: config.EXPO_BASE_URL,
      accessToken: config.EXPO_ACCESS_TOKEN,
    }),
  };
}
