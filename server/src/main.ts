import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { isConnectionError } from './db/connectionErrors.js';
import { assertDatabaseIsMigrated } from './db/migrate.js';
import { createDependencies } from './dependencies.js';
import { OperatorError } from './lib/OperatorError.js';
import { startServer } from './startServer.js';

async function prepareMediaDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true })
    .then(() => access(directory, constants.W_OK))
    .catch((cause: Error) => {
      throw new OperatorError(`MEDIA_DIRECTORY must be a writable directory: ${cause.message}`);
    });
}

function handleUncaughtErrors(logger: Logger): void {
  // graphile-worker does not await the statement that stores a job's result, so a restart of
  // PostgreSQL can reject it unhandled. Its batching option stops the runner in that case instead.
  process.on('unhandledRejection', (reason) => {
    if (!isConnectionError(reason)) throw reason;
    logger.warn({ err: reason }, 'A background statement lost its database connection');
  });
  // Node would print every property of the error, and those of pg hold row values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
}

/** The listeners stay, because npm forwards a signal that its process group has already received. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const config = readConfig();
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);
  await assertDatabaseIsMigrated(config.DATABASE_URL);

  const dependencies = createDependencies(config);
  const { logger } = dependencies;
  handleUncaughtErrors(logger);

  const signal = waitForShutdownSignal();
  const server = await startServer(createApp(dependencies), dependencies);
  logger.info({ port: server.port }, 'Listening');

  await signal;
  logger.info('Shutting down');
  await server.stop();
});
