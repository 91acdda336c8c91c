import kebabCase from 'lodash/kebabCase';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { GEOMETRY_FILTERS } from '~/adapters/map/geometryFilters';
import type { MapLayer, MapSource } from '~/adapters/map/types';

function toStyleLayer(layer: MapLayer, sourceId: string): LayerSpecification {
  // The names of the paint properties are computed, which the specification's types cannot follow.
  return {
    id: layer.id,
    type: layer.type,
    source: sourceId,
    filter: GEOMETRY_FILTERS[layer.type],
    minzoom: layer.minZoom ?? 0,
    maxzoom: layer.maxZoom ?? 24,
    layout: layer.type === 'line' ? { 'line-join': 'round' } : {},
    paint: Object.fromEntries(
      Object.entries(layer.paint).map(([name, value]) => [kebabCase(name), value]),
    ),
  } as unknown as LayerSpecification;
}

/** The sources start empty, so that comparing two styles does not compare their geometry. */
export function buildStyle(backgroundColor: string, sources: MapSource[]): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(
      sources.map(({ id }) => [
        id,
        { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      ]),
    ),
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...sources.flatMap((source) => source.layers.map((layer) => toStyleLayer(layer, source.id))),
    ],
  };
}
