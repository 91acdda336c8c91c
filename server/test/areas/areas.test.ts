import { beforeEach, describe, expect, it } from 'vitest';
import { saveAreas, type AreaRow } from '../../src/features/areas/saveAreas.js';
import { areaListSchema, areaSummaryListSchema } from '../../src/features/areas/schemas.js';
import { creditListSchema } from '../../src/features/credits/schemas.js';
import { listPositions } from '../../src/geometry/listPositions.js';
import { buildArea } from '../factories/areas.js';
import { buildCircle, buildRectangle } from '../factories/geojson.js';
import { createTestContext } from '../support/testContext.js';

const { database, visitor } = await createTestContext();
const ZONES_URL = '/areas?kind=zone&bbox=75,10,78,13';

const insertAreas = (...areas: AreaRow[]) => saveAreas(database, areas);

async function listIds(url: string): Promise<string[]> {
  const response = await visitor.get(url).expect(200);
  return areaSummaryListSchema.parse(response.body).items.map((area) => area.id);
}

const searchIds = (text: string) => listIds(`/areas/search?q=${encodeURIComponent(text)}`);

beforeEach(() => database.query('DELETE FROM areas'));

describe('GET /areas', () => {
  it('lists only the areas of the kind that touch the viewport', async () => {
    await insertAreas(
      buildArea('inside'),
      buildArea('outside', { geometry: buildRectangle([90, 25, 91, 26]) }),
      buildArea('district', { kind: 'district' }),
    );

    expect(await listIds(`${ZONES_URL}&zoom=8`)).toEqual(['inside']);
  });

  it('sends fewer vertices at each lower level of detail', async () => {
    await insertAreas(buildArea('round', { geometry: buildCircle(76, 11, 0.5, 500) }));
    async function countPositions(zoom: number) {
      const response = await visitor.get(`${ZONES_URL}&zoom=${zoom}`);
      const { items } = areaListSchema.parse(response.body);
      return items.flatMap((area) => listPositions(area.geometry)).length;
    }

    expect(await countPositions(4)).toBeLessThan(await countPositions(6));
    expect(await countPositions(6)).toBeLessThan(await countPositions(8));
    expect(await countPositions(10)).toBe(501);
  });

  it('adds tiny and point-only zones as the zoom increases', async () => {
    await insertAreas(
      buildArea('large'),
      buildArea('tiny', { geometry: buildRectangle([76, 11, 76.001, 11.001]) }),
      buildArea('point', { geometry: { type: 'Point', coordinates: [76.5, 11.5] } }),
    );

    expect(await listIds(`${ZONES_URL}&zoom=4`)).toEqual(['large']);
    expect(await listIds(`${ZONES_URL}&zoom=8`)).toEqual(['large', 'tiny', 'point']);
  });

  it('keeps a long zone that is narrower than the tolerance', async () => {
    await insertAreas(buildArea('river', { geometry: buildRectangle([75, 11, 77, 11.01]) }));

    expect(await listIds(`${ZONES_URL}&zoom=4`)).toEqual(['river']);
  });

  it('answers 304 until an area changes', async () => {
    const url = `${ZONES_URL}&zoom=8`;
    await insertAreas(buildArea('zone'));
    const etag = (await visitor.get(url)).get('ETag') ?? '';

    await visitor.get(url).set('If-None-Match', etag).expect(304);
    await insertAreas(buildArea('zone', { name: 'Renamed' }));
    await visitor.get(url).set('If-None-Match', etag).expect(200);
  });

  it.each(['kind=ocean&bbox=75,10,78,13&zoom=4', 'kind=zone&bbox=78,10,75,13&zoom=4', 'kind=zone'])(
    'rejects %s',
    async (query) => {
      await visitor.get(`/areas?${query}`).expect(400);
    },
  );
});

