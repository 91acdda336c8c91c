import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { insertObservations } from '../../src/features/observations/bulkInsert.js';
import { putAnnotation } from '../factories/annotations.js';
import { buildArea } from '../factories/areas.js';
import { buildSelfIntersectingPolygon } from '../factories/geojson.js';
import { buildObservation, THREATENED_SPECIES_ID } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';
import {
  buildInput,
  createSiteFactory,
  getDetails,
  getInsights,
  onDay,
  PERIOD,
} from './support.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();
const createSite = createSiteFactory();

const tiger = { speciesId: THREATENED_SPECIES_ID };
const neem = { speciesId: 'azadirachta-indica' };
const unidentified = { speciesId: null, freeTextName: 'Small frog' };
const repeatRecord = (count: number, record = {}) => Array.from({ length: count }, () => record);

describe('POST /insights', () => {
  it('counts an unidentified record as a record but not as a species', async () => {
    const site = createSite();
    await site.addRecords(owner, {}, {}, neem, unidentified);
    expect(await getInsights(visitor, site.input)).toMatchObject({ recordCount: 4, richness: 2 });
  });

  it('compares records, species and threatened species by season', async () => {
    const site = createSite();
    await site.addRecords(owner, onDay('2024-02-29'), onDay('2024-06-01'), {}, tiger);
    expect((await getInsights(visitor, site.input)).seasons).toEqual([
      { season: 'winter', recordCount: 1, richness: 1, threatenedRichness: 0 },
      { season: 'summer', recordCount: 0, richness: 0, threatenedRichness: 0 },
      { season: 'monsoon', recordCount: 3, richness: 2, threatenedRichness: 1 },
      { season: 'post_monsoon', recordCount: 0, richness: 0, threatenedRichness: 0 },
    ]);
  });

  it('lists the sightings of threatened species', async () => {
    const site = createSite();
    await site.addRecords(owner, {}, tiger, tiger);
    expect((await getInsights(visitor, site.input)).threatened).toMatchObject([
      { species: { id: THREATENED_SPECIES_ID }, recordCount: 2 },
    ]);
  });

  it('counts months as they fall in India, and empty ones as zero', async () => {
    const site = createSite();
    await site.addRecords(
      owner,
      { observedAt: '2023-12-31T18:30:00Z' },
      { observedAt: '2024-02-29T18:30:00Z' },
      { observedAt: '2024-03-31T18:30:00Z' },
    );
    expect((await getInsights(visitor, { ...site.input, to: '2024-03-31' })).trend).toEqual([
      { month: '2024-01', recordCount: 1 },
      { month: '2024-02', recordCount: 0 },
      { month: '2024-03', recordCount: 1 },
    ]);
  });

  it.each([
    [9, false],
    [10, true],
  ])('reports %i records as hasEnoughData: %s', async (count, hasEnoughData) => {
    const site = createSite();
    await site.addRecords(owner, ...repeatRecord(count));
    expect(await getInsights(visitor, site.input)).toMatchObject({ hasEnoughData });
  });

  it('limits the figures to a taxon group', async () => {
    const site = createSite();
    await site.addRecords(owner, {}, tiger, neem, neem);
    expect(await getInsights(visitor, { ...site.input, taxon: 'plants' })).toMatchObject({
      recordCount: 2,
      richness: 1,
    });
  });

  it('counts a rounded point on a corner of the boundary once', async () => {
    const { lng, lat, addRecords } = createSite();
    await addRecords(owner, { ...tiger, lng: lng + 0.02 }, { lng: lng + 0.000001 });
    expect(
      (await getInsights(visitor, buildInput([lng - 0.3, lat - 0.3, lng, lat]))).recordCount,
    ).toBe(1);
  });

  it('counts each record and species once in an area of many cells', async () => {
    const records = Array.from({ length: 600 }, (_, index) => ({
      ...buildObservation({ lng: 20 + (index % 30) / 10, lat: 40 + Math.floor(index / 30) / 10 }),
      id: randomUUID(),
    }));
    await withTransaction(database, (transaction) =>
      insertObservations(transaction, owner.id, records, context.clock.now()),
    );

    const insights = await getInsights(visitor, buildInput([19, 39, 24, 43]));

    expect(insights).toMatchObject({ recordCount: 600, richness: 1 });
  });

  it('counts records at negative coordinates', async () => {
    await createSite().addRecords(
      owner,
      { lng: -47.001, lat: -15.001 },
      { lng: -47.299, lat: -15.299 },
      { lng: -47.301, lat: -15.2 },
    );
    expect((await getInsights(visitor, buildInput([-47.3, -15.3, -46.7, -14.7]))).recordCount).toBe(
      2,
    );
  });

  it('selects a stored area by its id', async () => {
    const site = createSite();
    await site.addRecords(owner, {});
    await saveAreas(database, [buildArea('stored-zone', { geometry: site.input.areaGeo })]);
    expect(await getInsights(visitor, { areaId: 'stored-zone', ...PERIOD })).toMatchObject({
      recordCount: 1,
      area: { kind: 'zone', name: 'stored-zone' },
    });
  });

  it("selects a project's area for members only", async () => {
    const site = createSite();
    await site.addRecords(owner, {});
    const projectId = await insertProject(database, owner);
    await database.query(sql`
      UPDATE projects SET area = ST_Multi(ST_GeomFromGeoJSON(${JSON.stringify(site.input.areaGeo)}))
      WHERE id = ${projectId}`);
    expect((await getInsights(owner, { projectId, ...PERIOD })).recordCount).toBe(1);
    await visitor
      .post('/insights')
      .send({ projectId, ...PERIOD })
      .expect(404);
  });

  it('refuses a zone that is only a point', async () => {
    await saveAreas(database, [
      buildArea('point-zone', { geometry: { type: 'Point', coordinates: [76, 11] } }),
    ]);
    const response = await visitor.post('/insights').send({ areaId: 'point-zone', ...PERIOD });
    expect(response.body).toMatchObject({ code: 'area_without_outline' });
  });

  it.each([
    ['no area', PERIOD, 400],
    ['two areas', buildInput([70, 10, 71, 11], { areaId: 'stored-zone' }), 400],
    ['a reversed period', buildInput([70, 10, 71, 11], { from: '2025-01-01' }), 400],
    ['an unbounded period', buildInput([70, 10, 71, 11], { to: '9999-12-31' }), 400],
    ['an unknown area', { areaId: 'unknown', ...PERIOD }, 404],
    [
      'a self-intersecting polygon',
      { areaGeo: buildSelfIntersectingPolygon([70, 10, 71, 11]), ...PERIOD },
      422,
    ],
  ])('refuses %s', async (_name, body, status) => {
    expect((await visitor.post('/insights').send(body)).status).toBe(status);
  });

  it('answers for a polygon around the whole world', async () => {
    await createSite().addRecords(owner, onDay('1950-05-05'));
    const input = buildInput([-180, -90, 180, 90], { from: '1900-01-01', to: '1950-12-31' });
    expect((await getInsights(visitor, input)).recordCount).toBe(1);
  });
});

