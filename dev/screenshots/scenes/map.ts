import type { ParseKeys } from 'i18next';

import { getBoundsAround, type Coordinates } from '~/features/map/geoJson';

import type { AppDriver } from '../../browser/AppDriver';
import { getResponseBody } from '../../serverClient';
import type { Scene } from '../scene';

const WESTERN_GHATS = { route: 'Map', params: { bounds: [75.2, 9.4, 77.8, 12.8] } };
const WAYANAD = { route: 'Map', params: { bounds: [75.9, 11.4, 76.6, 12] } };
const KONKAN_COAST = { route: 'Map', params: { bounds: [70, 10, 76, 19] } };

async function tapAll(app: AppDriver, ...keys: ParseKeys[]) {
  for (const key of keys) await app.tap(key);
}

const switchLayer = (app: AppDriver, layerKey: ParseKeys) =>
  tapAll(app, 'map.layers.title', layerKey, 'common.close');

async function pressMapAt(app: AppDriver, position: Coordinates, radiusDegrees: number) {
  await app.navigate('Map', { bounds: getBoundsAround(position, radiusDegrees) });
  await app.tap('map.title');
}

/** Presses the newest record of a species, with the map filtered to that species. */
async function pressRecord(app: AppDriver, speciesId: string, radiusDegrees: number) {
  const { items } = await getResponseBody(
    app.api.GET('/observations', { params: { query: { taxon: speciesId, limit: 1 } } }),
  );
  if (!items[0]) throw new Error(`The server has no observation of ${speciesId}`);
  await app.navigate('Map', { speciesId });
  await pressMapAt(app, items[0], radiusDegrees);
}

async function searchPlace(app: AppDriver, text: string) {
  await app.tap('map.searchPlace');
  await app.fill('map.searchPlace', text);
}

async function openPlace(app: AppDriver, text: string | RegExp) {
  await tapAll(app, 'map.tools', 'map.showList', 'map.places');
  await app.tapText(text);
}

export const scenes: Scene[] = [
  { name: 'country' },
  { name: 'offline', isOffline: true },
  { name: 'region', ...WESTERN_GHATS },
  { name: 'district', ...WAYANAD, user: 'contributor' },
  {
    name: 'no-records',
    route: 'Map',
    params: { bounds: [70, 26, 72, 28] },
    steps: (app) => tapAll(app, 'map.filters.allTaxa', 'common.groups.cnidarians'),
  },
  { name: 'server-failure', apiFault: { mode: 'failing', path: '/map' } },
  { name: 'tools', steps: (app) => app.tap('map.tools') },
  { name: 'layers', steps: (app) => app.tap('map.layers.title') },
  { name: 'habitats', steps: (app) => switchLayer(app, 'map.layers.habitats') },
  { name: 'range', route: 'Map', params: { speciesId: 'elephas-maximus' } },
  { name: 'obis', ...KONKAN_COAST, steps: (app) => switchLayer(app, 'map.layers.obis') },
  {
    name: 'obis-failure',
    ...KONKAN_COAST,
    apiFault: { mode: 'failing', path: '/obis' },
    steps: (app) => switchLayer(app, 'map.layers.obis'),
  },
  { name: 'filter-taxon', steps: (app) => app.tap('map.filters.allTaxa') },
  {
    name: 'filter-species',
    steps: (app) => tapAll(app, 'map.filters.allTaxa', 'map.filters.oneSpecies'),
  },
  { name: 'filter-dates', steps: (app) => app.tap('map.filters.anyTime') },
  { name: 'filter-season', steps: (app) => app.tap('map.filters.allSeasons') },
  { name: 'sheet-record', steps: (app) => pressRecord(app, 'pavo-cristatus', 0.002) },
  { name: 'sheet-obscured', steps: (app) => pressRecord(app, 'panthera-uncia', 0.2) },
  { name: 'sheet-zone', steps: (app) => pressMapAt(app, { lat: 26.66, lng: 93.35 }, 0.002) },
  {
    name: 'sheet-range',
    route: 'Map',
    params: { speciesId: 'elephas-maximus' },
    steps: (app) => openPlace(app, 'Species range'),
  },
  { name: 'sheet-annotation', user: 'contributor', steps: (app) => openPlace(app, 'Water source') },
  {
    name: 'sheet-obis',
    route: 'Map',
    params: { bounds: [71, 9, 74, 13] },
    async steps(app) {
      await switchLayer(app, 'map.layers.obis');
      await openPlace(app, 'Sea life from OBIS');
    },
  },
  { name: 'search', steps: (app) => searchPlace(app, 'ka') },
  {
    name: 'search-result',
    async steps(app) {
      await searchPlace(app, 'kaziranga');
      await app.tapText(/^Kaziranga/);
    },
  },
  { name: 'list', ...WESTERN_GHATS, steps: (app) => tapAll(app, 'map.tools', 'map.showList') },
  {
    name: 'list-places',
    ...WESTERN_GHATS,
    steps: (app) => tapAll(app, 'map.tools', 'map.showList', 'map.places'),
  },
  { name: 'location', steps: (app) => app.tap('observations.location.useGps') },
  {
    name: 'location-denied',
    permissions: { location: 'blocked' },
    isTransient: true,
    steps: (app) => app.tap('observations.location.useGps'),
  },
];