describe('GET /areas/{id}', () => {
  it('returns the outline with its bounds, size, source and licence', async () => {
    const { geometry } = buildArea('zone');
    await insertAreas(buildArea('zone', { localNames: { hi: 'वन' } }));

    const response = await visitor.get('/areas/zone').expect(200);

    expect(response.body).toMatchObject({
      geometry,
      bbox: [76, 11, 77, 12],
      areaKm2: expect.closeTo(12_070, -2) as number,
      localNames: { hi: 'वन' },
      source: 'Forest department',
      licence: 'CC0 1.0',
    });
  });

  it('is 404 for an unknown id', () => visitor.get('/areas/unknown').expect(404));
});

describe('GET /areas/search', () => {
  beforeEach(() =>
    insertAreas(
      buildArea('kaziranga', {
        name: 'Kaziranga National Park',
        localNames: { hi: 'काज़ीरंगा', ml: 'പെരിയാർ' },
      }),
      buildArea('mysuru', { kind: 'district', name: 'Mysuru', alternateName: 'Mysore' }),
      buildArea('morni', { localNames: { hi: 'मोरनी' } }),
    ),
  );

  it.each([
    ['the start of a name', 'KAZI', 'kaziranga'],
    ['words in another order', 'park kaziranga', 'kaziranga'],
    ['a name with accents', 'Kāziranga', 'kaziranga'],
    ['a Hindi name without its nukta', 'काजीरंगा', 'kaziranga'],
    ['either spelling of a Malayalam final consonant', 'പെരിയാര്\u200D', 'kaziranga'],
    ['a former name', 'mysore', 'mysuru'],
  ])('finds %s', async (_description, text, expectedId) => {
    expect(await searchIds(text)).toEqual([expectedId]);
  });

  it('distinguishes vowel signs', async () => {
    expect(await searchIds('मोर')).toEqual(['morni']);
    expect(await searchIds('मार')).toEqual([]);
  });

  it('ranks an exact name above a larger area whose name contains it', async () => {
    const geometry = buildRectangle([70, 10, 80, 20]);
    await insertAreas(buildArea('plateau', { name: 'Mysuru Plateau', geometry }));

    expect(await searchIds('mysuru')).toEqual(['mysuru', 'plateau']);
  });

  it('filters by kind', async () => {
    expect(await listIds('/areas/search?q=m&kind=district')).toEqual(['mysuru']);
  });

  it('treats wildcard characters as text', async () => {
    expect(await searchIds('%_')).toEqual([]);
  });
});

it('lists the areas at a point, smallest first', async () => {
  await insertAreas(
    buildArea('state', { kind: 'state', geometry: buildRectangle([74, 9, 79, 14]) }),
    buildArea('zone'),
    buildArea('elsewhere', { geometry: buildRectangle([74, 9, 75, 10]) }),
  );

  expect(await listIds('/areas/at-point?lat=11.5&lng=76.5')).toEqual(['zone', 'state']);
});

it('lists the states as borders', async () => {
  await insertAreas(buildArea('state', { kind: 'state' }), buildArea('zone'));

  expect(await listIds('/state-borders')).toEqual(['state']);
});

it('omits a deleted area from every route', async () => {
  await insertAreas(buildArea('zone'));
  await database.query('UPDATE areas SET is_deleted = true');

  expect(await listIds(`${ZONES_URL}&zoom=8`)).toEqual([]);
  expect(await listIds('/areas/at-point?lat=11.5&lng=76.5')).toEqual([]);
  expect(await searchIds('zone')).toEqual([]);
  await visitor.get('/areas/zone').expect(404);
});

it('credits the sources that are loaded, with their licences', async () => {
  await insertAreas(buildArea('first'), buildArea('second'));

  const { items } = creditListSchema.parse((await visitor.get('/credits').expect(200)).body);

  expect(items.map((credit) => credit.topic)).toEqual(['species', 'local_names', 'zone']);
  expect(items.at(-1)).toEqual({
    topic: 'zone',
    source: 'Forest department',
    licence: 'CC0 1.0',
    rowCount: 2,
  });
});

it('refuses an empty coordinate instead of reading it as 0', async () => {
  await visitor.get('/areas/at-point?lat=&lng=76.5').expect(400);
});
