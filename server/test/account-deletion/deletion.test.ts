import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { putAnnotation } from '../factories/annotations.js';
import { putObservation } from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import {
  CONSENT,
  getProject,
  joinProject,
  postInvitation,
  postProject,
} from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;

/** Searches the text of every row in every schema, so tables that are added later are covered. */
async function listTablesContaining(text: string): Promise<string[]> {
  const { rows: tables } = await database.query<{ name: string }>(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind IN ('r', 'm')
      AND relnamespace NOT IN ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)`);
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(
      `SELECT FROM ${name} AS candidate WHERE strpos(lower(candidate::text), $1) > 0 LIMIT 1`,
      [text],
    );
    if (rowCount === 1) matchingNames.push(name);
  }
  return matchingNames;
}

async function createAccountWithData() {
  const owner = await context.createUser({ displayName: 'Asha' });
  const member = await context.createUser();
  const { id: projectId } = await postProject(owner, CONSENT);
  await joinProject(owner, projectId, member);
  await postInvitation(member, (await postProject(member)).id, owner.email);
  await visitor.post('/auth/request-code').send({ email: owner.email }).expect(204);

  const keptKey = await uploadPhoto(owner);
  const removedKeys = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const localKnowledge = 'A sign of rain';
  const openRecord = await putObservation(owner, {
    projectId,
    localKnowledge,
    photoKeys: [keptKey],
  });
  const projectTerms = { projectId, sharing: 'project' } as const;
  const projectRecord = await putObservation(owner, projectTerms);
  await putObservation(owner, { sharing: 'private', photoKeys: removedKeys.slice(0, 1) });
  await putAnnotation(owner, { sharing: 'private' });
  await putAnnotation(owner, { sharing: 'open' });
  await owner.delete(`/observations/${(await putObservation(owner)).id}`).expect(204);

  const deleteAccount = (successorId: string | null = member.id) =>
    owner.post('/me/deletion').send({ projects: [{ id: projectId, successorId }] });
  return {
    owner,
    member,
    projectId,
    openRecord,
    projectRecord,
    keptKey,
    removedKeys,
    deleteAccount,
  };
}

it('previews what is removed and anonymised, per project', async () => {
  const { owner, member, projectId } = await createAccountWithData();

  expect((await owner.get('/me/deletion')).body).toMatchObject({
    projects: [
      {
        id: projectId,
        isLead: true,
        successors: [{ id: member.id }],
        records: { removedCount: 1, anonymisedCount: 1 },
      },
    ],
    recordsWithoutProject: { removedCount: 2, anonymisedCount: 1 },
    removedPhotoCount: 2,
    localKnowledgeCount: 1,
  });
});

it('leaves the email address and the user id in no table', async () => {
  const { owner, deleteAccount } = await createAccountWithData();
  expect(await listTablesContaining(owner.email)).toContain('project_invitations');

  await deleteAccount().expect(204);

  expect(await listTablesContaining(owner.email)).toEqual([]);
  expect(await listTablesContaining(owner.id)).toEqual([]);
});

it('has no reference to an account that could block or outlive its deletion', async () => {
  const { rows } = await database.query(`
    SELECT conname FROM pg_constraint
    WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')
      AND conrelid::regclass::text NOT IN ('projects', 'observations', 'annotations')
    UNION ALL
    SELECT attrelid::regclass || '.' || attname FROM pg_attribute JOIN pg_class ON oid = attrelid
    WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
      AND attname ~ '^(user|owner|author|curator)_id$|_by$' AND NOT EXISTS (
        SELECT FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey))`);

  expect(rows).toEqual([]);
});

it('removes every photo from the disk but those of open records', async () => {
  const { keptKey, removedKeys, deleteAccount } = await createAccountWithData();

  await deleteAccount().expect(204);
  await context.runJobs();

  const paths = await readdir(context.dependencies.config.MEDIA_DIRECTORY, { recursive: true });
  expect(removedKeys.filter((key) => paths.join().includes(key))).toEqual([]);
  await visitor.get(`/media/${keptKey}`).expect(200);
});

it('keeps an open record without its observer and local knowledge', async () => {
  const { openRecord, deleteAccount } = await createAccountWithData();

  await deleteAccount().expect(204);

  const { body } = await visitor.get(`/observations/${openRecord.id}`).expect(200);
  expect(body).toMatchObject({ userId: null, observerName: null, localKnowledge: null });
});

it('removes project records', async () => {
  const { member, projectRecord, deleteAccount } = await createAccountWithData();

  await deleteAccount().expect(204);

  await member.get(`/observations/${projectRecord.id}`).expect(404);
});

it('passes a project to the chosen member, who can later delete it', async () => {
  const { member, projectId, deleteAccount } = await createAccountWithData();

  await deleteAccount().expect(204);

  expect(await getProject(member, projectId)).toMatchObject({ isLead: true, memberCount: 1 });
  await member.delete(`/projects/${projectId}`).expect(204);
});

it("deletes a project without a successor, and keeps its members' records", async () => {
  const { member, projectId, deleteAccount } = await createAccountWithData();
  const { id } = await putObservation(member, { projectId, sharing: 'project' });

  await deleteAccount(null).expect(204);

  expect((await member.get(`/observations/${id}`)).body.sharing).toBe('private');
});

it('changes nothing while a project lacks a decision', async () => {
  const { owner, projectRecord } = await createAccountWithData();

  const { body } = await owner.post('/me/deletion').send({});

  expect(body.code).toBe('project_needs_lead');
  await owner.get(`/observations/${projectRecord.id}`).expect(200);
});
