import { useTranslation } from 'react-i18next';

import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { ErrorState } from '~/components/states/ErrorState';
import { SkeletonRows } from '~/components/states/Skeleton';
import { ObservationRow } from '~/features/observations/ObservationRow';
import type { Bounds } from '~/lib/mercator';
import { useIsOnline } from '~/services/useIsOnline';

import { hasFilters, type MapFilters } from '../filters/mapFilters';
import { useOpenRecord } from './useOpenRecord';
import { useRecordList } from './useRecordList';

export function RecordList({ bounds, filters }: { bounds: Bounds; filters: MapFilters }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openRecord = useOpenRecord();
  const { records, isLoading, error, refetch, loadMore } = useRecordList(bounds, filters);

  if (records.length === 0) {
    if (isLoading) return <SkeletonRows />;
    if (error || !isOnline) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="leaf-outline"
        title={t(hasFilters(filters) ? 'map.notes.noMatches' : 'map.notes.noRecords')}
      />
    );
  }

  return (
    <List
      data={records}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      renderItem={({ item }) => (
        <ObservationRow record={item} onPress={() => openRecord(item.id)} />
      )}
    />
  );
}
