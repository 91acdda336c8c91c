import { expect, it } from 'vitest';
import { putObservation, type ObservationBody } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const localKnowledge = 'It calls before the first rain.';

const context = await createTestContext();
const owner = await context.createUser();
const member = await context.createUser();
const projectId = await insertProject(context.database, owner, [member]);

function setConsent(isAllowed: boolean) {
  return context.database.query(
    `UPDATE projects SET allows_local_knowledge = $1, community_name = 'Kadar',
                         consented_on = '2024-07-01'`,
    [isAllowed],
  );
}

async function putRecord(overrides: Partial<ObservationBody> = {}) {
  const { id } = await putObservation(owner, { localKnowledge, projectId, ...overrides });
  return `/observations/${id}`;
}

it("shows an open record's text with the community's name once the project allows it", async () => {
  await setConsent(true);
  const { body } = await context.visitor.get(await putRecord());

  expect(body).toMatchObject({ localKnowledge, communityName: 'Kadar' });
});

it('hides the text from members as soon as consent is withdrawn', async () => {
  await setConsent(true);
  const url = await putRecord();
  await setConsent(false);

  expect((await member.get(url)).body).toMatchObject({ localKnowledge: null, communityName: null });
});

it.each<[string, Partial<ObservationBody>]>([
  ['is shared with the project only', { sharing: 'project' }],
  ['has no project', { projectId: null }],
])('hides the text of a record that %s', async (_description, overrides) => {
  await setConsent(true);

  expect((await member.get(await putRecord(overrides))).body.localKnowledge).toBeNull();
});

it("withholds an obscured record's community outside the project", async () => {
  await setConsent(true);
  const { body } = await context.visitor.get(await putRecord({ blurLocation: true }));

  expect(body).toMatchObject({ localKnowledge, communityName: null });
});

it('shows the text to its owner without consent', async () => {
  await setConsent(false);

  expect((await owner.get(await putRecord())).body.localKnowledge).toBe(localKnowledge);
});
