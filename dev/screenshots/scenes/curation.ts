import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const BODY = [
  'Count from the **same spot** each time. See [the guide](https://example.org).',
  '## What to note',
  '1. The water level\n2. The weather',
  '| Month | Visits |\n| --- | --- |\n| January | 2 |',
  '> Never make birds fly in order to count them.',
].join('\n\n');

const RINGS = {
  Core: '76.1,11.9 76.3,11.82 76.42,11.95 76.34,12.15 76.16,12.1 76.1,11.9',
  Buffer: '76.3,11.82 76.5,11.7 76.66,11.84 76.42,11.95 76.3,11.82',
};

const PLACEMARKS = Object.entries(RINGS).map(
  ([name, ring]) => `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`,
);

const PROJECTED_GEOJSON = `{"type": "Polygon", "crs": {"properties": {"name": "EPSG:32643"}},
  "coordinates": [[[780000, 1400000], [781000, 1400000], [781000, 1401000], [780000, 1400000]]]}`;

function pickZoneFile(app: AppDriver, text: string) {
  const file = { name: 'boundary', mimeType: 'text/plain', buffer: Buffer.from(text) };
  return app.pickFiles('curation.zones.chooseFile', [file]);
}

async function writeArticle(app: AppDriver) {
  await app.fill('curation.articles.headline', 'Counting at the village tank');
  await app.fill('curation.articles.body', BODY);
}

function createScene(name: string, route: Scene['route'], options?: Partial<Scene>): Scene {
  return { name, user: 'curator', route, ...options };
}

export const scenes: Scene[] = [
  { name: 'signed-out', route: 'ContentEditor' },
  createScene('not-curator', 'ContentEditor', { user: 'contributor' }),
  createScene('offline', 'ContentEditor', { isOffline: true }),
  createScene('articles', 'ContentEditor'),
  createScene('zones', 'ContentEditor', { steps: (app) => app.tap('curation.zones.title') }),
  createScene('species', 'ContentEditor', { steps: (app) => app.tap('curation.species.title') }),
  createScene('no-results', 'ContentEditor', {
    steps: (app) => app.fill('common.search', 'xylophone'),
  }),
  createScene('article-invalid', 'ArticleEditor', {
    isTransient: true,
    steps: (app) => app.tap('curation.articles.publish'),
  }),
  createScene('article-seed', 'ContentEditor', {
    steps: (app) => app.tapText('How to make a good record'),
  }),
  createScene('article-formatted', 'ArticleEditor', {
    async steps(app) {
      await app.fill('curation.articles.body', 'What to note');
      await app.tap('curation.articles.formats.heading');
    },
  }),
  createScene('article-preview', 'ArticleEditor', {
    async steps(app) {
      await writeArticle(app);
      await app.tap('curation.articles.preview');
    },
  }),
  createScene('article-failed', 'ArticleEditor', {
    isOffline: true,
    async steps(app) {
      await writeArticle(app);
      await app.tap('curation.articles.publish');
    },
  }),
  createScene('zone-invalid', 'ZoneEditor', {
    isTransient: true,
    steps: (app) => app.tap('common.save'),
  }),
  createScene('zone-preview', 'ZoneEditor', {
    steps: (app) => pickZoneFile(app, `<kml>${PLACEMARKS.join('')}</kml>`),
  }),
  createScene('zone-projected', 'ZoneEditor', {
    steps: (app) => pickZoneFile(app, PROJECTED_GEOJSON),
  }),
  createScene('zone-edit', 'ZoneEditor', { params: { zoneId: 'sample-kaziranga-national-park' } }),
  createScene('species-invalid', 'SpeciesEditor', {
    isTransient: true,
    steps: (app) => app.tap('common.save'),
  }),
  createScene('species-edit', 'SpeciesEditor', { params: { speciesId: 'eryx-johnii' } }),
];
