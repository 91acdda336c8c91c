import type { Geometry } from 'geojson';
import type { TFunction } from 'i18next';

import type { Schemas } from '~/api/schemas';
import type { OfflineArea } from '~/db/offlineAreas';
import {
  getBoundsCenter,
  getGeometryBounds,
  getObscuredCell,
  toPoint,
  toRectangle,
  type Coordinates,
} from '~/lib/geoJson';
import type { MapColors } from '~/theme/mapColors';

import type { MapAnnotation, MapItem } from '../mapItems';

type Area = Schemas['Area'];

export interface Shape {
  geometry: Geometry;
  label?: string;
  color?: string;
  /** Makes the shape pressable. */
  item?: MapItem;
}

interface ShapeOptions {
  colors: MapColors;
  getAreaName: (area: Area) => string;
  /** The species whose range is drawn. */
  speciesId: string;
  t: TFunction;
}

function getAreaColor({ kind, color, zoneType }: Area, colors: MapColors): string {
  if (kind === 'habitat') return color ?? colors.habitat;
  return zoneType === 'wetland' ? colors.wetland : colors.zone;
}

function getAnnotationGeometry({ geometry, isObscured }: MapAnnotation): Geometry {
  if (!isObscured) return geometry;
  const [lng, lat] = getBoundsCenter(getGeometryBounds(geometry));
  return getObscuredCell({ lat, lng });
}

/** Returns the functions that convert each layer's data to the shapes that the map draws. */
export function createShapeConverters({ colors, getAreaName, speciesId, t }: ShapeOptions) {
  const toAreaShape = (area: Area): Shape => ({
    geometry: area.geometry,
    label: getAreaName(area),
    color: getAreaColor(area, colors),
    item: { kind: 'area', area },
  });

  return {
    convertArea: (area: Area): Shape[] => [toAreaShape(area)],

    convertAreas: (areas: Area[]): Shape[] => areas.map(toAreaShape),

    convertOutlines: (areas: Area[]): Shape[] => areas.map(({ geometry }) => ({ geometry })),

    convertRange(range: Schemas['SpeciesRange']): Shape[] {
      const { geometry } = range;
      if (!geometry) return [];
      return [
        { geometry, label: t('map.layers.range'), item: { kind: 'range', speciesId, range } },
      ];
    },

    convertAnnotations: (annotations: MapAnnotation[]): Shape[] =>
      annotations.map((annotation) => ({
        geometry: getAnnotationGeometry(annotation),
        label: annotation.title ?? t(`annotations.category.${annotation.category}`),
        item: { kind: 'annotation', annotation },
      })),

    convertObisSample: ({ items, credit }: Schemas['ObisSample']): Shape[] =>
      items.map((occurrence) => ({
        geometry: toPoint(occurrence),
        label: occurrence.scientificName,
        item: { kind: 'obis', occurrence, credit },
      })),

    convertOfflineAreas: (areas: OfflineArea[]): Shape[] =>
      areas
        .filter(({ state }) => state === 'complete')
        .map(({ bounds }) => ({ geometry: toRectangle(bounds) })),

    convertPosition: (position: Coordinates): Shape[] => [{ geometry: toPoint(position) }],
  };
}
