import { decode } from '@googlemaps/polyline-codec';
import type { FeatureCollection } from 'geojson';

import type { MapSource } from '~/adapters/map/types';
import { NO_FEATURES, toCollection, toFeature } from '~/lib/geoJson';
import type { MapColors } from '~/theme/mapColors';

import baseMap from '../../../../assets/map/base-map.json';
import { buildLandscapeSources } from './landscapeSources';

function decodePaths(paths: string[], type: 'Polygon' | 'MultiLineString'): FeatureCollection {
  return toCollection(
    paths.map((path) => toFeature({ type, coordinates: [decode(path, baseMap.precision)] })),
  );
}

const LAND = decodePaths(baseMap.land, 'Polygon');
const LAKES = decodePaths(baseMap.lakes, 'Polygon');
const RIVERS = decodePaths(baseMap.rivers, 'MultiLineString');

/** The bundled map has no political border. `states` are the server's, as India depicts them. */
export function buildBaseSources(colors: MapColors, states: FeatureCollection): MapSource[] {
  const hasStates = states.features.length > 0;
  return [
    {
      id: 'base-land',
      data: LAND,
      layers: [
        {
          id: 'base-shallow-sea',
          type: 'line',
          paint: { lineColor: colors.shallowSea, lineWidth: 16, lineBlur: 12, lineOpacity: 0.7 },
        },
        {
          id: 'base-coast',
          type: 'line',
          paint: { lineColor: colors.coast, lineWidth: 1.5, lineOpacity: 1 },
        },
        {
          id: 'base-land',
          type: 'fill',
          paint: { fillColor: hasStates ? colors.land : colors.indiaLand, fillOpacity: 1 },
        },
      ],
    },
    {
      id: 'base-states',
      data: states,
      layers: [
        { id: 'base-states', type: 'fill', paint: { fillColor: colors.indiaLand, fillOpacity: 1 } },
      ],
    },
    ...buildLandscapeSources(colors),
    {
      id: 'base-borders',
      data: states,
      layers: [
        {
          id: 'base-borders',
          type: 'line',
          paint: { lineColor: colors.border, lineWidth: 0.7, lineOpacity: 0.7 },
        },
      ],
    },
    {
      id: 'base-rivers',
      data: RIVERS,
      layers: [
        {
          id: 'base-rivers',
          type: 'line',
          // Closer in, these 1:50 million lines lie kilometres from the real river.
          maxZoom: 8,
          paint: { lineColor: colors.river, lineWidth: 0.9, lineOpacity: 0.85 },
        },
      ],
    },
    {
      id: 'base-lakes',
      data: LAKES,
      layers: [
        { id: 'base-lakes', type: 'fill', paint: { fillColor: colors.sea, fillOpacity: 1 } },
      ],
    },
  ];
}

/** A source that is added later draws on top, so hidden sources stay mounted without features. */
export function hideSources(sources: MapSource[]): MapSource[] {
  return sources.map((source) => ({ ...source, data: NO_FEATURES }));
}
