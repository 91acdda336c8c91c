// Other features call these inside their write transaction. Matching runs after the commit.
import type { Queryable } from '../../db/pool.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

/** For a record that is new, has become open, or has been identified. */
export function enqueueObservationAlerts(transaction: Queryable, observationId: string) {
  return enqueueJob(transaction, 'matchObservation', { observationId });
}

export function enqueueImportAlerts(
  transaction: Queryable,
  importId: string,
  observationIds: string[],
) {
  return enqueueJob(transaction, 'matchImport', { importId, observationIds });
}

export function enqueueNewsAlerts(transaction: Queryable, articleId: string) {
  return enqueueJob(transaction, 'matchNews', { articleId });
}
