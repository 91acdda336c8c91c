import { describe, expect, it } from 'vitest';
import { getLoopbackPort } from '../../dev/getLoopbackPort.js';
import { createRandom } from '../../dev/random.js';
import { startStandIns } from '../support/serverProcess.js';
import { createTestContext } from '../support/testContext.js';
import { listBadCursors, listBadValues } from './badValues.js';
import { buildRequest, passesValidation, type Mutation } from './buildRequest.js';
import { createFixtures, type Fixtures } from './fixtures.js';
import { listFields, operations, type Operation } from './operations.js';
import { sendRequest } from './sendRequest.js';

const SEED = process.env.BAD_INPUT_SEED ?? '1';
// Every value that passes validation is sent, because only those reach a handler.
const INVALID_REQUEST_SAMPLE_RATE = 0.05;
const CODES_BEFORE_HANDLER = /"code":"(invalid_request|unauthenticated|forbidden|not_found)"/;

const { environment } = await startStandIns();
const context = await createTestContext({ environment });
// On a slow machine, the server could close an idle connection just as the next request reuses it.
context.server.keepAliveTimeout = 0;
const serverUrl = `http://127.0.0.1:${getLoopbackPort(context.server)}`;

async function createFixtureOptions() {
  const caller = await context.createUser({ role: 'curator' });
  return { serverUrl, database: context.database, caller, member: await context.createUser() };
}

// With two of everything, each list has a second page and so returns a cursor.
const readOptions = await createFixtureOptions();
await createFixtures(readOptions);
const readFixtures = await createFixtures(readOptions);
await context.runJobs();

async function getFixtures({ route }: Operation): Promise<Fixtures> {
  return route.method === 'get' ? readFixtures : createFixtures(await createFixtureOptions());
}

function sendOperation(operation: Operation, fixtures: Fixtures, mutation?: Mutation) {
  const request = buildRequest(operation, fixtures, mutation);
  return sendRequest(serverUrl, fixtures.token, operation, request);
}

async function listCursorValues(operation: Operation): Promise<string[]> {
  const { text } = await sendOperation(operation, readFixtures, {
    fieldPath: 'query.limit',
    value: 1,
  });
  const { nextCursor } = JSON.parse(text);
  return nextCursor ? listBadCursors(nextCursor) : [];
}

async function listMutations(operation: Operation): Promise<Mutation[]> {
  const random = createRandom(`${SEED}:${operation.name}`);
  const mutations = [];
  for (const [fieldPath, schema] of listFields(operation.schema)) {
    if (fieldPath === 'params' || fieldPath === 'query') continue;
    const values = listBadValues(fieldPath.split('.').at(-1) ?? '', schema);
    if (fieldPath === 'query.cursor') values.push(...(await listCursorValues(operation)));
    mutations.push(...values.map((value) => ({ fieldPath, value })));
  }
  return mutations.filter(
    (mutation) =>
      random.getBoolean(INVALID_REQUEST_SAMPLE_RATE) ||
      passesValidation(operation, buildRequest(operation, readFixtures, mutation)),
  );
}

function describeFailure(mutation: Mutation): string {
  const logLine = context.logLines.findLast((line) => line.includes('"level":50')) ?? '{}';
  const value = JSON.stringify(mutation.value).slice(0, 120);
  return `${mutation.fieldPath} = ${value}: ${JSON.parse(logLine).err?.message}`;
}

describe('bad input', () => {
  it.each(operations)('causes no server error in $name', async (operation) => {
    let fixtures = await getFixtures(operation);
    const validResponse = await sendOperation(operation, fixtures);
    expect(validResponse.status).toBeLessThan(500);
    expect(validResponse.text, 'examples.ts must make the request valid').not.toMatch(
      CODES_BEFORE_HANDLER,
    );

    const failures = [];
    for (const mutation of await listMutations(operation)) {
      let { status } = await sendOperation(operation, fixtures, mutation);
      if (status === 401) {
        // The previous request ended the session or deleted the account.
        fixtures = await getFixtures(operation);
        ({ status } = await sendOperation(operation, fixtures, mutation));
      }
      if (status >= 500) failures.push(describeFailure(mutation));
    }
    expect(failures).toEqual([]);
  });

  it('leaves no job that fails', async () => {
    await context.runJobs();

    const { rows } = await context.database.query(
      'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    expect(rows).toEqual([]);
  });
});
