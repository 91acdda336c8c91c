import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '~/components/IconTile';
import { List } from '~/components/lists/List';
import { Row } from '~/components/lists/Row';
import { EmptyState } from '~/components/states/EmptyState';
import { getGeometryBounds, toBounds } from '~/lib/geoJson';
import { containsPosition, intersectsBounds } from '~/lib/mercator';

import { AreaRow } from './areas/AreaRow';
import { MapItemSheet } from './details/MapItemSheet';
import { LegendSwatch } from './layers/LegendSwatch';
import type { LayerSwitches } from './layers/useLayerSwitches';
import { useMapFeatures, type MapFeatures } from './layers/useMapFeatures';
import type { MapItem } from './mapItems';
import type { MapExtent } from './useMapViewport';

type PlaceItem = Exclude<MapItem, { kind: 'record' }>;

function listPlaceItems(features: MapFeatures, { bounds }: MapExtent): PlaceItem[] {
  const { range, speciesId, obisSample } = features;
  return [
    ...(range?.geometry ? [{ kind: 'range' as const, speciesId, range }] : []),
    ...features.annotations
      .filter(({ geometry }) => intersectsBounds(bounds, getGeometryBounds(geometry)))
      .map((annotation) => ({ kind: 'annotation' as const, annotation })),
    ...[...features.zones, ...features.habitats]
      .filter(({ bbox }) => intersectsBounds(bounds, toBounds(bbox)))
      .map((area) => ({ kind: 'area' as const, area })),
    ...(obisSample?.items
      .filter(({ lng, lat }) => containsPosition(bounds, [lng, lat]))
      .map((occurrence) => ({ kind: 'obis' as const, occurrence, credit: obisSample.credit })) ??
      []),
  ];
}

function PlaceRow({ item, onPress }: { item: PlaceItem; onPress: () => void }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'area':
      return <AreaRow area={item.area} onPress={onPress} />;
    case 'range':
      return (
        <Row
          role="button"
          label={t('map.layers.range')}
          leading={<LegendSwatch name="range" size={44} />}
          onPress={onPress}
        />
      );
    case 'obis':
      return (
        <Row
          role="button"
          label={item.occurrence.scientificName}
          description={t('map.layers.obis')}
          leading={<IconTile icon="fish-outline" tone="info" />}
          onPress={onPress}
        />
      );
    case 'annotation':
      return (
        <Row
          role="button"
          label={item.annotation.title ?? t('annotations.detailTitle')}
          description={t(`annotations.category.${item.annotation.category}`)}
          leading={<LegendSwatch name="annotations" size={44} />}
          onPress={onPress}
        />
      );
  }
}

interface PlaceListProps {
  extent: MapExtent;
  switches: LayerSwitches;
  speciesId: string | undefined;
}

/** Everything on the map but the observations, as rows that open the same sheets. */
export function PlaceList({ extent, switches, speciesId }: PlaceListProps) {
  const { t } = useTranslation();
  const [selectedItem, setSelectedItem] = useState<MapItem | null>(null);
  const items = listPlaceItems(useMapFeatures(extent, switches, speciesId), extent);

  if (items.length === 0) return <EmptyState icon="map-outline" title={t('map.noPlaces')} />;
  return (
    <>
      <List
        data={items}
        renderItem={({ item }) => <PlaceRow item={item} onPress={() => setSelectedItem(item)} />}
      />
      <MapItemSheet item={selectedItem} onClose={() => setSelectedItem(null)} />
    </>
  );
}
