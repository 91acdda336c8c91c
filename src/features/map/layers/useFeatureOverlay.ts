import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSource } from '~/adapters/map/types';
import type { Schemas } from '~/api/schemas';
import type { OfflineArea } from '~/db/offlineAreas';
import {
  getBoundsCenter,
  getGeometryBounds,
  toBounds,
  toCollection,
  toFeature,
  type Coordinates,
} from '~/lib/geoJson';

import { useAreaText } from '../areas/useAreaText';
import type { MapLabel } from '../base/placeLabels';
import { useMapColors } from '../base/useMapColors';
import type { MapItem } from '../mapItems';
import { createShapeConverters, type Shape } from './createShapeConverters';
import { buildFeatureLayers } from './featureLayers';
import type { MapFeatures } from './useMapFeatures';

const FEATURE_LABEL_MIN_ZOOM = 6.5;
/** Zone names are long, and further out they reach far beyond their zone. */
const ZONE_LABEL_MIN_ZOOM = 7.5;

type SourceId = keyof ReturnType<typeof buildFeatureLayers>;

interface FeatureOverlayOptions {
  features: MapFeatures;
  focusedArea: Schemas['Area'] | undefined;
  offlineAreas: OfflineArea[] | undefined;
  userPosition: Coordinates | null;
  zoom: number;
  onItemPress: (item: MapItem) => void;
}

/** Converts `data` only when it or `toShapes` changes: a new collection is sent to the renderer again. */
function useShapes<Data>(data: Data | null | undefined, toShapes: (data: Data) => Shape[]) {
  return useMemo(() => {
    const shapes = data ? toShapes(data) : [];
    const features: Feature[] = shapes.map(({ geometry, label, color }, index) =>
      toFeature(geometry, { id: String(index), label, color }),
    );
    return { shapes, data: toCollection(features) };
  }, [data, toShapes]);
}

/** The sources and labels of everything on the map but the observations. */
export function useFeatureOverlay({
  features,
  zoom,
  onItemPress,
  ...options
}: FeatureOverlayOptions) {
  const { t } = useTranslation();
  const colors = useMapColors();
  const { getAreaName } = useAreaText();
  const layers = useMemo(() => buildFeatureLayers(colors), [colors]);
  const { speciesId } = features;

  const converters = useMemo(
    () => createShapeConverters({ colors, getAreaName, speciesId, t }),
    [colors, getAreaName, speciesId, t],
  );

  const annotations = useShapes(features.annotations, converters.convertAnnotations);
  // Bottom to top.
  const orderedShapes: [SourceId, ReturnType<typeof useShapes>][] = [
    ['habitats', useShapes(features.habitats, converters.convertAreas)],
    ['districts', useShapes(features.districts, converters.convertOutlines)],
    ['range', useShapes(features.range, converters.convertRange)],
    ['focused-area', useShapes(options.focusedArea, converters.convertArea)],
    ['zones', useShapes(features.zones, converters.convertAreas)],
    ['offline-areas', useShapes(options.offlineAreas, converters.convertOfflineAreas)],
    ['annotations', annotations],
    ['obis', useShapes(features.obisSample, converters.convertObisSample)],
    ['user', useShapes(options.userPosition, converters.convertPosition)],
  ];

  const sources = orderedShapes.map(([id, { shapes, data }]): MapSource => {
    const onFeaturePress = (featureId: string) => {
      const item = shapes[Number(featureId)]?.item;
      if (item) onItemPress(item);
    };
    return { id, data, layers: layers[id], onFeaturePress: shapes[0]?.item && onFeaturePress };
  });

  const labels: MapLabel[] =
    zoom < FEATURE_LABEL_MIN_ZOOM
      ? []
      : [
          ...annotations.shapes.map(({ geometry, label = '' }, index) => ({
            id: `annotation-${index}`,
            kind: 'annotation',
            text: label,
            position: getBoundsCenter(getGeometryBounds(geometry)),
          })),
          ...[...(zoom < ZONE_LABEL_MIN_ZOOM ? [] : features.zones), ...features.districts].map(
            (area) => ({
              id: `area-${area.id}`,
              kind: area.kind,
              text: getAreaName(area),
              position: getBoundsCenter(toBounds(area.bbox)),
            }),
          ),
        ];

  return { sources, labels };
}
