import { getOwnAnnotation, RECORD_TABLES } from '~/db/recordQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** `data` is null when the current account has no such annotation. */
export function useOwnAnnotation(id: string) {
  return useDatabaseQuery({
    queryKey: ['ownAnnotation', id],
    tables: RECORD_TABLES,
    queryFn: (db, accountId) => getOwnAnnotation(db, accountId, id),
  });
}
