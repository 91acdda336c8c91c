import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { speciesDetailSchema } from '../../src/features/species/detailSchemas.js';
import { putObservation } from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import { insertProject } from '../factories/projects.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser({ displayName: 'Asha' });

async function getDetail(id: string, viewer: ApiClient = visitor) {
  return speciesDetailSchema.parse((await viewer.get(`/species/${id}`).expect(200)).body);
}

async function insertConsentingProject(): Promise<string> {
  const id = await insertProject(database, owner);
  await database.query(sql`
    UPDATE projects SET allows_local_knowledge = true, community_name = 'Kadar of Valparai',
                        consented_on = '2024-01-01'
    WHERE id = ${id}`);
  return id;
}

test('an unknown species is a 404', async () => {
  await visitor.get('/species/testus-absens').expect(404);
});

test('a malformed id is a 400', async () => {
  await visitor.get('/species/Panthera%20tigris').expect(400);
});

test('records are counted by month in India and by life stage, over all years', async () => {
  const speciesId = 'mangifera-indica';
  for (const observedAt of ['2023-03-10T09:00:00+05:30', '2024-02-29T19:00:00Z']) {
    await putObservation(owner, { speciesId, observedAt, lifeStage: 'flowering' });
  }
  await putObservation(owner, { speciesId, observedAt: '2024-03-20T09:00:00+05:30' });

  expect((await getDetail(speciesId)).monthCounts).toEqual([
    { month: 3, lifeStage: 'flowering', recordCount: 2 },
    { month: 3, lifeStage: null, recordCount: 1 },
  ]);
});

test('private, project and hidden records add nothing, even for their owner', async () => {
  const speciesId = 'pavo-cristatus';
  const projectId = await insertConsentingProject();
  for (const sharing of ['private', 'project', 'open'] as const) {
    const photoKeys = [await uploadPhoto(owner)];
    await putObservation(owner, {
      speciesId,
      sharing,
      projectId,
      photoKeys,
      localKnowledge: 'Rain',
    });
  }
  await database.query(sql`
    UPDATE observations SET moderation_state = 'hidden'
    WHERE project_id = ${projectId} AND sharing = 'open'`);

  expect(await getDetail(speciesId, owner)).toMatchObject({
    monthCounts: [],
    recentPhotos: [],
    localKnowledge: [],
  });
});

test('photos are listed newest first and credited to their observer', async () => {
  const speciesId = 'upupa-epops';
  const [olderKey, newerKey] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  await putObservation(owner, { speciesId, photoKeys: [newerKey] });
  await putObservation(owner, {
    speciesId,
    photoKeys: [olderKey],
    observedAt: '2020-01-01T09:00:00Z',
  });

  expect((await getDetail(speciesId)).recentPhotos).toMatchObject([
    { key: newerKey, credit: 'Asha' },
    { key: olderKey, credit: 'Asha' },
  ]);
});

test('a photo that two records share is listed once', async () => {
  const record = { speciesId: 'milvus-migrans', photoKeys: [await uploadPhoto(owner)] };
  await putObservation(owner, record);
  await putObservation(owner, record);

  expect((await getDetail(record.speciesId)).recentPhotos).toHaveLength(1);
});

test('local knowledge is shown with consent only, credited to its community', async () => {
  const speciesId = 'azadirachta-indica';
  const projectIds = [await insertConsentingProject(), await insertProject(database, owner), null];
  for (const [index, projectId] of projectIds.entries()) {
    await putObservation(owner, { speciesId, projectId, localKnowledge: `Note ${index}` });
  }

  expect((await getDetail(speciesId)).localKnowledge).toMatchObject([
    { text: 'Note 0', communityName: 'Kadar of Valparai' },
  ]);
});

test('an obscured record names neither its observer nor its community', async () => {
  const speciesId = 'panthera-tigris';
  await putObservation(owner, {
    speciesId,
    projectId: await insertConsentingProject(),
    photoKeys: [await uploadPhoto(owner)],
    localKnowledge: 'Called the elder brother',
  });

  expect(await getDetail(speciesId)).toMatchObject({
    recentPhotos: [{ credit: null }],
    localKnowledge: [{ communityName: null }],
  });
});
