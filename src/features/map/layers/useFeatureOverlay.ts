import type { Feature, Geometry } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSource } from '~/adapters/map/types';
import type { Schemas } from '~/api/schemas';
import type { OfflineArea } from '~/db/offlineAreas';
import {
  getGeometryBounds,
  getObscuredCell,
  toBounds,
  toCollection,
  toFeature,
  toPoint,
  toRectangle,
  type Coordinates,
} from '~/lib/geoJson';
import type { Bounds, LngLat } from '~/lib/mercator';

import { useAreaText } from '../areas/useAreaText';
import type { MapLabel } from '../base/placeLabels';
import { useMapColors } from '../base/useMapColors';
import type { MapAnnotation, MapItem } from '../mapItems';
import { buildFeatureLayers } from './featureLayers';
import type { MapFeatures } from './useMapFeatures';

const FEATURE_LABEL_MIN_ZOOM = 6.5;
/** Zone names are long, and further out they reach far beyond their zone. */
const ZONE_LABEL_MIN_ZOOM = 7.5;

type SourceId = keyof ReturnType<typeof buildFeatureLayers>;

interface Shape {
  geometry: Geometry;
  label?: string;
  color?: string;
  /** Makes the shape pressable. */
  item?: MapItem;
}

interface FeatureOverlayOptions {
  features: MapFeatures;
  focusedArea: Schemas['Area'] | undefined;
  offlineAreas: OfflineArea[] | undefined;
  userPosition: Coordinates | null;
  zoom: number;
  onItemPress: (item: MapItem) => void;
}

const getCenter = ([west, south, east, north]: Bounds): LngLat => [
  (west + east) / 2,
  (south + north) / 2,
];

function getAnnotationGeometry({ geometry, isObscured }: MapAnnotation): Geometry {
  if (!isObscured) return geometry;
  const [lng, lat] = getCenter(getGeometryBounds(geometry));
  return getObscuredCell({ lat, lng });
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

  const convert = useMemo(() => {
    const getAreaColor = ({ kind, color, zoneType }: Schemas['Area']) => {
      if (kind === 'habitat') return color ?? colors.habitat;
      return zoneType === 'wetland' ? colors.wetland : colors.zone;
    };
    const toAreaShape = (area: Schemas['Area']): Shape => ({
      geometry: area.geometry,
      label: getAreaName(area),
      color: getAreaColor(area),
      item: { kind: 'area', area },
    });
    return {
      area: (area: Schemas['Area']) => [toAreaShape(area)],
      areas: (areas: Schemas['Area'][]) => areas.map(toAreaShape),
      outlines: (areas: Schemas['Area'][]) => areas.map(({ geometry }) => ({ geometry })),
      range: (range: Schemas['SpeciesRange']): Shape[] =>
        range.geometry
          ? [
              {
                geometry: range.geometry,
                label: t('map.layers.range'),
                item: { kind: 'range', speciesId, range },
              },
            ]
          : [],
      annotations: (annotations: MapAnnotation[]) =>
        annotations.map((annotation): Shape => ({
          geometry: getAnnotationGeometry(annotation),
          label: annotation.title ?? t(`annotations.category.${annotation.category}`),
          item: { kind: 'annotation', annotation },
        })),
      obis: ({ items, credit }: Schemas['ObisSample']) =>
        items.map((occurrence): Shape => ({
          geometry: toPoint(occurrence),
          label: occurrence.scientificName,
          item: { kind: 'obis', occurrence, credit },
        })),
      offlineAreas: (areas: OfflineArea[]) =>
        areas
          .filter(({ state }) => state === 'complete')
          .map(({ bounds }) => ({ geometry: toRectangle(bounds) })),
      position: (position: Coordinates) => [{ geometry: toPoint(position) }],
    };
  }, [colors, getAreaName, speciesId, t]);

  const annotations = useShapes(features.annotations, convert.annotations);
  const bottomToTop: [SourceId, ReturnType<typeof useShapes>][] = [
    ['habitats', useShapes(features.habitats, convert.areas)],
    ['districts', useShapes(features.districts, convert.outlines)],
    ['range', useShapes(features.range, convert.range)],
    ['focused-area', useShapes(options.focusedArea, convert.area)],
    ['zones', useShapes(features.zones, convert.areas)],
    ['offline-areas', useShapes(options.offlineAreas, convert.offlineAreas)],
    ['annotations', annotations],
    ['obis', useShapes(features.obisSample, convert.obis)],
    ['user', useShapes(options.userPosition, convert.position)],
  ];

  const sources = bottomToTop.map(([id, { shapes, data }]): MapSource => {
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
            position: getCenter(getGeometryBounds(geometry)),
          })),
          ...[...(zoom < ZONE_LABEL_MIN_ZOOM ? [] : features.zones), ...features.districts].map(
            (area) => ({
              id: `area-${area.id}`,
              kind: area.kind,
              text: getAreaName(area),
              position: getCenter(toBounds(area.bbox)),
            }),
          ),
        ];

  return { sources, labels };
}
