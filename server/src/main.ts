import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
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

await runCommand(async () => {
  const config = readConfig();
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);
  await assertDatabaseIsMigrated(config.DATABASE_URL);

  const dependencies = createDependencies(config);
  const { logger } = dependencies;
  // Node would print every property of the error, and those of pg hold row values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const signal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const server = await startServer(createApp(dependencies), dependencies);
  logger.info({ port: server.port }, 'Listening');

  await signal;
  logger.info('Shutting down');
  await server.stop();
});
