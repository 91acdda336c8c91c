import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { redactMessage } from '../logger.js';
import { createTasks, CRONTAB } from './tasks.js';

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

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  return run({ ...getJobRunnerOptions(dependencies), crontab: CRONTAB, concurrency: 2 });
}
