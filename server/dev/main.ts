// The development entry point: the real server with local stand-ins for SMTP, OBIS and push.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { resolveUserPath } from '../src/cli/resolveUserPath.js';
import { runCommand } from '../src/cli/runCommand.js';
import { loadEnvironment, readConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/startServer.js';
import { createDevApp } from './createDevApp.js';
import { listRealDataSets, sampleDataSets } from './dataSets.js';
import { loadDataSets } from './loadDataSets.js';
import { startMailServer } from './startMailServer.js';
import { startObisServer } from './startObisServer.js';
import { startPushServer } from './startPushServer.js';
import { createTestLogins } from './testLogins.js';

const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('.media', import.meta.url));
// Screenshot runs and browser tests sign in hundreds of times from one address.
const SIGN_IN_CODES_PER_HOUR = '100000';

function selectDataSets({ SAMPLE_DATA, REFERENCE_DATA_DIRECTORY }: NodeJS.ProcessEnv) {
  if (SAMPLE_DATA === 'none') return [];
  return REFERENCE_DATA_DIRECTORY
    ? listRealDataSets(resolveUserPath(REFERENCE_DATA_DIRECTORY))
    : sampleDataSets;
}

await runCommand(async () => {
  const environment = loadEnvironment();
  const mailServer = await startMailServer(({ to, code }) => {
    if (code) console.log(`Sign-in code for ${to}: ${code}`);
  });
  const pushServer = await startPushServer();
  const config = readConfig({
    LOG_LEVEL: 'warn',
    ...environment,
    MEDIA_DIRECTORY: environment.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Vanika <no-reply@example.org>',
    OBIS_URL: await startObisServer(),
    EXPO_BASE_URL: pushServer.url,
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: SIGN_IN_CODES_PER_HOUR,
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: SIGN_IN_CODES_PER_HOUR,
  });

  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(config);
  await createTestLogins(dependencies.database);
  await loadDataSets(dependencies, selectDataSets(environment), console.log);

  const server = await startServer(
    createDevApp(dependencies, mailServer, pushServer),
    dependencies,
  );
  console.log(`Server listening on http://localhost:${server.port}`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
  // The stand-ins hold no state worth a graceful shutdown.
  process.exit(0);
});
