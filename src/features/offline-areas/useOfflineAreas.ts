import { listOfflineAreas } from '~/db/offlineAreas';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

export function useOfflineAreas() {
  return useDatabaseQuery({
    queryKey: ['offline-areas'],
    tables: ['offline_areas'],
    queryFn: listOfflineAreas,
  });
}
