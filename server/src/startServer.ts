import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.js';
import { startJobRunner } from './jobs/runner.js';
import { OperatorError } from './lib/OperatorError.js';

// A 10 MB photo takes longer than Node's default of five minutes on a 2G connection.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
// Above the 60 s after which common proxies close an idle connection, so none reuses a closed one.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Serves `app` on `config.PORT` and runs the background jobs. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, database } = dependencies;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(server.listen(config.PORT, config.LISTEN_ADDRESS), 'listening').catch(
    (cause: Error) => {
      throw new OperatorError(`Cannot listen on PORT ${config.PORT}: ${cause.message}`);
    },
  );
  const jobRunner = await startJobRunner(dependencies);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeServer(server), jobRunner.stop()]);
      await database.end();
    },
  };
}

/** `close` alone keeps serving a keep-alive connection that was busy when it was called. */
async function closeServer(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
