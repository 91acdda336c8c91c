import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';

export type JobName = keyof GraphileWorker.Tasks;

/**
 * Pass the transaction's client, so that the job exists only if that transaction commits. Of the
 * jobs that are due, those with a lower `priority` run first.
 */
export async function enqueueJob<Name extends JobName>(
  transaction: Queryable,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
  priority = 0,
): Promise<void> {
  await transaction.query(
    sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}, priority => ${priority})`,
  );
}
