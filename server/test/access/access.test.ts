import { readFileSync } from 'node:fs';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { getLoopbackPort } from '../../dev/getLoopbackPort.js';
import { buildRectangle } from '../factories/geojson.js';
import { postSuggestion } from '../factories/moderation.js';
import { buildRequest } from '../operations/buildRequest.js';
import { createFixtures, type Fixtures } from '../operations/fixtures.js';
import { getOperation, type Operation } from '../operations/operations.js';
import { sendRequest, type ApiRequest } from '../operations/sendRequest.js';
import { startStandIns } from '../support/serverProcess.js';
import { createTestContext } from '../support/testContext.js';
import { expectedStatuses, ROLES, type Role, type Statuses } from './expectedStatuses.js';

const OUTSIDE_ROLES: Role[] = ['visitor', 'nonMember', 'curator'];

const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), z.object({ 'x-access': z.unknown() }))),
});
const document = documentSchema.parse(
  JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8')),
);
const documentedOperations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    access: operation['x-access'],
  })),
);

const { environment } = await startStandIns();
const context = await createTestContext({ environment });
const { database } = context;
const serverUrl = `http://127.0.0.1:${getLoopbackPort(context.server)}`;

async function createScenario() {
  // Creating the fixtures needs the curator role, which the owner then gives up.
  const owner = await context.createUser({ role: 'curator' });
  const member = await context.createUser();
  const fixtures = await createFixtures({ serverUrl, database, caller: owner, member });
  const { projectId, observationId, annotationId } = fixtures;
  const shareWithProject = sql`SET sharing = 'project', project_id = ${projectId}`;
  await database.query(
    sql`UPDATE users SET roles = array_remove(roles, 'curator') WHERE id = ${owner.id}`,
  );
  await database.query(sql`UPDATE observations ${shareWithProject} WHERE id = ${observationId}`);
  await database.query(sql`UPDATE annotations ${shareWithProject} WHERE id = ${annotationId}`);
  const suggestionId = await postSuggestion(member, observationId, fixtures.speciesId);

  const tokens: Record<Role, string> = {
    visitor: '',
    nonMember: (await context.createUser()).token,
    curator: (await context.createUser({ role: 'curator' })).token,
    member: member.token,
    owner: owner.token,
  };
  const { photoKey, importId, reportId, alertId } = fixtures;
  const secrets = [observationId, annotationId, photoKey, importId, reportId, alertId, owner.email];
  return { fixtures: { ...fixtures, suggestionId }, tokens, secrets };
}

const readScenario = await createScenario();

/** Requests the restricted resource where there is a choice, with a body that can succeed. */
function buildRestrictedRequest(operation: Operation, fixtures: Fixtures): ApiRequest {
  const { projectId, observationId } = fixtures;
  const insightsBody = { projectId, from: '2024-01-01', to: '2024-07-20' };
  const zoneFile = Buffer.from(JSON.stringify(buildRectangle([76, 10, 76.1, 10.1])));
  const overridesByOperation: Record<string, Partial<ApiRequest>> = {
    'POST /flags': { body: { targetId: observationId, reason: 'wrong_species' } },
    'POST /zone-previews': { body: { contentBase64: zoneFile.toString('base64') } },
    'POST /insights': { body: insightsBody },
    'POST /insights/details': { body: insightsBody },
    'GET /exports/summary': { query: { scope: 'project', projectId } },
    'GET /exports/observations': { query: { scope: 'project', projectId, format: 'csv' } },
  };
  return { ...buildRequest(operation, fixtures), ...overridesByOperation[operation.name] };
}

it('has expected statuses for exactly the operations of openapi.json', () => {
  const names = documentedOperations.map(({ name }) => name);

  expect(Object.keys(expectedStatuses).toSorted()).toEqual(names.toSorted());
});

describe.each(documentedOperations)('$name', ({ name, access }) => {
  it('states its access rule', () => {
    expect(access).toEqual({
      level: expect.stringMatching(/^(public|account|curator)$/),
      rule: expect.stringMatching(/\w/),
    });
  });

  it("answers each role as expected, and shows outsiders none of the owner's data", async () => {
    const operation = getOperation(name);
    const { fixtures, tokens, secrets } =
      operation.route.method === 'get' ? readScenario : await createScenario();
    const statuses: Partial<Statuses> = {};
    const leaks = [];

    for (const role of ROLES) {
      const request = buildRestrictedRequest(operation, fixtures);
      const { status, text } = await sendRequest(serverUrl, tokens[role], operation, request);
      statuses[role] = status;
      const isLeak = status < 300 && secrets.some((secret) => text.includes(secret));
      if (isLeak && OUTSIDE_ROLES.includes(role)) leaks.push(role);
    }

    expect(statuses).toEqual(expectedStatuses[name]);
    expect(leaks).toEqual([]);
  });
});

// These answer 204 for any id, so the status does not show whether they deleted anything.
it.each([
  ['DELETE /alerts/{id}', 'alert_rules'],
  ['DELETE /imports/{id}', 'imports'],
  ['DELETE /invitations/{id}', 'project_invitations'],
  ['DELETE /reports/{id}', 'reports'],
])('%s leaves every row unchanged unless the owner calls it', async (name, tableName) => {
  const operation = getOperation(name);
  const { fixtures, tokens } = await createScenario();
  const request = buildRequest(operation, fixtures);
  const selectRows = sql`SELECT * FROM ${raw(tableName)}`;
  const { rows: expectedRows } = await database.query(selectRows);

  for (const role of ROLES.filter((candidate) => candidate !== 'owner')) {
    await sendRequest(serverUrl, tokens[role], operation, request);
  }

  expect((await database.query(selectRows)).rows).toEqual(expect.arrayContaining(expectedRows));
});
