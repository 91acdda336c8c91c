import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { Queryable } from '../../src/db/pool.js';
import { projectSchema, type projectInputSchema } from '../../src/features/projects/schemas.js';
import type { ApiClient } from '../support/apiClient.js';
import type { TestUser } from '../support/testContext.js';

type ProjectBody = z.input<typeof projectInputSchema>;

export const CONSENT = {
  allowsLocalKnowledge: true,
  communityName: 'Kadar',
  consentedOn: '2024-07-01',
};

export function buildProject(overrides: Partial<ProjectBody> = {}): ProjectBody {
  return { name: 'Valparai survey', consentNote: 'The village council has agreed.', ...overrides };
}

export async function postProject(lead: ApiClient, overrides: Partial<ProjectBody> = {}) {
  const response = await lead.post('/projects').send(buildProject(overrides)).expect(200);
  return projectSchema.parse(response.body);
}

export async function getProject(member: ApiClient, id: string) {
  return projectSchema.parse((await member.get(`/projects/${id}`).expect(200)).body);
}

/** Returns the invitation's id. */
export async function postInvitation(lead: ApiClient, projectId: string, email: string) {
  await lead.post(`/projects/${projectId}/invitations`).send({ email }).expect(204);
  const { invitations } = await getProject(lead, projectId);
  const invitation = invitations.find((candidate) => candidate.email === email);
  if (!invitation) throw new Error(`Project ${projectId} has no invitation to ${email}`);
  return invitation.id;
}

export async function joinProject(lead: ApiClient, projectId: string, member: TestUser) {
  const invitationId = await postInvitation(lead, projectId, member.email);
  await member.post(`/invitations/${invitationId}/acceptance`).expect(204);
}

/** Inserts a project that `lead` owns, and returns its id. */
export async function insertProject(
  database: Queryable,
  lead: { id: string },
  members: { id: string }[] = [],
): Promise<string> {
  const id = randomUUID();
  const memberIds = [lead, ...members].map((member) => member.id);
  await database.query(
    sql`INSERT INTO projects (id, owner_id, name) VALUES (${id}, ${lead.id}, 'Valparai survey')`,
  );
  await database.query(sql`
    INSERT INTO project_members (project_id, user_id) SELECT ${id}, unnest(${memberIds}::uuid[])`);
  return id;
}
