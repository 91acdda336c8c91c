import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildRectangle, buildSelfIntersectingPolygon } from '../factories/geojson.js';
import {
  COMMON_SPECIES_ID,
  putObservation,
  ROUNDED_POSITION,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import {
  buildProject,
  CONSENT,
  getProject,
  insertProject,
  postProject,
} from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const lead = await context.createUser();
const member = await context.createUser();
const nonMember = await context.createUser();
const localKnowledge = 'It calls before the first rain.';

async function createSharedProject(overrides: Parameters<typeof postProject>[1] = {}) {
  const id = await insertProject(context.database, lead, [member]);
  await lead.put(`/projects/${id}`).send(buildProject(overrides)).expect(200);
  return id;
}

it('makes the creator the lead, with local knowledge off', async () => {
  const areaGeo = buildRectangle([76, 10, 77, 11]);

  expect(await postProject(lead, { areaGeo })).toMatchObject({
    areaGeo,
    isLead: true,
    allowsLocalKnowledge: false,
    members: [{ id: lead.id, isLead: true }],
  });
});

it('creates one project when the request is repeated', async () => {
  const creator = await context.createUser();
  const id = randomUUID();
  await postProject(creator, { id });
  await postProject(creator, { id });

  expect((await creator.get('/projects')).body.items).toHaveLength(1);
});

it("refuses to create a project with another project's id", async () => {
  const { id } = await postProject(lead);

  await nonMember.post('/projects').send(buildProject({ id })).expect(404);
});

it.each([
  ['get', ''],
  ['get', '/species'],
  ['put', ''],
  ['delete', ''],
] as const)('answers 404 to a non-member for %s /projects/{id}%s', async (method, path) => {
  const { id } = await postProject(lead);

  await nonMember[method](`/projects/${id}${path}`).send(buildProject()).expect(404);
});

it.each(['put', 'delete'] as const)('answers 403 to a member for %s', async (method) => {
  const id = await createSharedProject();

  await member[method](`/projects/${id}`).send(buildProject()).expect(403);
});

it.each([
  ['consent without a community', { allowsLocalKnowledge: true }, 'invalid_request'],
  ['consent in the future', { ...CONSENT, consentedOn: '2024-07-21' }, 'date_in_future'],
  ['a line break in the name', { name: 'Survey\r\nBcc: a@example.org' }, 'invalid_request'],
  [
    'an area that crosses itself',
    { areaGeo: buildSelfIntersectingPolygon([76, 10, 77, 11]) },
    'self_intersecting_geometry',
  ],
])('refuses %s', async (_description, overrides, expectedCode) => {
  const { body } = await lead.post('/projects').send(buildProject(overrides));

  expect(body.code).toBe(expectedCode);
});

it('counts only the notes that consent would make public', async () => {
  const projectId = await createSharedProject();
  await putObservation(member, { projectId, localKnowledge });
  await putObservation(member, { projectId, localKnowledge, sharing: 'project' });
  await putObservation(member, { projectId });

  expect((await getProject(lead, projectId)).localKnowledgeCount).toBe(1);
});

it('hides local knowledge as soon as the lead withdraws consent', async () => {
  const projectId = await createSharedProject(CONSENT);
  const { id } = await putObservation(member, { projectId, localKnowledge });
  const url = `/observations/${id}`;
  expect((await context.visitor.get(url)).body.localKnowledge).toBe(localKnowledge);

  await lead.put(`/projects/${projectId}`).send(buildProject()).expect(200);

  expect((await context.visitor.get(url)).body.localKnowledge).toBeNull();
});

it("summarises a member's obscured record at its rounded position, and no private one", async () => {
  const projectId = await createSharedProject();
  await putObservation(member, { projectId, speciesId: THREATENED_SPECIES_ID, sharing: 'project' });
  await putObservation(member, { projectId, sharing: 'private' });

  expect(await getProject(lead, projectId)).toMatchObject({
    recordCount: 1,
    speciesCount: 1,
    positions: [{ ...ROUNDED_POSITION, isObscured: true }],
  });
});

it('pages through the species, the most often recorded first', async () => {
  const projectId = await createSharedProject();
  for (const speciesId of [COMMON_SPECIES_ID, THREATENED_SPECIES_ID, THREATENED_SPECIES_ID]) {
    await putObservation(member, { projectId, speciesId });
  }
  const url = `/projects/${projectId}/species?limit=1`;

  const { body: firstPage } = await lead.get(url);
  const { body: secondPage } = await lead.get(`${url}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ id: THREATENED_SPECIES_ID, recordCount: 2 }]);
  expect(secondPage).toMatchObject({ items: [{ id: COMMON_SPECIES_ID }], nextCursor: null });
});
