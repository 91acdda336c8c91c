import { once } from 'node:events';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { assertDatabaseIsMigrated } from './db/migrate.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = readConfig();
  await assertDatabaseIsMigrated(config.DATABASE_URL);

  const dependencies = createDependencies(config);
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port: server.port }, 'Listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  dependencies.logger.info('Shutting down');
  await server.stop();
});
