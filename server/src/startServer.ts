import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.js';
import { startJobRunner } from './jobs/runner.js';
import { OperatorError } from './lib/OperatorError.js';

// A 10 MB photo takes longer than Node's default of five minutes on a 2G connection.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Serves `app` on `config.PORT` and runs the background jobs. Omit `host` for all interfaces. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  host?: string,
): Promise<RunningServer> {
  const { config, database } = dependencies;
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, host), 'listening').catch((cause: Error) => {
    throw new OperatorError(`Cannot listen on PORT ${config.PORT}: ${cause.message}`);
  });
  const jobRunner = await startJobRunner(dependencies);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
      clearTimeout(timeout);
      await database.end();
    },
  };
}
