import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { limits } from '../../src/limits.js';
import { getProject, joinProject, postInvitation, postProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const lead = await context.createUser({ displayName: 'Meera' });

async function listEmails(recipient: string) {
  await context.runJobs();
  return context.mailer.messages.filter(({ to }) => to === recipient);
}

async function inviteNewUser(overrides: Parameters<typeof postProject>[1] = {}) {
  const invitee = await context.createUser();
  const { id: projectId } = await postProject(lead, overrides);
  return { invitee, projectId, id: await postInvitation(lead, projectId, invitee.email) };
}

it("emails the consent note in the recipient's language", async () => {
  const { invitee } = await inviteNewUser();
  await invitee.patch('/me').send({ language: 'hi' }).expect(200);

  const [email] = await listEmails(invitee.email);

  expect(email?.subject).toMatch(/Valparai survey.*न्योता/);
  expect(email?.text).toContain('The village council has agreed.');
});

it("does not interpret a project's name as a translation template", async () => {
  const name = '{{project}} $t(signInEmail.subject) $&';
  const { invitee } = await inviteNewUser({ name });

  expect((await listEmails(invitee.email))[0]?.subject).toContain(name);
});

it('treats an address without an account like one with an account', async () => {
  const { invitee, projectId } = await inviteNewUser();
  const unknownEmail = `${randomUUID()}@example.org`;
  await postInvitation(lead, projectId, unknownEmail);

  const { invitations } = await getProject(lead, projectId);

  expect(invitations.map(({ email }) => email).sort()).toEqual(
    [invitee.email, unknownEmail].sort(),
  );
  expect(await listEmails(unknownEmail)).toHaveLength(1);
});

it('sends one email however often an address is invited', async () => {
  const { invitee, projectId } = await inviteNewUser();
  await postInvitation(lead, projectId, invitee.email);

  expect(await listEmails(invitee.email)).toHaveLength(1);
});

it('limits how often one address is invited', async () => {
  const { invitee, projectId } = await inviteNewUser();
  for (let count = 1; count < limits.invitationsPerRecipientPerHour; count++) {
    await postInvitation(lead, projectId, invitee.email);
  }

  await lead.post(`/projects/${projectId}/invitations`).send({ email: invitee.email }).expect(429);
});

it("keeps the recipient out of the job's error when sending fails", async () => {
  await context.runJobs();
  const { invitee } = await inviteNewUser();
  vi.spyOn(context.mailer, 'send').mockRejectedValueOnce(new Error(`550 ${invitee.email}`));

  await context.runJobs();

  const { rows } = await context.database.query('SELECT last_error FROM graphile_worker.jobs');
  expect(rows).toEqual([{ last_error: expect.not.stringContaining(invitee.email) }]);
});

it('shows the invitee the terms but not the project', async () => {
  const { invitee, projectId } = await inviteNewUser();

  expect((await invitee.get('/invitations')).body.items).toMatchObject([
    { projectId, leadName: 'Meera', consentNote: 'The village council has agreed.' },
  ]);
  await invitee.get(`/projects/${projectId}`).expect(404);
});

it("refuses another account's acceptance", async () => {
  const { id } = await inviteNewUser();

  await (await context.createUser()).post(`/invitations/${id}/acceptance`).expect(404);
});

it('cannot be accepted after it is declined', async () => {
  const { invitee, id } = await inviteNewUser();
  await invitee.delete(`/invitations/${id}`).expect(204);

  await invitee.post(`/invitations/${id}/acceptance`).expect(404);
});

it('cannot be accepted after it is cancelled', async () => {
  const { invitee, projectId, id } = await inviteNewUser();
  await lead.delete(`/projects/${projectId}/invitations/${id}`).expect(204);

  await invitee.post(`/invitations/${id}/acceptance`).expect(404);
});

it('shows an address only to the lead who typed it, even after a handover', async () => {
  const { projectId } = await inviteNewUser();
  const [successor, member] = [await context.createUser(), await context.createUser()];
  await joinProject(lead, projectId, successor);
  await joinProject(lead, projectId, member);
  expect(JSON.stringify(await getProject(lead, projectId))).toContain(member.email);
  expect(JSON.stringify(await getProject(successor, projectId))).not.toContain('@');

  await lead.put(`/projects/${projectId}/lead`).send({ userId: successor.id }).expect(204);

  expect(JSON.stringify(await getProject(successor, projectId))).not.toContain('@');
});
