import { setTimeout } from 'node:timers/promises';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { redactMessage } from '../logger.js';
import { createTasks, CRONTAB } from './tasks.js';

const RESTART_DELAY_MS = 1000;

export function getJobRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { database, logger } = dependencies;
  return {
    pgPool: database,
    taskList: createTasks(dependencies),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) logger.warn(redactMessage(message));
    }),
  };
}

/** Runs jobs until `signal` aborts, and resolves once those in progress have finished. */
export async function runJobs(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  // A runner ends when it cannot store a job's result, as during a restart of PostgreSQL.
  while (!signal.aborted) {
    await runUntilEnd(dependencies, signal).catch((error: unknown) => {
      dependencies.logger.warn({ err: error }, 'The job runner failed');
    });
    if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
  }
}

async function runUntilEnd(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const runner = await run({
    ...getJobRunnerOptions(dependencies),
    crontab: CRONTAB,
    concurrency: 2,
    // Without batching, a failure to store a result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // `stop` rejects when the runner is already ending, which `runner.promise` reports.
  const stopRunner = () => void runner.stop().catch(() => undefined);
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}
