import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import supertest from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { changePageSchema } from '../../src/features/changes/schemas.js';
import { limits } from '../../src/limits.js';
import { buildObservation, COMMON_SPECIES_ID } from '../factories/observations.js';
import { createPhoto } from '../factories/photos.js';
import { startServerProcess, startStandIns } from '../support/serverProcess.js';
import { createTestContext } from '../support/testContext.js';

const CODES_PER_EMAIL = 3;

const standIns = await startStandIns();
const context = await createTestContext({ environment: standIns.environment });
const { DATABASE_URL, MEDIA_DIRECTORY } = context.dependencies.config;
const environment = {
  ...standIns.environment,
  DATABASE_URL,
  MEDIA_DIRECTORY,
  SIGN_IN_CODES_PER_EMAIL_PER_HOUR: String(CODES_PER_EMAIL),
};
const servers = await Promise.all([
  startServerProcess('source', environment),
  startServerProcess('source', environment),
]);
afterAll(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
const [firstUrl, secondUrl] = [servers[0].url, servers[1].url];

/** Requests the code from one process and redeems it at the other. */
async function signIn() {
  const email = `${randomUUID()}@example.org`;
  await supertest(firstUrl).post('/auth/request-code').send({ email }).expect(204);
  const code = standIns.getLatestCode(email);
  const { body } = await supertest(secondUrl).post('/auth/verify').send({ email, code });
  const createClient = (url: string) => supertest.agent(url).auth(body.token, { type: 'bearer' });
  const [first, second] = [createClient(firstUrl), createClient(secondUrl)];
  return { first, second, getClient: (index: number) => (index % 2 === 0 ? first : second) };
}

function runConcurrently<Result>(count: number, operation: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

describe('sessions', () => {
  it('ends a session in both processes', async () => {
    const { first, second } = await signIn();
    await second.get('/me').expect(200);

    await first.post('/auth/sign-out').expect(204);

    await second.get('/me').expect(401);
  });

  it('counts the code requests of both processes against one limit', async () => {
    const email = `${randomUUID()}@example.org`;

    const responses = await runConcurrently(8, (index) =>
      supertest(index % 2 === 0 ? firstUrl : secondUrl)
        .post('/auth/request-code')
        .send({ email }),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(CODES_PER_EMAIL);
  });
});

describe('sync', () => {
  it('applies a PUT once when both processes receive it', async () => {
    const { getClient } = await signIn();
    const url = `/observations/${randomUUID()}`;

    const responses = await runConcurrently(6, (index) =>
      getClient(index).put(url).send(buildObservation()).expect(200),
    );

    expect(new Set(responses.map(({ body }) => Number(body.changeVersion))).size).toBe(1);
  });

  it('keeps the latest of concurrent edits', async () => {
    const { first, getClient } = await signIn();
    const url = `/observations/${randomUUID()}`;

    await runConcurrently(9, (index) => {
      const count = 9 - index;
      const edit = buildObservation({ count, updatedAt: `2024-07-16T00:00:0${count}Z` });
      return getClient(index).put(url).send(edit);
    });

    expect((await first.get(url)).body.count).toBe(9);
  });

  it('keeps a record deleted when an edit reaches the other process at the same time', async () => {
    const { first, second } = await signIn();
    const url = `/observations/${randomUUID()}`;

    await Promise.all([first.delete(url).expect(204), second.put(url).send(buildObservation())]);

    await second.get(url).expect(404);
  });

  it('delivers the writes of both processes to a feed that is read meanwhile', async () => {
    const { first, getClient } = await signIn();
    const expectedIds = Array.from({ length: 30 }, () => randomUUID());
    let isWriting = true;
    const writes = runConcurrently(expectedIds.length, (index) =>
      getClient(index).put(`/observations/${expectedIds[index]}`).send(buildObservation()),
    ).finally(() => (isWriting = false));
    const receivedIds: string[] = [];
    let since = 0;
    const readChanges = async () => {
      const page = changePageSchema.parse((await first.get('/changes').query({ since })).body);
      receivedIds.push(...page.items.map(({ id }) => id));
      since = page.nextVersion;
    };

    while (isWriting) await readChanges();
    await writes;
    await readChanges();

    expect(receivedIds.sort()).toEqual(expectedIds.sort());
  });

  it('serves a photo that the other process stored', async () => {
    const { first, second } = await signIn();
    const { body } = await first.post('/media').attach('file', await createPhoto(), 'photo.jpg');

    await second.get(`/media/${body.key}`).expect(200);
  });
});

it("counts the pushes of both processes against one user's daily limit", async () => {
  const [subscriber, observer] = [await signIn(), await signIn()];
  const token = `ExponentPushToken[${randomUUID()}]`;
  const rule = { kind: 'species', speciesId: COMMON_SPECIES_ID };
  const isQueueEmpty = async () =>
    (await context.database.query('SELECT FROM graphile_worker.jobs')).rowCount === 0;
  await subscriber.first.post('/devices').send({ token }).expect(204);
  await subscriber.first.put(`/alerts/${randomUUID()}`).send(rule).expect(200);

  await runConcurrently(3 * limits.pushesPerDay, (index) =>
    observer
      .getClient(index)
      .put(`/observations/${randomUUID()}`)
      .send(buildObservation())
      .expect(200),
  );
  await vi.waitUntil(isQueueEmpty, 20_000);

  expect(standIns.pushServer.listMessages(token)).toHaveLength(limits.pushesPerDay);
});

it('exits with code 0 on SIGTERM while the other process keeps serving', async () => {
  expect(await servers[0].stop('SIGTERM')).toBe(0);

  await supertest(secondUrl).get('/health').expect(204);
});

it('finishes a request in progress when the signal is repeated during shutdown', async () => {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const codeRequest = request(`${secondUrl}/auth/request-code`, { method: 'POST', headers });
  await once(codeRequest, 'continue');
  void servers[1].stop('SIGINT');
  await vi.waitFor(() => expect(fetch(`${secondUrl}/health`)).rejects.toThrow(), 5_000);

  void servers[1].stop('SIGINT');
  codeRequest.end(JSON.stringify({ email: `${randomUUID()}@example.org` }));

  const [response] = await once(codeRequest, 'response');
  expect(response).toMatchObject({ statusCode: 204 });
});
