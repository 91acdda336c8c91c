import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database } = context;

async function insertLockedJob(workerId: string, lockAge: string) {
  await enqueueJob(database, 'removeMediaFiles', { keys: [] });
  await database.query(sql`
    UPDATE graphile_worker._private_jobs
    SET attempts = 1, locked_by = ${workerId}, locked_at = now() - ${lockAge}::interval
    WHERE locked_by IS NULL`);
}

it('runs the job of a killed process, and no job of a process with a recent lock', async () => {
  await insertLockedJob('killed', '6 minutes');
  await insertLockedJob('running', '6 minutes');
  await insertLockedJob('running', '1 second');

  await enqueueJob(database, 'unlockAbandonedJobs', {});
  await context.runJobs();

  const listRemainingJobs = async () =>
    (await database.query<object>('SELECT locked_by FROM graphile_worker.jobs')).rows;
  await expect
    .poll(listRemainingJobs)
    .toEqual([{ locked_by: 'running' }, { locked_by: 'running' }]);
});
