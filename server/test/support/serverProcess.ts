// Runs the production entry point in a process of its own. The benchmark uses this too.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { startMailServer } from '../../dev/startMailServer.js';
import { startObisServer } from '../../dev/startObisServer.js';
import { startPushServer } from '../../dev/startPushServer.js';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const NODE_ARGUMENTS = {
  source: ['--import', 'tsx', 'src/main.ts'],
  compiled: ['--enable-source-maps', 'dist/main.js'],
};

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, which is null when a signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts SMTP, OBIS and push stand-ins on loopback. `environment` points a server at them. */
export async function startStandIns() {
  const mailServer = await startMailServer(() => undefined);
  const pushServer = await startPushServer();
  const environment = {
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'no-reply@example.org',
    OBIS_URL: await startObisServer(),
    EXPO_BASE_URL: pushServer.url,
  };
  const getLatestCode = (email: string) =>
    mailServer.listMessages().find(({ to }) => to === email)?.code ?? '';
  return { environment, pushServer, getLatestCode };
}

export async function startServerProcess(
  entryPoint: keyof typeof NODE_ARGUMENTS,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS[entryPoint], {
    cwd: SERVER_DIRECTORY,
    env: { LISTEN_ADDRESS: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(() => child.exitCode);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) {
        resolve(z.object({ port: z.int() }).parse(JSON.parse(line)).port);
      }
    });
    void exit.then((code) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
