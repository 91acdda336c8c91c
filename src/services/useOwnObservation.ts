import { getOwnObservation, RECORD_TABLES } from '~/db/recordQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** `data` is null when the current account has no such observation. */
export function useOwnObservation(id: string) {
  return useDatabaseQuery({
    queryKey: ['ownObservation', id],
    tables: RECORD_TABLES,
    queryFn: (db, accountId) => getOwnObservation(db, accountId, id),
  });
}
