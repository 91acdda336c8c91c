import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/pool.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertValidGeometry } from '../../geometry/assertValidGeometry.js';
import { ApiError } from '../../http/problems.js';
import { getIndiaDay } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import type { Account } from '../../visibility/viewer.js';
import { listSentInvitations } from './invitations.js';
import {
  createProjectNotFoundError,
  isMember,
  lockProject,
  lockProjectAsLead,
  removeMembership,
  removeProject,
  transferLead,
} from './membership.js';
import { findOwnProject, insertProject, listMembers, updateProjectRow } from './queries.js';
import { summarizeProjectRecords } from './recordQueries.js';
import type { Project, ProjectInput } from './schemas.js';

export async function getProject(database: Queryable, account: Account, id: string) {
  const project = await findOwnProject(database, account, id);
  if (!project) throw createProjectNotFoundError(id);
  return {
    ...project,
    ...(await summarizeProjectRecords(database, account, id)),
    members: await listMembers(database, account, id),
    invitations: project.isLead ? await listSentInvitations(database, id) : [],
  } satisfies Project;
}

export async function createProject(
  dependencies: Dependencies,
  lead: Account,
  input: ProjectInput,
): Promise<Project> {
  const id = input.id ?? randomUUID();
  await assertValidProject(dependencies, input);
  return withTransaction(dependencies.database, async (transaction) => {
    await insertProject(transaction, lead.id, id, dependencies.clock.now());
    return applyInput(transaction, lead, id, input);
  });
}

export async function updateProject(
  dependencies: Dependencies,
  lead: Account,
  id: string,
  input: ProjectInput,
): Promise<Project> {
  await assertValidProject(dependencies, input);
  return withTransaction(dependencies.database, (transaction) =>
    applyInput(transaction, lead, id, input),
  );
}

export function deleteProject({ database }: Dependencies, lead: Account, id: string) {
  return withTransaction(database, async (transaction) => {
    await lockProjectAsLead(transaction, lead.id, id);
    await removeProject(transaction, id);
  });
}

export function handOverProject(
  { database }: Dependencies,
  lead: Account,
  id: string,
  successorId: string,
) {
  return withTransaction(database, async (transaction) => {
    await lockProjectAsLead(transaction, lead.id, id);
    await transferLead(transaction, id, successorId);
  });
}

/** A member leaves, or the lead removes one. Repeating either changes nothing. */
export function removeMember(
  { database }: Dependencies,
  caller: Account,
  projectId: string,
  userId: string,
) {
  return withTransaction(database, async (transaction) => {
    if (userId !== caller.id) await lockProjectAsLead(transaction, caller.id, projectId);
    if ((await lockProject(transaction, projectId)) === userId) {
      throw new ApiError('project_needs_lead', `Hand over or delete the project ${projectId}`);
    }
    if (await isMember(transaction, userId, projectId)) {
      await removeMembership(transaction, userId, projectId);
    }
  });
}

async function applyInput(transaction: Queryable, lead: Account, id: string, input: ProjectInput) {
  await lockProjectAsLead(transaction, lead.id, id);
  await updateProjectRow(transaction, id, input);
  return getProject(transaction, lead, id);
}

async function assertValidProject({ database, clock }: Dependencies, input: ProjectInput) {
  const latestDay = getIndiaDay(new Date(clock.now().getTime() + limits.clockSkewMs));
  if (input.consentedOn && input.consentedOn > latestDay) {
    throw new ApiError(
      'date_in_future',
      `consentedOn must not be after ${latestDay}, received ${input.consentedOn}`,
    );
  }
  if (input.areaGeo) {
    await assertValidGeometry(database, input.areaGeo, limits.drawnGeometryVertices);
  }
}
