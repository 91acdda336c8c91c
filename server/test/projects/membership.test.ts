import { describe, expect, it } from 'vitest';
import { putAnnotation } from '../factories/annotations.js';
import { putObservation } from '../factories/observations.js';
import { CONSENT, getProject, joinProject, postProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();

async function createTeam() {
  const [lead, member] = [await context.createUser(), await context.createUser()];
  const { id: projectId } = await postProject(lead, CONSENT);
  await joinProject(lead, projectId, member);
  return { lead, member, projectId, url: `/projects/${projectId}` };
}

type Team = Awaited<ReturnType<typeof createTeam>>;

describe.each<[string, (team: Team) => PromiseLike<unknown>]>([
  ['leaves', ({ member, url }) => member.delete(`${url}/members/${member.id}`).expect(204)],
  ['is removed', ({ lead, member, url }) => lead.delete(`${url}/members/${member.id}`).expect(204)],
  ['loses a deleted project', ({ lead, url }) => lead.delete(url).expect(204)],
])('a member who %s', (_description, endMembership) => {
  const privateRecord = { sharing: 'private', projectId: null };

  it('receives the project-only records as private through the change feed', async () => {
    const team = await createTeam();
    const terms = { projectId: team.projectId, sharing: 'project' } as const;
    await putObservation(team.member, terms);
    await putObservation(team.member, terms);
    const { changeVersion } = await putAnnotation(team.member, terms);

    await endMembership(team);

    const { body } = await team.member.get(`/changes?since=${changeVersion}`);
    expect(body.items).toMatchObject(Array(3).fill({ record: privateRecord }));
  });

  it('keeps open records open, without their local knowledge', async () => {
    const team = await createTeam();
    const { projectId } = team;
    const { id } = await putObservation(team.member, {
      projectId,
      localKnowledge: 'A sign of rain',
    });

    await endMembership(team);

    const { body } = await context.visitor.get(`/observations/${id}`).expect(200);
    expect(body).toMatchObject({ projectId: null, localKnowledge: null });
  });

  it('has a queued edit stored as private instead of refused', async () => {
    const team = await createTeam();
    const terms = { projectId: team.projectId, sharing: 'project' } as const;
    const { id } = await putObservation(team.member, terms);
    await endMembership(team);

    const edit = { ...terms, id, count: 2, updatedAt: '2024-07-16T07:00:00+05:30' };

    expect(await putObservation(team.member, edit)).toMatchObject({ ...privateRecord, count: 2 });
    expect(await putAnnotation(team.member, terms)).toMatchObject(privateRecord);
  });

  it("no longer sees other members' records", async () => {
    const team = await createTeam();
    const { id } = await putObservation(team.lead, {
      projectId: team.projectId,
      sharing: 'project',
    });

    await endMembership(team);

    await team.member.get(`/observations/${id}`).expect(404);
  });

  it('leaves no record in the project when saving at the same time', async () => {
    const team = await createTeam();
    const saveRecord = () =>
      putObservation(team.member, { projectId: team.projectId, sharing: 'project' });

    await Promise.all([
      saveRecord(),
      saveRecord(),
      endMembership(team),
      saveRecord(),
      saveRecord(),
      saveRecord(),
      saveRecord(),
    ]);

    const { body } = await team.member.get('/changes?since=0');
    expect(body.items).toMatchObject(Array(6).fill({ record: privateRecord }));
  });
});

it('does not let the lead leave', async () => {
  const { lead, url } = await createTeam();

  const { body } = await lead.delete(`${url}/members/${lead.id}`);

  expect(body.code).toBe('project_needs_lead');
});

it('does not let a member remove someone else', async () => {
  const { lead, member, url } = await createTeam();

  await member.delete(`${url}/members/${lead.id}`).expect(403);
});

it('keeps the previous lead as a member after a handover', async () => {
  const { lead, member, projectId, url } = await createTeam();

  await lead.put(`${url}/lead`).send({ userId: member.id }).expect(204);

  expect((await getProject(lead, projectId)).members).toMatchObject([
    { id: member.id, isLead: true },
    { id: lead.id, isLead: false },
  ]);
});

it('hands over to members only', async () => {
  const { lead, url } = await createTeam();
  const nonMember = await context.createUser();

  const { body } = await lead.put(`${url}/lead`).send({ userId: nonMember.id });

  expect(body.code).toBe('not_a_member');
});
