import type { MapLayer } from '~/adapters/map/types';
import type { MapColors } from '~/theme/mapColors';

import { buildShapeLayers } from './shapeLayers';

/** Below this zoom, the outlines of hundreds of zones are too small to distinguish. */
const ZONE_OUTLINE_MIN_ZOOM = 5;

/** The style of each source but the observations', by source id. `color` is a feature property. */
export function buildFeatureLayers(colors: MapColors) {
  const pointOutlineColor = colors.markerOutline;
  const color = ['get', 'color'] as const;
  return {
    habitats: buildShapeLayers('habitats', {
      color,
      pointOutlineColor,
      fillOpacity: 0.26,
      lineWidth: 0.6,
      lineOpacity: 0.5,
    }),
    districts: [
      {
        id: 'districts-line',
        type: 'line',
        paint: {
          lineColor: colors.border,
          lineWidth: 0.7,
          lineOpacity: 0.7,
          lineDasharray: [4, 3],
        },
      },
    ],
    range: buildShapeLayers('range', {
      color: colors.range,
      pointOutlineColor,
      fillOpacity: 0.3,
      lineWidth: 1,
      lineOpacity: 0.7,
    }),
    'focused-area': buildShapeLayers('focused-area', {
      color: colors.selection,
      pointOutlineColor,
      fillOpacity: 0.05,
      lineWidth: 2.5,
      pointRadius: 9,
    }),
    zones: buildShapeLayers('zones', {
      color,
      pointOutlineColor,
      fillOpacity: 0.26,
      lineWidth: 0.8,
      lineOpacity: 0.7,
      pointRadius: 5,
    }).map((layer) =>
      layer.type === 'fill' ? layer : { ...layer, minZoom: ZONE_OUTLINE_MIN_ZOOM },
    ),
    'offline-areas': [
      {
        id: 'offline-areas-line',
        type: 'line',
        paint: {
          lineColor: colors.offlineArea,
          lineWidth: 1.5,
          lineOpacity: 0.8,
          lineDasharray: [3, 2],
        },
      },
    ],
    annotations: buildShapeLayers('annotations', { color: colors.annotation, pointOutlineColor }),
    obis: buildShapeLayers('obis', { color: colors.obis, pointOutlineColor, pointRadius: 4 }),
    user: [
      {
        id: 'user-halo',
        type: 'circle',
        paint: { circleColor: colors.selection, circleRadius: 18, circleOpacity: 0.2 },
      },
      ...buildShapeLayers('user', { color: colors.selection, pointOutlineColor, pointRadius: 7 }),
    ],
  } satisfies Record<string, MapLayer[]>;
}
