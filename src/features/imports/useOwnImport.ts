import { getOwnImport, IMPORT_TABLES } from '~/db/imports';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

export function useOwnImport(importId: string) {
  return useDatabaseQuery({
    queryKey: ['import', importId],
    tables: IMPORT_TABLES,
    queryFn: (db, accountId) => getOwnImport(db, accountId, importId),
  });
}
