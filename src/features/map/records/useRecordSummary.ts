import { hasStatus } from '~/api/errors';
import { getOfflineObservation, OFFLINE_OBSERVATION_TABLES } from '~/db/offlineAreaData';
import { getOwnObservation, RECORD_TABLES } from '~/db/recordQueries';
import { useServerObservation } from '~/features/observations/useServerObservation';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

import { summarizeObservation, summarizeOwnObservations } from './recordSummary';

/** One record: the owner's copy, else the server's, else the one in an offline area. */
export function useRecordSummary(id: string) {
  const { data: local } = useDatabaseQuery({
    queryKey: ['map-record', id],
    tables: [...RECORD_TABLES, ...OFFLINE_OBSERVATION_TABLES],
    async queryFn(db, accountId) {
      const ownObservation = await getOwnObservation(db, accountId, id);
      const [own] = await summarizeOwnObservations(db, ownObservation ? [ownObservation] : []);
      return { own, downloaded: await getOfflineObservation(db, accountId, id) };
    },
  });
  const serverQuery = useServerObservation(id, local !== undefined && !local.own);

  const observation = hasStatus(serverQuery.error, 404, 410)
    ? undefined
    : (serverQuery.data ?? local?.downloaded?.observation);
  return {
    record: local?.own ?? (observation && summarizeObservation(observation)),
    error: serverQuery.error,
    refetch: serverQuery.refetch,
  };
}
