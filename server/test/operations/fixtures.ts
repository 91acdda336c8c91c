// Real resources for requests to refer to. The benchmark uses them too.
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../../src/db/pool.js';
import { queryRow } from '../../src/db/queries.js';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { buildAnnotation } from '../factories/annotations.js';
import { buildArea } from '../factories/areas.js';
import { buildRectangle } from '../factories/geojson.js';
import { buildObservation, COMMON_SPECIES_ID } from '../factories/observations.js';
import { getOperation } from './operations.js';
import { sendRequest } from './sendRequest.js';

export interface SignedInAccount {
  id: string;
  email: string;
  token: string;
}

export interface FixtureOptions {
  serverUrl: string;
  database: Queryable;
  /** A curator, who sends the requests under test. */
  caller: SignedInAccount;
  member: SignedInAccount;
}

export type Fixtures = Awaited<ReturnType<typeof createFixtures>>;

const SECOND_SPECIES_ID = 'pavo-cristatus';
const createdSchema = z.object({ id: z.string().default(''), key: z.string().default('') });

/** Returns a function that calls an operation as `account`, and returns the new resource's id. */
function createSender(serverUrl: string, account: SignedInAccount) {
  return async (operationName: string, body?: unknown, params: object = {}) => {
    const request = { params: { id: randomUUID(), ...params }, query: {}, body };
    const operation = getOperation(operationName);
    const { status, text } = await sendRequest(serverUrl, account.token, operation, request);
    if (status >= 300) throw new Error(`${operationName} answered ${status}: ${text}`);
    const { id, key } = createdSchema.parse(JSON.parse(text || '{}'));
    return id || key;
  };
}

async function queryId(database: Queryable, query: Sql): Promise<string> {
  return (await queryRow<{ id: string }>(database, query)).id;
}

async function createProjects({ serverUrl, database, caller, member }: FixtureOptions) {
  const insertInvitation = (projectId: string, email: string) =>
    queryId(
      database,
      sql`INSERT INTO project_invitations (project_id, email, created_at)
          VALUES (${projectId}, ${email}, now()) RETURNING id`,
    );
  const sendAsMember = createSender(serverUrl, member);
  const project = { name: 'Valparai survey', areaGeo: buildRectangle([76, 10, 77, 11]) };
  const projectId = await createSender(serverUrl, caller)('POST /projects', project);
  await sendAsMember('POST /invitations/{id}/acceptance', undefined, {
    id: await insertInvitation(projectId, member.email),
  });
  return {
    projectId,
    sentInvitationId: await insertInvitation(projectId, `${randomUUID()}@example.org`),
    receivedInvitationId: await insertInvitation(
      await sendAsMember('POST /projects', project),
      caller.email,
    ),
  };
}

export async function createFixtures(options: FixtureOptions) {
  const { serverUrl, database, caller, member } = options;
  const sendAsCaller = createSender(serverUrl, caller);
  const sendAsMember = createSender(serverUrl, member);
  const areaId = `zone-${randomUUID()}`;
  await saveAreas(database, [buildArea(areaId)]);
  const projects = await createProjects(options);
  const { projectId } = projects;

  const alertId = await sendAsCaller('PUT /alerts/{id}', { kind: 'news', topic: 'forests' });
  const articleId = await sendAsCaller('PUT /articles/{id}', {
    kind: 'news',
    title: 'Pond',
    lang: 'en',
    topic: 'forests',
    bodyRich: 'Pond',
    isPublished: true,
  });
  const photoKey = await sendAsCaller('POST /media');
  const observationId = await sendAsCaller(
    'PUT /observations/{id}',
    buildObservation({ projectId, photoKeys: [photoKey], speciesId: SECOND_SPECIES_ID }),
  );
  const unidentifiedId = await sendAsMember(
    'PUT /observations/{id}',
    buildObservation({ speciesId: null, freeTextName: 'Frog' }),
  );
  await sendAsCaller('POST /flags', { targetId: unidentifiedId, reason: 'wrong_species' });
  await sendAsCaller(
    'POST /observations/{id}/suggestions',
    { speciesId: COMMON_SPECIES_ID },
    { id: unidentifiedId },
  );
  const getRelatedId = (table: Sql) =>
    queryId(database, sql`SELECT id FROM ${table} WHERE observation_id = ${unidentifiedId}`);

  const row = { rowNumber: 2, name: 'Common myna', date: '2024-07-15', lat: 10, lng: 77, count: 1 };
  const file = { id: randomUUID(), fileName: 'a.csv', fileFingerprint: 'a', rows: [row] };
  const selection = { areaId, from: '2024-01-01', to: '2024-01-31' };
  return {
    ...projects,
    token: caller.token,
    memberId: member.id,
    speciesId: COMMON_SPECIES_ID,
    areaId,
    alertId,
    articleId,
    photoKey,
    observationId,
    unidentifiedId,
    reviewId: await getRelatedId(sql`reviews`),
    suggestionId: await getRelatedId(sql`species_suggestions`),
    annotationId: await sendAsCaller('PUT /annotations/{id}', buildAnnotation()),
    importId: await sendAsCaller('POST /imports', { ...file, projectId }),
    reportId: await sendAsCaller('POST /reports', { title: 'Pond', selection }),
  };
}
