import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { limits } from '../../src/limits.js';
import { buildArea } from '../factories/areas.js';
import { buildRectangle, buildSelfIntersectingPolygon } from '../factories/geojson.js';
import { COMMON_SPECIES_ID } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';
import { COMMON_SPECIES_RULE, putRule } from './alertContext.js';

const context = await createTestContext();
const areaGeo = buildRectangle([76, 10, 77, 11]);
await saveAreas(context.database, [buildArea('wayanad'), buildArea('removed')]);
await context.database.query(`UPDATE areas SET is_deleted = true WHERE id = 'removed'`);

it('lists a rule with the names of its species and area', async () => {
  const user = await context.createUser();
  await putRule(user, { ...COMMON_SPECIES_RULE, areaId: 'wayanad' });

  expect((await user.get('/alerts')).body).toMatchObject({
    items: [{ species: { id: COMMON_SPECIES_ID }, area: { name: 'wayanad' }, active: true }],
  });
});

it('replaces a rule that is saved under the same id', async () => {
  const user = await context.createUser();
  const id = await putRule(user, COMMON_SPECIES_RULE);
  await putRule(user, { kind: 'area', areaGeo, active: false }, id);

  expect((await user.get('/alerts')).body).toMatchObject({
    items: [{ id, species: null, areaGeo, active: false }],
  });
});

it('marks a rule whose zone has been deleted', async () => {
  const user = await context.createUser();
  await putRule(user, { kind: 'area', areaId: 'removed' });

  expect((await user.get('/alerts')).body).toMatchObject({ items: [{ isAreaRemoved: true }] });
});

it("lets nobody read, replace or delete another user's rule", async () => {
  const [owner, otherUser] = [await context.createUser(), await context.createUser()];
  const id = await putRule(owner, COMMON_SPECIES_RULE);

  await otherUser.get('/alerts').expect({ items: [] });
  await otherUser.put(`/alerts/${id}`).send({ kind: 'area', areaGeo }).expect(404);
  await otherUser.delete(`/alerts/${id}`).expect(204);

  expect((await owner.get('/alerts')).body).toMatchObject({ items: [{ id, kind: 'species' }] });
});

it.each([
  ['no species', { kind: 'species' }, 'invalid_request'],
  ['no area', { kind: 'area' }, 'invalid_request'],
  ['two areas', { kind: 'area', areaId: 'wayanad', areaGeo }, 'invalid_request'],
  ['news in an area', { kind: 'news', topic: 'wetlands', areaGeo }, 'invalid_request'],
  ['an unknown species', { kind: 'species', speciesId: 'no-such' }, 'unknown_species'],
  ['an unknown area', { kind: 'area', areaId: 'atlantis' }, 'not_found'],
  [
    'a polygon that crosses itself',
    { kind: 'area', areaGeo: buildSelfIntersectingPolygon([76, 10, 77, 11]) },
    'self_intersecting_geometry',
  ],
])('refuses a rule with %s', async (_name, body, code) => {
  const user = await context.createUser();

  expect((await user.put(`/alerts/${randomUUID()}`).send(body)).body).toMatchObject({ code });
});

it('stores 100 of 103 concurrent rules, and still allows an edit', async () => {
  const user = await context.createUser();
  const firstId = await putRule(user, COMMON_SPECIES_RULE);

  const responses = await Promise.all(
    Array.from({ length: limits.alertRulesPerUser + 2 }, () =>
      user.put(`/alerts/${randomUUID()}`).send(COMMON_SPECIES_RULE),
    ),
  );

  expect(responses.filter(({ status }) => status === 422)).toHaveLength(3);
  await putRule(user, { ...COMMON_SPECIES_RULE, active: false }, firstId);
});
