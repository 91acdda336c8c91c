import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';

import type { Schemas } from '~/api/schemas';
import { listOfflineObservations, OFFLINE_OBSERVATION_TABLES } from '~/db/offlineAreaData';
import type { Bounds } from '~/lib/mercator';
import { createPagingOptions, listPageItems, loadNextPage } from '~/services/paging';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import { toFilterQuery, type MapFilters } from '../filters/mapFilters';
import { summarizeObservation } from './recordSummary';
import { useLocalRecords } from './useLocalRecords';

const PAGE_SIZE = 50;

/** The records within `bounds`: unsent ones, then the server's or, without it, the stored ones. */
export function useRecordList(bounds: Bounds, filters: MapFilters) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [storedLimit, setStoredLimit] = useState(PAGE_SIZE);
  const query = { bbox: bounds.join(), limit: PAGE_SIZE, ...toFilterQuery(filters) };

  const serverQuery = useInfiniteQuery({
    ...createPagingOptions(['map', 'record-list', query], (cursor, signal) =>
      api.request(
        (client) => client.GET('/observations', { params: { query: { ...query, cursor } } }),
        { signal },
      ),
    ),
    select: listPageItems<Schemas['Observation']>,
    enabled: isOnline,
    meta: { isPersisted: false },
  });
  const isServerAvailable = isOnline && !serverQuery.isLoadingError;
  const local = useLocalRecords(bounds, filters, isServerAvailable);

  const downloadedIds = local.downloaded.slice(0, storedLimit).map(({ id }) => id);
  const { data: downloaded = [] } = useDatabaseQuery({
    queryKey: ['map-offline-observations', downloadedIds],
    tables: OFFLINE_OBSERVATION_TABLES,
    queryFn: (db, accountId) => listOfflineObservations(db, accountId, downloadedIds),
    keepsPreviousData: true,
  });

  const observations = isServerAvailable ? (serverQuery.data ?? []) : downloaded;
  return {
    records: uniqBy(
      [...local.unsent, ...local.sent, ...observations.map(summarizeObservation)],
      'id',
    ),
    isLoading: isServerAvailable && serverQuery.isFetching,
    error: serverQuery.error,
    refetch: serverQuery.refetch,
    loadMore() {
      if (!isServerAvailable) setStoredLimit(downloadedIds.length + PAGE_SIZE);
      else loadNextPage(serverQuery);
    },
  };
}