describe('POST /insights/details', () => {
  it('measures effort', async () => {
    const site = createSite();
    await site.addRecords(owner, {}, onDay('2024-03-01'), unidentified);
    await site.addRecords(await context.createUser(), {});
    expect((await getDetails(visitor, site.input)).effort).toEqual({
      observerCount: 2,
      surveyDayCount: 2,
      unidentifiedCount: 1,
    });
  });

  it('computes diversity from the number of records, not of individuals', async () => {
    const site = createSite();
    await site.addRecords(owner, ...repeatRecord(5, { count: 900 }), ...repeatRecord(5, neem));
    expect((await getDetails(visitor, site.input)).diversity).toMatchObject({
      shannon: Math.LN2,
      simpson: 0.5,
      chao1: 2,
    });
  });

  it('gives no diversity under ten identified records', async () => {
    const site = createSite();
    await site.addRecords(owner, ...repeatRecord(9), unidentified);
    expect((await getDetails(visitor, site.input)).diversity).toBeNull();
  });

  it("puts December in the next year's winter", async () => {
    const site = createSite();
    await site.addRecords(owner, onDay('2023-02-01'), onDay('2023-12-01'), onDay('2024-01-05'));
    const { seasonYears } = await getDetails(visitor, site.input);
    expect(seasonYears.filter(({ season }) => season === 'winter')).toMatchObject([
      { year: 2023, recordCount: 1, richness: 1 },
      { year: 2024, recordCount: 2, richness: 1 },
    ]);
  });

  it('lists the species gained and lost since the previous period', async () => {
    const site = createSite();
    await site.addRecords(
      owner,
      onDay('2023-12-31'),
      { ...neem, ...onDay('2023-12-31') },
      {},
      tiger,
    );
    expect((await getDetails(visitor, site.input)).previousPeriod).toMatchObject({
      recordCount: 2,
      newlyRecorded: { speciesCount: 1, items: [{ species: { id: tiger.speciesId } }] },
      notRecordedAgain: { speciesCount: 1, items: [{ species: { id: neem.speciesId } }] },
    });
  });

  it('counts life stages by month', async () => {
    const site = createSite();
    await site.addRecords(owner, {}, { ...neem, ...onDay('2024-03-10'), lifeStage: 'flowering' });
    expect((await getDetails(visitor, site.input)).calendar).toEqual([
      { lifeStage: 'flowering', monthCounts: [0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0] },
    ]);
  });

  it('counts only open annotations of threats', async () => {
    const site = createSite();
    const geometry = { type: 'Point' as const, coordinates: [site.lng, site.lat] };
    await putAnnotation(owner, { geometry, category: 'threat', sharing: 'open' });
    await putAnnotation(owner, { geometry, category: 'threat', sharing: 'private' });
    await putAnnotation(owner, { geometry, category: 'habitat', sharing: 'open' });
    expect((await getDetails(owner, site.input)).threatAnnotationCount).toBe(1);
  });
});
