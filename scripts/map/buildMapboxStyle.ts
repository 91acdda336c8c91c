import type { ColorScheme } from '~/theme/colors';
import { MAP_COLORS } from '~/theme/mapColors';

const isOneOf = (property: string, values: (string | number)[]) => [
  'match',
  ['get', property],
  values,
  true,
  false,
];
const scaleByZoom = (...stops: number[]) => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  ...stops,
];

/** Mapbox Streets holds one copy of a disputed feature per worldview; `all` marks the others. */
const INDIA_WORLDVIEW = isOneOf('worldview', ['all', 'IN']);
const MAJOR_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROADS = ['tertiary', 'street', 'street_limited', 'service'];

function buildLayer(id: string, type: string, sourceLayer: string, properties: object) {
  return { id, type, source: 'streets', 'source-layer': sourceLayer, ...properties };
}

/** Both schemes read one tileset, so they share offline tiles and an area needs the fewest packs. */
export function buildMapboxStyle(scheme: ColorScheme) {
  const colors = MAP_COLORS[scheme];

  // The renderer does not shape Indic scripts, so these names are in Latin script. Below zoom 8
  // the app draws its own translated names.
  const buildLabelLayer = (
    id: string,
    sourceLayer: string,
    filter: unknown[],
    color: string,
    layout = {},
  ) =>
    buildLayer(id, 'symbol', sourceLayer, {
      minzoom: 8,
      filter: ['all', INDIA_WORLDVIEW, ['has', 'name'], filter],
      layout: {
        'text-field': [
          'coalesce',
          ['get', 'name_en'],
          ['case', ['==', ['get', 'name_script'], 'Latin'], ['get', 'name'], ''],
        ],
        'text-font': ['Open Sans Regular', 'Arial Unicode MS Regular'],
        'text-size': 12,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': colors.indiaLand, 'text-halo-width': 1.2 },
    });

  const buildBorderLayer = (id: string, adminLevel: number, width: unknown[]) =>
    buildLayer(id, 'line', 'admin', {
      filter: [
        'all',
        INDIA_WORLDVIEW,
        ['==', ['get', 'admin_level'], adminLevel],
        ['==', ['get', 'maritime'], 'false'],
      ],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.border, 'line-width': width },
    });

  const buildRoadLayer = (id: string, classes: string[], minzoom: number, paint: object) =>
    buildLayer(id, 'line', 'road', {
      minzoom,
      filter: isOneOf('class', classes),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.road, ...paint },
    });

  return {
    version: 8,
    name: `Vanika ${scheme}`,
    sources: { streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.indiaLand } },
      buildLayer('vegetation', 'fill', 'landuse', {
        filter: isOneOf('class', ['wood', 'scrub', 'grass', 'park']),
        paint: { 'fill-color': colors.woodland },
      }),
      buildLayer('waterways', 'line', 'waterway', {
        paint: { 'line-color': colors.river, 'line-width': scaleByZoom(7, 0.6, 16, 3) },
      }),
      buildLayer('water', 'fill', 'water', { paint: { 'fill-color': colors.sea } }),
      buildLayer('buildings', 'fill', 'building', {
        minzoom: 14,
        paint: { 'fill-color': colors.land },
      }),
      buildRoadLayer('paths', ['path', 'track'], 12, {
        'line-color': colors.border,
        'line-dasharray': [3, 2],
      }),
      buildRoadLayer('minor-roads', MINOR_ROADS, 10, {
        'line-width': scaleByZoom(10, 0.6, 18, 10),
      }),
      buildRoadLayer('major-roads', MAJOR_ROADS, 6, { 'line-width': scaleByZoom(6, 0.6, 18, 18) }),
      buildBorderLayer('state-borders', 1, scaleByZoom(3, 0.5, 12, 1.5)),
      buildBorderLayer('country-borders', 0, scaleByZoom(3, 1, 12, 2.5)),
      buildLabelLayer(
        'river-names',
        'natural_label',
        isOneOf('class', ['river', 'canal', 'stream']),
        colors.seaLabel,
        {
          'symbol-placement': 'line',
        },
      ),
      buildLabelLayer(
        'landform-names',
        'natural_label',
        isOneOf('class', ['landform', 'water', 'reservoir', 'wetland']),
        colors.stateLabel,
      ),
      buildLabelLayer(
        'settlement-names',
        'place_label',
        isOneOf('class', ['settlement', 'disputed_settlement']),
        colors.cityLabel,
        {
          'text-size': ['step', ['get', 'symbolrank'], 15, 11, 13, 15, 12],
          'symbol-sort-key': ['get', 'symbolrank'],
        },
      ),
    ],
  };
}
