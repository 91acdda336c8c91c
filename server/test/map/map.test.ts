import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { createGrid, getGridBounds } from '../../src/features/map/grid.js';
import { observationMapSchema } from '../../src/features/map/schemas.js';
import {
  insertObservations,
  type NewObservation,
} from '../../src/features/observations/bulkInsert.js';
import type { BoundingBox } from '../../src/lib/coordinates.js';
import {
  buildObservation,
  COMMON_SPECIES_ID,
  putObservation,
  ROUNDED_POSITION,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();

async function getMap(viewer: ApiClient, query: object) {
  const response = await viewer.get('/map/observations').query(query).expect(200);
  return observationMapSchema.parse(response.body);
}

function insertRecords(overrides: Partial<NewObservation>[]) {
  const records = overrides.map((fields) => ({
    ...buildObservation(),
    id: randomUUID(),
    ...fields,
  }));
  return withTransaction(database, (transaction) =>
    insertObservations(transaction, owner.id, records, context.clock.now()),
  );
}

/** Spreads evenly over [0, 1) without repeating, so the data is irregular yet the same each run. */
function getFraction(index: number, multiplier: number): number {
  return (index * Math.sqrt(multiplier)) % 1;
}

/** Lies across the equator and the prime meridian, so that half the coordinates are negative. */
function insertScatteredRecords() {
  return insertRecords(
    Array.from({ length: 150 }, (_, index) => ({
      lat: getFraction(index, 2) * 0.3 - 0.15,
      lng: getFraction(index, 3) * 0.3 - 0.15,
      observedAt: new Date(Date.UTC(2023, 0, 1 + getFraction(index, 5) * 500)).toISOString(),
      speciesId: [COMMON_SPECIES_ID, THREATENED_SPECIES_ID, null][index % 3],
      freeTextName: 'Unknown',
      sharing: index % 10 === 0 ? 'private' : 'open',
    })),
  );
}

beforeEach(() => database.query('DELETE FROM observations'));

describe('counts', () => {
  it.each([
    {},
    { taxon: 'birds' },
    { taxon: THREATENED_SPECIES_ID },
    { season: 'winter' },
    { from: '2023-03-10', to: '2024-01-20' },
    { from: '2023-03-03', to: '2023-03-27' },
    { from: '2023-06-15', season: 'monsoon', taxon: 'mammals' },
  ])('equal the list at every zoom for %j', async (filter) => {
    await insertScatteredRecords();
    const query = { bbox: '-0.2,-0.2,0.2,0.2', ...filter };

    for (const viewer of [visitor, owner]) {
      const { body } = await viewer.get('/observations').query({ ...query, limit: 200 });
      for (const zoom of [0, 4, 6, 7, 8, 9, 10]) {
        const { clusters, points } = await getMap(viewer, { ...query, zoom });
        const total = clusters.reduce((sum, cluster) => sum + cluster.count, points.length);
        expect(total, `zoom ${zoom}`).toBe(body.items.length);
      }
    }
  });

  it('keeps the roll-up equal to a recount through concurrent writes', async () => {
    await insertScatteredRecords();
    const users = await Promise.all([1, 2, 3, 4].map(() => context.createUser()));
    const editTime = '2024-07-16T00:00:00Z';
    await Promise.all([
      ...users.map(async (user) => {
        const [moved, deleted] = [await putObservation(user), await putObservation(user)];
        await putObservation(user, { id: moved.id, lat: -12, lng: 30, updatedAt: editTime });
        await user.delete(`/observations/${deleted.id}`).expect(204);
      }),
      database.query(`UPDATE species SET is_sensitive = true, group_id = 16 WHERE id = $1`, [
        COMMON_SPECIES_ID,
      ]),
    ]);
    await database.query(`UPDATE observations SET moderation_state = 'hidden' WHERE lat > 0.1`);
    await database.query(`UPDATE species SET is_sensitive = false, group_id = 4 WHERE id = $1`, [
      COMMON_SPECIES_ID,
    ]);

    const rollUp = await database.query(`
      SELECT * FROM cell_counts WHERE (row_count, lng_sum, lat_sum) <> (0, 0, 0)
      ORDER BY 1, 2, 3, 4, 5`);
    const recount = await database.query(`
      SELECT cell_shift, coalesce(group_key, 0) AS group_id,
             coalesce(observed_month, 0) AS observed_month,
             public_lng_e6 >> cell_shift AS cell_x, public_lat_e6 >> cell_shift AS cell_y,
             count(*) AS row_count, sum(public_lng_e6) AS lng_sum, sum(public_lat_e6) AS lat_sum
      FROM observations, coalesce(group_id, -1) AS group_key, unnest(ARRAY[16, 18, 19]) AS cell_shift
      WHERE is_public GROUP BY 1, 4, 5, CUBE (group_key, observed_month)
      HAVING cell_shift = 18 OR (cell_shift, grouping(group_key, observed_month)) IN ((16, 3), (19, 2))
      ORDER BY 1, 2, 3, 4, 5`);
    const speciesRollUp = await database.query(`
      SELECT * FROM species_cell_counts WHERE (row_count, lng_sum, lat_sum) <> (0, 0, 0)
      ORDER BY 1, 2, 3`);
    const speciesRecount = await database.query(`
      SELECT species_key, public_lng_e6 >> 20 AS cell_x, public_lat_e6 >> 20 AS cell_y,
             count(*) AS row_count, sum(public_lng_e6) AS lng_sum, sum(public_lat_e6) AS lat_sum
      FROM observations WHERE is_public AND species_key IS NOT NULL
      GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`);
    expect(rollUp.rows).toEqual(recount.rows);
    expect(speciesRollUp.rows).toEqual(speciesRecount.rows);
  });
});

describe('clusters', () => {
  const viewport = { bbox: '76.9,10.25,77.05,10.4', zoom: 11 };

  it('can split while its records are apart', async () => {
    await insertRecords([{ lat: 10.3397 }, { lat: 10.3399 }]);

    expect((await getMap(visitor, viewport)).clusters).toMatchObject([
      { count: 2, lat: 10.3398, canSplit: true, isObscured: false },
    ]);
  });

  it('cannot split when its records share a rounded position', async () => {
    await insertRecords([10.27, 10.34].map((lat) => ({ lat, blurLocation: true })));

    expect((await getMap(visitor, viewport)).clusters).toMatchObject([
      { count: 2, ...ROUNDED_POSITION, canSplit: false, isObscured: true },
    ]);
  });

  it('has a bbox that lists exactly its records', async () => {
    await insertRecords([{}, {}, {}, { lat: 10.36 }]);
    const [cluster] = (await getMap(visitor, viewport)).clusters;
    const { body } = await visitor.get('/observations').query({ bbox: cluster?.bbox.join() });

    expect(body.items).toHaveLength(3);
  });
});

describe('points', () => {
  it('has the group, and is obscured for others but not for the owner', async () => {
    await putObservation(owner, { speciesId: THREATENED_SPECIES_ID });
    const viewport = { bbox: '68,6,98,38', zoom: 4 };

    expect((await getMap(visitor, viewport)).points).toMatchObject([
      { group: 'mammals', isObscured: true },
    ]);
    expect((await getMap(owner, viewport)).points).toMatchObject([{ isObscured: false }]);
  });

  it('appears at street zoom', async () => {
    const { id } = await putObservation(owner);
    const { points } = await getMap(visitor, { bbox: '76.969,10.339,76.971,10.341', zoom: 17 });

    expect(points).toMatchObject([{ id }]);
  });
});

it('stays under 10 KB compressed with a point in every cell of the largest grid', async () => {
  const bbox: BoundingBox = [70, 10, 82.5, 29.5];
  const [west, south, east, north] = getGridBounds(createGrid(bbox, 22));
  await insertRecords(
    Array.from({ length: 13 * 20 }, (_, index) => ({
      lng: west + (((index % 13) + getFraction(index + 1, 2)) * (east - west)) / 13,
      lat: south + ((Math.floor(index / 13) + getFraction(index + 1, 3)) * (north - south)) / 20,
    })),
  );

  const response = await visitor.get('/map/observations').query({ bbox: bbox.join(), zoom: 22 });

  expect(response.body.points).toHaveLength(260);
  expect(response.get('Content-Encoding')).toBe('gzip');
  expect(gzipSync(response.text).length).toBeLessThan(10_000);
});
