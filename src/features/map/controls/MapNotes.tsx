import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OfflineArea } from '~/db/offlineAreas';
import { isPositionDownloaded } from '~/features/offline-areas/isPositionDownloaded';
import { useFormat } from '~/hooks/useFormat';
import type { LngLat } from '~/lib/mercator';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import { hasFilters, type MapFilters } from '../filters/mapFilters';
import type { MapFeatures } from '../layers/useMapFeatures';
import { MapNote } from './MapNote';

interface MapNotesProps {
  center: LngLat;
  filters: MapFilters;
  features: MapFeatures;
  records: { isEmpty: boolean; hasFailed: boolean };
  offlineAreas: OfflineArea[];
}

/** Says what is missing from the map, and why. */
export function MapNotes({ center, filters, features, records, offlineAreas }: MapNotesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { queryClient } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { obisSample, range } = features;

  const unfinishedArea = offlineAreas.find(({ state }) => state !== 'complete');
  const hasSamples =
    range?.origin === 'sample' ||
    [...features.zones, ...features.habitats].some(({ isSample }) => isSample);
  const openOfflineAreas = () => navigation.navigate('OfflineAreas');

  return (
    <>
      {!isOnline && !isPositionDownloaded(offlineAreas, center) && (
        <MapNote
          isWarning
          icon="cloud-offline-outline"
          message={t('map.notes.notDownloaded')}
          onPress={openOfflineAreas}
        />
      )}
      {isOnline && (records.hasFailed || features.hasFailed) && (
        <MapNote
          isWarning
          icon="refresh"
          message={t('map.notes.loadFailed')}
          onPress={() => queryClient.invalidateQueries()}
        />
      )}
      {unfinishedArea?.state === 'downloading' && (
        <MapNote
          icon="cloud-download-outline"
          message={t('offlineAreas.downloading', {
            name: unfinishedArea.name,
            percent: formatNumber(unfinishedArea.progress, { style: 'percent' }),
          })}
          onPress={openOfflineAreas}
        />
      )}
      {isOnline && unfinishedArea?.state === 'incomplete' && (
        <MapNote
          isWarning
          icon="cloud-download-outline"
          message={t('offlineAreas.stopped', { name: unfinishedArea.name })}
          onPress={openOfflineAreas}
        />
      )}
      {records.isEmpty && (
        <MapNote
          icon="leaf-outline"
          message={t(hasFilters(filters) ? 'map.notes.noMatches' : 'map.notes.noRecords')}
        />
      )}
      {range?.origin === 'none' && (
        <MapNote icon="help-circle-outline" message={t('map.notes.noRange')} />
      )}
      {range?.origin === 'derived' && (
        <MapNote icon="information-circle-outline" message={t('map.derivedRange')} />
      )}
      {features.hasObisFailed && (
        <MapNote isWarning icon="fish-outline" message={t('map.notes.obisFailed')} />
      )}
      {obisSample && (
        <MapNote
          icon="fish-outline"
          message={t('map.notes.obisCount', {
            shown: obisSample.items.length,
            total: obisSample.total,
          })}
        />
      )}
      {hasSamples && <MapNote icon="flask-outline" message={t('map.notes.samples')} />}
    </>
  );
}
