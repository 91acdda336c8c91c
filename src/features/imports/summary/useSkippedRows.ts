import { useQuery } from '@tanstack/react-query';

import { getSkippedRows, type OwnImport, type SkippedRows } from '~/db/imports';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useServices } from '~/services/useServices';

/** An import from another phone has its errors on the server, without the cells of their rows. */
export function useSkippedRows({ id, rowsTotal, rowsAccepted }: OwnImport) {
  const { api } = useServices();
  const localQuery = useDatabaseQuery({
    queryKey: ['importSkippedRows', id],
    tables: [],
    queryFn: (db) => getSkippedRows(db, id),
  });
  const needsServer = localQuery.data === null && rowsAccepted < rowsTotal;
  const serverQuery = useQuery({
    queryKey: ['importSkippedRows', id],
    async queryFn({ signal }): Promise<SkippedRows> {
      const { errors } = await api.request(
        (client) => client.GET('/imports/{id}', { params: { path: { id } } }),
        { signal },
      );
      return { columns: [], rows: errors.map((error) => ({ error, cells: [] })) };
    },
    enabled: needsServer,
  });
  return needsServer ? serverQuery : localQuery;
}
