import { listOwnAnnotations, RECORD_TABLES } from '~/db/recordQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** All annotations of the current account, sent or not. */
export function useOwnAnnotations() {
  return useDatabaseQuery({
    queryKey: ['ownAnnotations'],
    tables: RECORD_TABLES,
    queryFn: listOwnAnnotations,
  });
}
