import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';

/** Far above the duration of a task, which takes seconds or fails with a timeout. */
const LOCK_TIMEOUT = '5 minutes';

/**
 * Releases the jobs whose process was killed or lost its database connection, which graphile-worker
 * itself does only after four hours. `force_unlock_workers` releases every job of a process, so a
 * process is skipped while it holds a recent lock for another task.
 */
export async function unlockAbandonedJobs(database: Queryable): Promise<void> {
  await database.query(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE locked_by IS NOT NULL AND task_identifier <> 'unlockAbandonedJobs'
      GROUP BY locked_by
      HAVING max(locked_at) < now() - ${LOCK_TIMEOUT}::interval))`);
}
