import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { reportSchema } from '../../src/features/reports/schemas.js';
import type { BoundingBox } from '../../src/lib/coordinates.js';
import {
  EXACT_POSITION,
  putObservation,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext, type TestUser } from '../support/testContext.js';
import { buildInput, createSiteFactory, getDetails, getInsights, onDay } from './support.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();
const member = await context.createUser();
const nonMember = await context.createUser();
const projectId = await insertProject(database, owner, [member]);
const createSite = createSiteFactory();

const tiger = { speciesId: THREATENED_SPECIES_ID };

/** About 200 m wide. */
function getBoxAround({ lng, lat }: { lng: number; lat: number }): BoundingBox {
  return [lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001];
}

/** Every figure of both responses and of a report, without the area that the request repeats. */
async function getAllFigures(viewer: TestUser, bbox: BoundingBox) {
  const selection = buildInput(bbox);
  const response = await viewer
    .post('/reports')
    .send({ title: 'Box', selection, includesProjectRecords: true })
    .expect(200);
  const report = reportSchema.parse(response.body);
  return [
    { ...(await getInsights(viewer, selection)), area: null },
    await getDetails(viewer, selection),
    { ...report.insights, area: null },
    report.details,
  ];
}

describe('an obscured record', () => {
  it.each([
    ['its owner', owner],
    ['a project member', member],
    ['another user', nonMember],
  ])(
    'gives %s the same figures around it as around an empty position in its cell',
    async (_name, viewer) => {
      await putObservation(owner, { ...tiger, ...EXACT_POSITION });
      await putObservation(owner, { ...tiger, ...EXACT_POSITION, sharing: 'project', projectId });

      expect(await getAllFigures(viewer, getBoxAround(EXACT_POSITION))).toEqual(
        await getAllFigures(viewer, getBoxAround({ lng: 77.04, lat: 10.26 })),
      );
    },
  );

  it('changes no figure when it moves within its cell and across the boundary', async () => {
    const { lng, lat } = createSite();
    const bbox: BoundingBox = [lng - 0.3, lat - 0.3, lng + 0.01, lat + 0.3];
    const { id } = await putObservation(owner, { ...tiger, lng: lng - 0.04, lat });
    const expectedFigures = await getAllFigures(owner, bbox);

    await putObservation(owner, {
      id,
      ...tiger,
      lng: lng + 0.04,
      lat,
      updatedAt: '2024-07-16T00:00:00Z',
    });

    expect(await getAllFigures(owner, bbox)).toEqual(expectedFigures);
  });

  it.each([
    { offset: 0.04, recordCount: 0, nearbyCount: 1 },
    { offset: 0.06, recordCount: 0, nearbyCount: 0 },
    { offset: -0.01, recordCount: 1, nearbyCount: 0 },
  ])(
    'is nearby $nearbyCount times for an area that starts $offset° east of its rounded point',
    async ({ offset, ...expected }) => {
      const { lng, lat, addRecords } = createSite();
      await addRecords(owner, tiger);
      const input = buildInput([lng + offset, lat - 0.2, lng + 0.3, lat + 0.2]);
      expect({
        recordCount: (await getInsights(visitor, input)).recordCount,
        nearbyCount: (await getDetails(visitor, input)).nearbyThreatened.length,
      }).toEqual(expected);
    },
  );

  it.each([
    ['the same', owner],
    ['another', nonMember],
  ])('leaves the observer count alone when it is by %s observer', async (_name, observer) => {
    const site = createSite();
    await site.addRecords(owner, {});
    await site.addRecords(observer, tiger);
    expect((await getDetails(visitor, site.input)).effort.observerCount).toBe(1);
  });
});

describe('the counted records', () => {
  it("include project-shared ones for members only, the owner's own once", async () => {
    const site = createSite();
    await site.addRecords(owner, { projectId }, { sharing: 'project', projectId });
    const results = await Promise.all(
      [owner, member, nonMember, visitor].map((viewer) => getInsights(viewer, site.input)),
    );
    expect(results.map((result) => result.recordCount)).toEqual([2, 2, 1, 1]);
  });

  it('exclude private, hidden and deleted ones, for their owner too', async () => {
    const site = createSite();
    const bbox: BoundingBox = [site.lng - 0.3, site.lat - 0.3, site.lng + 0.3, site.lat + 0.3];
    const expectedFigures = await getAllFigures(owner, bbox);
    const [deletedId, ...hiddenIds] = await site.addRecords(
      owner,
      {},
      {},
      { sharing: 'project', projectId },
    );
    await site.addRecords(owner, { sharing: 'private' }, { sharing: 'private', projectId });
    await owner.delete(`/observations/${deletedId}`).expect(204);
    await database.query(
      sql`UPDATE observations SET moderation_state = 'hidden' WHERE id = ANY (${hiddenIds})`,
    );

    expect(await getAllFigures(owner, bbox)).toEqual(expectedFigures);
  });

  it('include flagged ones', async () => {
    const site = createSite();
    const ids = await site.addRecords(owner, {});
    await database.query(
      sql`UPDATE observations SET moderation_state = 'flagged' WHERE id = ANY (${ids})`,
    );
    expect((await getInsights(visitor, site.input)).recordCount).toBe(1);
  });
});

describe("a project's species register", () => {
  it('gives the seasons and the first and last day of its shared records', async () => {
    const registerProjectId = await insertProject(database, owner, [member]);
    const inProject = { ...tiger, projectId: registerProjectId };
    await createSite().addRecords(
      owner,
      { ...inProject, ...onDay('2023-12-05') },
      { ...inProject, sharing: 'project' },
      { ...inProject, ...onDay('2022-04-01'), sharing: 'private' },
      {},
    );

    const response = await member
      .get(`/projects/${registerProjectId}/species-register`)
      .expect(200);

    expect(response.body).toMatchObject({
      entries: [
        {
          species: { id: tiger.speciesId },
          recordCount: 2,
          seasons: ['winter', 'monsoon'],
          firstObservedOn: '2023-12-05',
          lastObservedOn: '2024-07-15',
        },
      ],
    });
  });

  it('does not exist for a non-member', async () => {
    const response = await nonMember.get(`/projects/${projectId}/species-register`);
    expect(response.status).toBe(404);
  });
});
