// A site's records lie in a cell that its area covers, so they are counted from cell_records.
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { resolveArea } from '../../src/features/insights/areas.js';
import { listCellBatches } from '../../src/features/insights/cells.js';
import { COMMON_SPECIES_ID, putObservation } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';
import { buildInput, createSiteFactory, getInsights, onDay } from './support.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();
const createSite = createSiteFactory();

const laterEdit = { updatedAt: '2024-07-16T00:00:00Z' };

it('counts the first and last day of a period, and no day beyond them', async () => {
  const site = createSite();
  const days = ['2022-03-09', '2022-03-10', '2023-12-31', '2024-03-09', '2024-03-10'];
  await site.addRecords(owner, ...days.map(onDay));

  const insights = await getInsights(visitor, {
    ...site.input,
    from: '2022-03-10',
    to: '2024-03-09',
  });

  expect(insights.trend.filter(({ recordCount }) => recordCount > 0)).toEqual([
    { month: '2022-03', recordCount: 1 },
    { month: '2023-12', recordCount: 1 },
    { month: '2024-03', recordCount: 1 },
  ]);
});

it('keeps the other of two equal records when one is deleted', async () => {
  const site = createSite();
  const [id] = await site.addRecords(owner, {}, {});

  await owner.delete(`/observations/${id}`).expect(204);

  expect(await getInsights(visitor, site.input)).toMatchObject({ recordCount: 1 });
});

it('counts a record under its new species after an edit', async () => {
  const { lng, lat, input, addRecords } = createSite();
  const [id] = await addRecords(owner, {}, {});

  await putObservation(owner, { id, lng, lat, speciesId: 'azadirachta-indica', ...laterEdit });

  expect(await getInsights(visitor, input)).toMatchObject({ recordCount: 2, richness: 2 });
});

it('stays equal to a recount through concurrent writes', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => context.createUser()));
  await Promise.all([
    ...users.map(async (user) => {
      const [moved, deleted] = [await putObservation(user), await putObservation(user)];
      await putObservation(user);
      await putObservation(user, { id: moved.id, lat: -12, ...onDay('2021-01-31'), ...laterEdit });
      await user.delete(`/observations/${deleted.id}`).expect(204);
    }),
    database.query(sql`UPDATE species SET is_sensitive = true WHERE id = ${COMMON_SPECIES_ID}`),
  ]);
  await database.query(
    sql`UPDATE species SET is_sensitive = false WHERE id = ${COMMON_SPECIES_ID}`,
  );

  const rollUp = await database.query(`
    SELECT cell_id, observed_year, split_records(records) AS record
    FROM cell_records ORDER BY 1, 2, 3`);
  const recount = await database.query(`
    SELECT cell_id, observed_month / 100 AS observed_year,
           pack_record(species_key, observed_on) AS record
    FROM observations WHERE is_public ORDER BY 1, 2, 3`);
  expect(rollUp.rows).toEqual(recount.rows);
});

it('counts every batch of an area with many records', async () => {
  const positions = [20, 21, 22].map((lng) => ({ lng, lat: 40 }));
  await createSite().addRecords(owner, ...positions);
  // The batches are sized by the map's roll-up, so this stands for a million records in each block.
  await database.query(`
    UPDATE cell_counts SET row_count = 1000000 WHERE cell_shift = 18 AND cell_y = 40000000 >> 18`);
  const input = buildInput([19, 39, 22, 41]);
  const { geometry } = await resolveArea(database, null, input);

  expect(await listCellBatches(database, geometry)).toHaveLength(3);
  expect(await getInsights(visitor, input)).toMatchObject({ recordCount: 3, richness: 1 });
});
