import os from 'node:os';

import getPort from 'get-port';

import { runCommandLine } from '../scripts/runCommandLine';
import { listTestLogins } from './serverClient';
import { readDatabaseUrl } from './stack/readDatabaseUrl';
import { startPhoneBundler, startPreviewBundler } from './stack/startBundlers';
import { startServer } from './stack/startServer';

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535, received ${value}`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Set ${variableName} to a free port.`);
  }
  return port;
}

function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanEntry?.address ?? 'localhost';
}

runCommandLine(async () => {
  const databaseUrl = readDatabaseUrl();
  const serverPort = await readFreePort('PORT', 3000);
  const bundlerPort = await readFreePort('BUNDLER_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getLanAddress()}:${serverPort}`;

  const server = await startServer({ databaseUrl, port: serverPort, outputMode: 'printed' });
  const [preview, phoneBundler] = await Promise.all([
    startPreviewBundler({ port: previewPort, apiUrl: server.url }),
    startPhoneBundler({ port: bundlerPort, apiUrl: phoneApiUrl }),
  ]);

  const logins = await listTestLogins(server.url);
  console.log(`
Vanika is running. Press Ctrl-C to stop it.

  Browser preview  ${preview.url}  (the first load takes about a minute)
  Phone bundler    ${phoneBundler.url}  (open it from a development build)
  Server           ${server.url}  (phones use ${phoneApiUrl})

Sign in with any email address, or as a test user. The code appears beside the preview.

${logins.map(({ email, description }) => `  ${email.padEnd(26)}${description}`).join('\n')}
`);

  // The phone bundler reads Ctrl-C from the keyboard itself, so any exit stops the rest.
  const processes = [server, preview, phoneBundler];
  console.log(await Promise.race(processes.map((httpProcess) => httpProcess.waitForExit())));
  await Promise.all(processes.map((httpProcess) => httpProcess.stop()));
});
