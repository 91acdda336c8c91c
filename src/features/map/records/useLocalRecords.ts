import { useMemo } from 'react';

import {
  listOfflinePoints,
  OFFLINE_OBSERVATION_TABLES,
  type OfflinePoint,
} from '~/db/offlineAreaData';
import { listOwnRecords, listUnsentObservations, RECORD_TABLES } from '~/db/recordQueries';
import { containsPosition, type Bounds } from '~/lib/mercator';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

import { matchesFilters, type MapFilters } from '../filters/mapFilters';
import { summarizeOwnObservations } from './recordSummary';

const MAX_OWN_RECORD_COUNT = 1000;

/**
 * The matching records that the phone holds. With the server reachable these are only the unsent
 * ones; without it, also the user's sent records and those of the offline areas.
 * `bounds` and `filters` must keep their identity between renders.
 */
export function useLocalRecords(bounds: Bounds, filters: MapFilters, isServerAvailable: boolean) {
  const { data: unsentRecords } = useDatabaseQuery({
    queryKey: ['map-unsent-records'],
    tables: RECORD_TABLES,
    queryFn: async (db, accountId) =>
      summarizeOwnObservations(db, await listUnsentObservations(db, accountId)),
  });
  const { data: ownRecords } = useDatabaseQuery({
    queryKey: ['map-own-records'],
    tables: RECORD_TABLES,
    async queryFn(db, accountId) {
      const records = await listOwnRecords(db, accountId, {
        kind: 'observation',
        limit: MAX_OWN_RECORD_COUNT,
      });
      return summarizeOwnObservations(
        db,
        records.filter((record) => record.kind === 'observation'),
      );
    },
    enabled: !isServerAvailable,
  });
  const { data: offlinePoints } = useDatabaseQuery({
    queryKey: ['map-offline-points', bounds],
    tables: OFFLINE_OBSERVATION_TABLES,
    queryFn: (db, accountId) => listOfflinePoints(db, accountId, bounds),
    enabled: !isServerAvailable,
    keepsPreviousData: true,
  });

  return useMemo(() => {
    const filterRecords = <Point extends OfflinePoint>(points: Point[] = []) =>
      points.filter(
        (point) =>
          containsPosition(bounds, [point.lng, point.lat]) && matchesFilters(point, filters),
      );
    return {
      unsent: filterRecords(unsentRecords),
      sent: isServerAvailable ? [] : filterRecords(ownRecords).filter(({ isUnsent }) => !isUnsent),
      downloaded: isServerAvailable ? [] : filterRecords(offlinePoints),
    };
  }, [unsentRecords, ownRecords, offlinePoints, bounds, filters, isServerAvailable]);
}
