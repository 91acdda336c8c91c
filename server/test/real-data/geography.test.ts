import { describe, expect, it } from 'vitest';
import { listRealDataSets } from '../../dev/dataSets.js';
import { loadDataSets } from '../../dev/loadDataSets.js';
import { withTransaction } from '../../src/db/transaction.js';
import { areaListSchema, areaSummaryListSchema } from '../../src/features/areas/schemas.js';
import { creditListSchema } from '../../src/features/credits/schemas.js';
import { observationSchema } from '../../src/features/observations/schemas.js';
import { createPageSchema } from '../../src/http/paging.js';
import { loadReferenceData } from '../../src/reference-data/loadReferenceData.js';
import { putObservation, ROUNDED_POSITION } from '../factories/observations.js';
import { getReferenceDataDirectory } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

const directory = getReferenceDataDirectory();
const context = await createTestContext();
const { database, visitor } = context;
await loadDataSets(context.dependencies, listRealDataSets(directory), () => undefined);

async function selectRows(query: string) {
  return (await database.query<object>(query)).rows;
}

async function listAreaNames(url: string): Promise<string[]> {
  const response = await visitor.get(url).expect(200);
  return areaSummaryListSchema.parse(response.body).items.map((area) => area.name);
}

async function listObservations(speciesId: string) {
  const response = await visitor.get(`/observations?taxon=${speciesId}&limit=200`).expect(200);
  return createPageSchema(observationSchema).parse(response.body).items;
}

describe('the reference data', () => {
  it('loads every area', async () => {
    expect(
      await selectRows(`SELECT kind, count(area_km2) AS outlines, count(*) - count(area_km2) AS points
                        FROM areas GROUP BY kind ORDER BY kind`),
    ).toEqual([
      { kind: 'district', outlines: 776, points: 0 },
      { kind: 'habitat', outlines: 50, points: 0 },
      { kind: 'state', outlines: 36, points: 0 },
      { kind: 'zone', outlines: 768, points: 68 },
    ]);
  });

  it('loads every range', async () => {
    expect(await selectRows('SELECT count(*) FROM species_ranges')).toEqual([{ count: 1918 }]);
  });

  it('changes nothing when it is loaded again', async () => {
    const fingerprintQuery = `
      SELECT (SELECT md5(string_agg(md5(areas::text), '' ORDER BY id)) FROM areas) AS areas,
        (SELECT md5(string_agg(md5(ranges::text), '' ORDER BY scientific_name))
         FROM species_ranges AS ranges) AS ranges,
        (SELECT version FROM species_catalogue)`;
    const expectedFingerprint = await selectRows(fingerprintQuery);

    await withTransaction(database, (transaction) =>
      loadReferenceData(transaction, directory, () => undefined),
    );

    expect(await selectRows(fingerprintQuery)).toEqual(expectedFingerprint);
  });

  it.each([
    [26.58, 93.17, 'Assam'],
    [26.58, 93.17, 'Kaziranga National Park'],
    [11.61, 76.08, 'Wayanad'],
    [35.92, 74.31, 'Ladakh'],
    [27.59, 91.87, 'Arunachal Pradesh'],
  ])('puts %f, %f in %s', async (lat, lng, expectedName) => {
    expect(await listAreaNames(`/areas/at-point?lat=${lat}&lng=${lng}`)).toContain(expectedName);
  });

  it.each([
    ['kaziranga national', 'Kaziranga National Park'],
    ['काजीरंगा', 'Kaziranga National Park'],
    ['pune', 'Pune'],
    ['தமிழ்', 'Tamil Nadu'],
  ])('ranks the expected area first for %s', async (text, expectedName) => {
    const [name] = await listAreaNames(`/areas/search?q=${encodeURIComponent(text)}`);

    expect(name).toBe(expectedName);
  });

  it.each([0, 6, 8, 10])('serves well-formed zones and habitats at zoom %i', async (zoom) => {
    for (const kind of ['zone', 'habitat']) {
      const response = await visitor.get(`/areas?kind=${kind}&bbox=68,6,98,38&zoom=${zoom}`);
      expect(areaListSchema.parse(response.body).items.length).toBeGreaterThan(40);
    }
  });

  it('finds a range that its source lists under an older name', async () => {
    const response = await visitor.get('/species/pteropus-medius/range').expect(200);

    expect(response.body).toMatchObject({ origin: 'sourced', licence: 'CC0 1.0' });
  });

  it('credits every area and range with a licence', async () => {
    const { items } = creditListSchema.parse((await visitor.get('/credits').expect(200)).body);

    expect(items.filter((credit) => credit.licence === 'Not stated')).toEqual([]);
    expect(items).toContainEqual(
      expect.objectContaining({ topic: 'zone', licence: 'ODbL 1.0', rowCount: 701 }),
    );
  });
});

describe('the real occurrences', () => {
  it('all load with their licence and source record', async () => {
    expect(
      await selectRows(`SELECT source_licence AS licence, count(coalesce(source_url, source_credit))
                        FROM observations WHERE NOT is_sample GROUP BY 1 ORDER BY 2`),
    ).toEqual([
      { licence: 'CC0-1.0', count: 2252 },
      { licence: 'CC-BY-4.0', count: 32_499 },
    ]);
  });

  it('show all 48 photos with their credits', async () => {
    expect(
      await selectRows(`SELECT count(DISTINCT key) FROM media
                        JOIN observation_photos ON media_key = key WHERE credit LIKE 'Photo: %'`),
    ).toEqual([{ count: 48 }]);
  });

  it.each(['panthera-tigris', 'canis-lupus'])('of %s are obscured for visitors', async (id) => {
    const observations = await listObservations(id);

    expect(observations.length).toBeGreaterThan(10);
    for (const { lat, lng, sourceDataset } of observations) {
      expect([lat, lng]).toEqual([Number(lat.toFixed(1)), Number(lng.toFixed(1))]);
      expect(sourceDataset?.url ?? null).toBeNull();
    }
  });
});

// The occurrences hold no hangul, which the Red List rates only as part of a species of least concern.
it('obscures a new hangul record', async () => {
  await putObservation(await context.createUser(), { speciesId: 'cervus-hanglu' });

  expect(await listObservations('cervus-hanglu')).toMatchObject([ROUNDED_POSITION]);
});
