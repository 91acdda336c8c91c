import type { Scene } from '../scene';

const PAGES_PATH = '/species/catalogue/pages';

function createSearchScene(name: string, text: string): Scene {
  return {
    name,
    route: 'SpeciesList',
    steps: (app) => app.fill('species.searchPlaceholder', text),
  };
}

function createDetailScene(name: string, speciesId: string, options: Partial<Scene> = {}): Scene {
  return { name, route: 'SpeciesDetail', params: { speciesId }, ...options };
}

export const scenes: Scene[] = [
  { name: 'list', route: 'SpeciesList' },
  { name: 'list-group', route: 'SpeciesList', steps: (app) => app.tap('common.groups.plants') },
  {
    name: 'list-downloading',
    route: 'SpeciesList',
    apiFault: { mode: 'stalled', path: PAGES_PATH },
  },
  {
    name: 'list-interrupted',
    route: 'SpeciesList',
    apiFault: { mode: 'failing', path: PAGES_PATH },
  },
  createSearchScene('search', 'tiger'),
  createSearchScene('search-misspelt', 'pecock'),
  createSearchScene('search-empty', 'zzzz'),
  createDetailScene('detail', 'pavo-cristatus'),
  createDetailScene('detail-threatened', 'panthera-tigris'),
  createDetailScene('detail-months', 'azadirachta-indica', {
    steps: (app) => app.scrollTo('species.months'),
  }),
  createDetailScene('detail-names', 'azadirachta-indica', {
    steps: (app) => app.scrollTo('species.names'),
  }),
  createDetailScene('detail-local-knowledge', 'pavo-cristatus', {
    steps: (app) => app.scrollTo('observations.localKnowledge.label'),
  }),
  createDetailScene('detail-unrecorded', 'liocichla-bugunorum'),
  createDetailScene('detail-offline', 'panthera-tigris', { isOffline: true }),
  createDetailScene('detail-loading', 'pavo-cristatus', {
    apiFault: { mode: 'stalled', path: '/species/pavo' },
  }),
  createDetailScene('detail-error', 'pavo-cristatus', {
    apiFault: { mode: 'failing', path: '/species/pavo' },
  }),
];
