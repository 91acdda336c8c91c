import { describe, expect, it } from 'vitest';
import { createPageSchema } from '../../src/http/paging.js';
import { observationSchema } from '../../src/features/observations/schemas.js';
import { putObservation, THREATENED_SPECIES_ID } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const owner = await context.createUser();
const member = await context.createUser();
const projectId = await insertProject(context.database, owner, [member]);

const records = {
  myna: await putObservation(owner, { observedAt: '2024-07-15T00:10:00+05:30', projectId }),
  tiger: await putObservation(owner, {
    speciesId: THREATENED_SPECIES_ID,
    observedAt: '2024-01-10T08:00:00+05:30',
    lat: 26.58,
    lng: 93.17,
    projectId,
  }),
  southern: await putObservation(owner, {
    observedAt: '2023-12-31T23:50:00+05:30',
    lat: -33.9,
    lng: -70.6,
  }),
};

async function getPage(viewer: ApiClient, query: object) {
  const response = await viewer.get('/observations').query(query).expect(200);
  return createPageSchema(observationSchema).parse(response.body);
}

async function listIds(viewer: ApiClient, query: object) {
  return (await getPage(viewer, query)).items.map((item) => item.id);
}

describe('filters', () => {
  it.each<[object, (keyof typeof records)[]]>([
    [{}, ['myna', 'tiger', 'southern']],
    [{ bbox: '76,10,78,11' }, ['myna']],
    [{ bbox: '-70.6,-33.9,-70.6,-33.9' }, ['southern']],
    [{ from: '2024-07-15' }, ['myna']],
    [{ to: '2023-12-31' }, ['southern']],
    [{ season: 'winter' }, ['tiger', 'southern']],
    [{ taxon: 'birds' }, ['myna', 'southern']],
    [{ taxon: THREATENED_SPECIES_ID }, ['tiger']],
    [{ taxon: 'no-such-species' }, []],
  ])('answers %j with %j', async (query, expectedNames) => {
    const expectedIds = expectedNames.map((name) => records[name].id);

    expect(await listIds(context.visitor, query)).toEqual(expectedIds);
  });

  it("shows a project's obscured records under its filter to members only", async () => {
    expect(await listIds(member, { projectId })).toEqual([records.myna.id, records.tiger.id]);
    expect(await listIds(context.visitor, { projectId })).toEqual([records.myna.id]);
  });

  it("finds the owner's obscured record at its exact position", async () => {
    expect(await listIds(owner, { bbox: '93.16,26.57,93.18,26.59' })).toEqual([records.tiger.id]);
  });

  it.each([
    'bbox=1,2,3',
    'bbox=78,10,76,11',
    'bbox=a,b,c,d',
    'from=2024-02-30',
    'from=0000-01-01',
    'limit=201',
    'cursor=abc',
    'taxon=%00',
    'taxon=a&taxon=b',
    'projectId=1',
  ])('refuses %s', async (queryString) => {
    await context.visitor.get(`/observations?${queryString}`).expect(400);
  });
});

describe('paging', () => {
  it('returns open, own and project records once each, in the order of one page', async () => {
    const day = { from: '2020-03-01', to: '2020-03-01' };
    for (const user of [owner, member]) {
      for (const sharing of ['open', 'project', 'private'] as const) {
        await putObservation(user, { observedAt: '2020-03-01T06:00:00Z', sharing, projectId });
      }
    }

    const pages = [await getPage(member, { ...day, limit: 2 })];
    while (pages.at(-1)?.nextCursor) {
      pages.push(await getPage(member, { ...day, limit: 2, cursor: pages.at(-1)?.nextCursor }));
    }

    expect(pages.map((page) => page.items.length)).toEqual([2, 2, 1]);
    expect(pages.flatMap((page) => page.items)).toEqual((await getPage(member, day)).items);
  });

  it('merges the records of several grid cells in a district-sized bbox', async () => {
    const period = { from: '2019-03-01', to: '2019-03-31' };
    for (const [index, day] of [3, 1, 2, 2, 2, 3, 1].entries()) {
      const observedAt = `2019-03-0${day}T06:00:00Z`;
      await putObservation(owner, { observedAt, lat: 20 + (index % 3) / 10, lng: 80 });
    }
    const query = { ...period, bbox: '79.8,19.8,80.3,20.3', limit: 2 };

    const pages = [await getPage(member, query)];
    while (pages.at(-1)?.nextCursor) {
      pages.push(await getPage(member, { ...query, cursor: pages.at(-1)?.nextCursor }));
    }

    expect(pages).toHaveLength(4);
    expect(pages.flatMap((page) => page.items)).toEqual((await getPage(member, period)).items);
  });
});
