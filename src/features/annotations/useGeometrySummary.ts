import { area } from '@turf/area';
import { length } from '@turf/length';
import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '~/features/observations/location/coordinates';
import { toFeature } from '~/lib/geoJson';
import { toLngLat } from '~/lib/mercator';
import { roundMeasure } from '~/lib/numbers';

import type { DrawnGeometry } from './drawing/drawing';

const SQUARE_METERS_PER_HECTARE = 10_000;

/** Returns a point's coordinates, a line's length or a polygon's area, as text. */
export function useGeometrySummary(geometry: DrawnGeometry): string {
  const { t } = useTranslation();
  if (geometry.type === 'Polygon') {
    return t('annotations.hectares', {
      value: roundMeasure(area(geometry) / SQUARE_METERS_PER_HECTARE),
    });
  }
  if (geometry.type === 'LineString') {
    return t('annotations.kilometers', { value: roundMeasure(length(toFeature(geometry))) });
  }
  const [lng, lat] = toLngLat(geometry.coordinates);
  return formatCoordinates({ lat, lng });
}
