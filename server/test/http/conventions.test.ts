import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { withMaintenanceConnection, getDatabaseName } from '../../src/db/administration.js';
import { limits } from '../../src/limits.js';
import { routes } from '../../src/routes.js';
import { putObservation } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor } = context;
const user = await context.createUser();

describe('errors', () => {
  it('answers an unknown path with problem details', async () => {
    await visitor
      .get('/unknown')
      .expect(404)
      .expect('Content-Type', /^application\/problem\+json/);
  });

  it.each([
    ['malformed JSON', '{"displayName":'],
    ['a NUL character', '{"displayName":"a\\u0000"}'],
    ['an unpaired surrogate', '{"displayName":"\\ud800"}'],
    ['an array', '[]'],
  ])('answers %s with 400', async (_description, body) => {
    await user.patch('/me').type('json').send(body).expect(400);
  });

  it.each(['not-a-uuid', '%E0%A4'])('answers the id %s with 400', async (id) => {
    await visitor.get(`/observations/${id}`).expect(400);
  });

  it('names the limit of a body that is too large', async () => {
    const { body } = await user.patch('/me').send({ notes: 'x'.repeat(limits.jsonBodyBytes) });

    expect(body).toMatchObject({ status: 413, detail: 'body must be at most 1048576 bytes' });
  });

  it('keeps the cause of a server failure out of the response', async () => {
    vi.spyOn(context.database, 'query').mockRejectedValueOnce(new Error('relation secrets'));

    expect((await visitor.get('/health').expect(500)).text).not.toContain('secrets');
  });
});

describe('access levels', () => {
  it.each(routes.filter((route) => route.access.level !== 'public'))(
    'answers a visitor with 401 for $method $path',
    async ({ method, path }) => {
      await visitor[method](path.replaceAll(/\{\w+\}/g, 'x')).expect(401);
    },
  );
});

describe('health', () => {
  it('answers HEAD with 204', async () => {
    await supertest(context.server).head('/health').expect(204);
  });

  it('answers 503 while the database refuses connections, and recovers by itself', async () => {
    const { DATABASE_URL } = context.dependencies.config;
    const name = getDatabaseName(DATABASE_URL);
    await withMaintenanceConnection(DATABASE_URL, async (client) => {
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await client.query(
        'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
        [name],
      );
      await visitor.get('/health').expect(503);
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    });

    await visitor.get('/health').expect(204);
  });
});

it('logs requests without tokens, codes, email addresses or positions', async () => {
  await visitor.post('/auth/request-code').send({ email: user.email });
  const code = context.mailer.getLatestCode(user.email);
  await visitor.post('/auth/verify').send({ email: user.email, code });
  await putObservation(user, { lat: 10.3397 });
  await user.get('/observations?bbox=76,10.3397,77,11');
  await user.patch('/me').type('json').send(`{"email": ${user.email}`);

  const log = context.logLines.join('');
  expect(log).toContain('"path":"/auth/verify"');
  expect(log).not.toMatch(new RegExp(`${user.token}|\\b${code}\\b|@example|10\\.3397`));
});
