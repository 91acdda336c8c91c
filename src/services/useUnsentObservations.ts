import { listUnsentObservations, RECORD_TABLES } from '~/db/recordQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The current account's observations that have a version in the outbox. */
export function useUnsentObservations() {
  return useDatabaseQuery({
    queryKey: ['unsentObservations'],
    tables: RECORD_TABLES,
    queryFn: listUnsentObservations,
  });
}
