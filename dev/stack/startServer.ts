import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_ROOT } from './paths';
import { startHttpProcess, type HttpProcess, type OutputMode } from './startHttpProcess';

interface ServerOptions {
  databaseUrl: string;
  port: number;
  outputMode: OutputMode;
  environment?: Record<string, string>;
}

/** Starts the server's development entry point, which creates, migrates and fills the database. */
export async function startServer(options: ServerOptions): Promise<HttpProcess> {
  if (!existsSync(path.join(SERVER_ROOT, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  const referenceDataDirectory = process.env.REFERENCE_DATA_DIRECTORY;
  return startHttpProcess({
    nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
    workingDirectory: SERVER_ROOT,
    environment: {
      DATABASE_URL: options.databaseUrl,
      PORT: String(options.port),
      // A relative path is relative to the caller's directory, not to server/.
      ...(referenceDataDirectory && {
        REFERENCE_DATA_DIRECTORY: path.resolve(referenceDataDirectory),
      }),
      ...options.environment,
    },
    port: options.port,
    readinessPath: '/health',
    outputMode: options.outputMode,
  });
}
