import { setTimeout as delay } from 'node:timers/promises';

import execa from 'execa';

const POLL_INTERVAL_MS = 150;

export interface HttpProcess {
  url: string;
  /** Resolves when the process ends, with its output unless that went to the terminal. */
  waitForExit(): Promise<string>;
  stop(): Promise<void>;
}

/** `captured`: kept for error messages. `printed`: shown. `interactive`: also reads the keyboard. */
export type OutputMode = 'captured' | 'printed' | 'interactive';

const STDIO_BY_OUTPUT_MODE = {
  captured: ['ignore', 'pipe', 'pipe'],
  printed: ['ignore', 'inherit', 'inherit'],
  interactive: ['inherit', 'inherit', 'inherit'],
} as const;

interface HttpProcessOptions {
  nodeArguments: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  port: number;
  /** Answers with a 2xx status once the process is ready. */
  readinessPath: string;
  outputMode: OutputMode;
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url, { method: 'HEAD' })).ok;
  } catch {
    return false;
  }
}

/** Starts a Node process and waits until it serves HTTP. It ends when this process does. */
export async function startHttpProcess(options: HttpProcessOptions): Promise<HttpProcess> {
  const url = `http://localhost:${options.port}`;
  const subprocess = execa(process.execPath, options.nodeArguments, {
    cwd: options.workingDirectory,
    // Jest sets NODE_ENV to "test", which changes how Metro and Express behave.
    env: { ...process.env, NODE_ENV: 'development', ...options.environment },
    stdio: STDIO_BY_OUTPUT_MODE[options.outputMode],
    all: true,
    reject: false,
  });
  const waitForExit = async () => (await subprocess).all ?? '';

  while (!(await isResponding(url + options.readinessPath))) {
    if (subprocess.exitCode !== null || subprocess.signalCode !== null) {
      // Output that went to the terminal has already given the reason, so the message is empty.
      throw new Error(await waitForExit());
    }
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url,
    waitForExit,
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
