import type { ParseKeys } from 'i18next';

import { getBoundsAround, type Coordinates } from '~/lib/geoJson';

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

/** Presses a record near Wayanad that is alone at the zoom of the scene. */
async function pressRecord(app: AppDriver, isObscured: boolean) {
  const query = { bbox: '75.6,11,77,12.6', zoom: 8 };
  const { points } = await getResponseBody(app.api.GET('/map/observations', { params: { query } }));
  const point = points.find((candidate) => candidate.isObscured === isObscured);
  if (!point) throw new Error(`No single record in ${query.bbox} has isObscured ${isObscured}`);
  await pressMapAt(app, point, 0.12);
}

async function searchPlace(app: AppDriver, text: string) {
  await app.tap('map.searchPlace');
  await app.fill('map.searchPlace', text);
}

const listPlaces = (app: AppDriver) => tapAll(app, 'map.tools', 'map.showList', 'map.places');

async function openPlace(app: AppDriver, key: ParseKeys) {
  await listPlaces(app);
  await app.tap(key);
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
  { name: 'sheet-record', steps: (app) => pressRecord(app, false) },
  { name: 'sheet-obscured', steps: (app) => pressRecord(app, true) },
  {
    name: 'sheet-zone',
    route: 'Map',
    params: { bounds: [93, 26.2, 93.7, 26.9] },
    async steps(app) {
      await listPlaces(app);
      await app.tapText('Assam');
    },
  },
  {
    name: 'sheet-range',
    route: 'Map',
    params: { speciesId: 'elephas-maximus' },
    steps: (app) => openPlace(app, 'map.layers.range'),
  },
  {
    name: 'sheet-annotation',
    user: 'contributor',
    steps: (app) => openPlace(app, 'annotations.category.water_source'),
  },
  {
    name: 'sheet-obis',
    route: 'Map',
    params: { bounds: [71, 9, 74, 13] },
    async steps(app) {
      await switchLayer(app, 'map.layers.obis');
      await openPlace(app, 'map.layers.obis');
    },
  },
  { name: 'search', steps: (app) => searchPlace(app, 'ka') },
  {
    name: 'search-result',
    async steps(app) {
      await searchPlace(app, 'kaziranga');
      await app.tapText('Assam');
    },
  },
  { name: 'list', ...WESTERN_GHATS, steps: (app) => tapAll(app, 'map.tools', 'map.showList') },
  {
    name: 'list-places',
    ...WESTERN_GHATS,
    steps: listPlaces,
  },
  { name: 'location', steps: (app) => app.tap('observations.location.useGps') },
  {
    name: 'location-denied',
    permissions: { location: 'blocked' },
    isTransient: true,
    steps: (app) => app.tap('observations.location.useGps'),
  },
];
