import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import type { Annotation } from '../../src/features/annotations/schemas.js';
import { changePageSchema } from '../../src/features/changes/schemas.js';
import { buildAnnotation, EXACT_OUTLINE, putAnnotation } from '../factories/annotations.js';
import { buildCircle, buildSelfIntersectingPolygon } from '../factories/geojson.js';
import { putObservation } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const owner = await context.createUser();
const nonMember = await context.createUser();
const LATER_TIME = '2024-07-16T07:05:00+05:30';

const sendAnnotation = (overrides: object, id: string = randomUUID()) =>
  owner.put(`/annotations/${id}`).send({ ...buildAnnotation(), ...overrides });

describe('PUT /annotations/{id}', () => {
  it('requires an account', () =>
    context.visitor.put(`/annotations/${randomUUID()}`).send(buildAnnotation()).expect(401));

  it.each<Annotation['geometry']>([
    { type: 'Point', coordinates: [76.123456789, 10.3397] },
    {
      type: 'LineString',
      coordinates: [
        [76, 10],
        [77, 11],
        [77, 10],
        [76, 11],
      ],
    },
    EXACT_OUTLINE,
  ])('stores a $type unchanged', async (geometry) => {
    expect((await putAnnotation(owner, { geometry })).geometry).toEqual(geometry);
  });

  it('defaults to private', async () => {
    expect((await putAnnotation(owner)).sharing).toBe('private');
  });

  it.each([
    ['sacred_grove', true],
    ['threat', true],
    ['water_source', false],
  ] as const)('gives an open %s blurLocation %s by default', async (category, expectedValue) => {
    const annotation = await putAnnotation(owner, { category, sharing: 'open' });

    expect(annotation.blurLocation).toBe(expectedValue);
  });

  it('lets the owner publish a sacred grove exactly', async () => {
    const fields = { category: 'sacred_grove', sharing: 'open', blurLocation: false } as const;

    expect((await putAnnotation(owner, fields)).isObscured).toBe(false);
  });

  it('accepts 2,000 vertices', () =>
    sendAnnotation({ geometry: buildCircle(76, 11, 0.1, 2000) }).expect(200));

  it.each([
    ['too_many_vertices', buildCircle(76, 11, 0.1, 2001)],
    ['self_intersecting_geometry', buildSelfIntersectingPolygon([76, 11, 77, 12])],
    [
      'invalid_geometry',
      {
        type: 'LineString',
        coordinates: [
          [76, 11],
          [76, 11],
        ],
      },
    ],
    ['invalid_request', { type: 'Point', coordinates: [76, 91] }],
    ['invalid_request', { type: 'Point', coordinates: [0, 0] }],
    [
      'invalid_request',
      {
        type: 'LineString',
        coordinates: [
          [76, 11],
          [0, 0],
        ],
      },
    ],
    ['invalid_request', { type: 'Polygon', coordinates: [] }],
  ])('answers %s for a bad geometry', async (code, geometry) => {
    expect((await sendAnnotation({ geometry })).body).toMatchObject({ code });
  });

  it.each([{ title: '  ' }, { note: 'a\0' }, { category: 'road' }])(
    'rejects %j',
    async (fields) => {
      await sendAnnotation(fields).expect(400);
    },
  );

  it("stores an annotation for a project that is not the owner's as private", async () => {
    const projectId = await insertProject(context.database, nonMember);

    const annotation = await putAnnotation(owner, { sharing: 'project', projectId });

    expect(annotation).toMatchObject({ sharing: 'private', projectId: null });
  });

  it('refuses an edit older than the stored one', async () => {
    const { id } = await putAnnotation(owner, { updatedAt: LATER_TIME });

    await sendAnnotation({ title: 'Older' }, id).expect(409);
  });

  it('answers a retry with the newer edit instead of overwriting it', async () => {
    const { id } = await putAnnotation(owner);
    await putAnnotation(owner, { id, title: 'Newer', updatedAt: LATER_TIME });

    expect((await putAnnotation(owner, { id })).title).toBe('Newer');
  });

  it('keeps a hidden annotation hidden after an edit', async () => {
    const { id } = await putAnnotation(owner, { sharing: 'open' });
    await context.database.query(
      sql`UPDATE annotations SET moderation_state = 'hidden' WHERE id = ${id}`,
    );

    const edited = await putAnnotation(owner, { id, sharing: 'open', updatedAt: LATER_TIME });

    expect(edited.status).toBe('hidden');
    await context.visitor.get(`/annotations/${id}`).expect(404);
  });
});

it.each([
  ['open', 403],
  ['private', 404],
] as const)(
  "refuses changes to another account's %s annotation with %i",
  async (sharing, status) => {
    const { id } = await putAnnotation(nonMember, { sharing });

    await sendAnnotation({ updatedAt: LATER_TIME }, id).expect(status);
    await owner.delete(`/annotations/${id}`).expect(status);
  },
);

describe('DELETE /annotations/{id}', () => {
  it('removes the annotation, and can be repeated', async () => {
    const { id } = await putAnnotation(owner);

    await owner.delete(`/annotations/${id}`).expect(204);
    await owner.delete(`/annotations/${id}`).expect(204);

    await owner.get(`/annotations/${id}`).expect(404);
  });

  it('is final: a late edit gets 410', async () => {
    const { id } = await putAnnotation(owner);
    await owner.delete(`/annotations/${id}`).expect(204);

    await sendAnnotation({ updatedAt: LATER_TIME }, id).expect(410);
  });
});

it('shares one ordered change feed with observations', async () => {
  const account = await context.createUser();
  const deleted = await putAnnotation(account);
  const kept = await putAnnotation(account, { sharing: 'open', blurLocation: true });
  const observation = await putObservation(account);
  await account.delete(`/annotations/${deleted.id}`).expect(204);

  const { items } = changePageSchema.parse((await account.get('/changes').expect(200)).body);

  expect(items).toMatchObject([
    { kind: 'annotation', id: kept.id, record: { geometry: EXACT_OUTLINE } },
    { kind: 'observation', id: observation.id },
    { kind: 'annotation', id: deleted.id, record: null },
  ]);
});
