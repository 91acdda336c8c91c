import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/features/auth/sessions.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { MINUTE_MS } from '../../src/lib/dates.js';
import { createApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, mailer, clock, database } = context;

async function requestCode(email = `${randomUUID()}@example.org`) {
  await visitor.post('/auth/request-code').send({ email }).expect(204);
  const code = mailer.getLatestCode(email.toLowerCase());
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email: string, code: string) {
  return visitor.post('/auth/verify').send({ email, code });
}

describe('sign-in codes', () => {
  it('exchanges the emailed code for a working session', async () => {
    const { email, code } = await requestCode();
    const { body } = await verifyCode(email, code).expect(200);

    await createApiClient(context.server, body.token).get('/me').expect(200, body.user);
  });

  it('creates a contributor whose display name is not derived from the address', async () => {
    const { email, code } = await requestCode();
    const { body } = await verifyCode(email, code);

    expect(body.user).toMatchObject({ email, displayName: null, roles: ['contributor'] });
  });

  it('signs in to the same account whatever the case of the address', async () => {
    const user = await context.createUser();
    const { email, code } = await requestCode(user.email.toUpperCase());

    expect((await verifyCode(email, code)).body.user.id).toBe(user.id);
  });

  it('accepts a code once, even from parallel requests', async () => {
    const { email, code } = await requestCode();
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a wrong code', async () => {
    const { email, wrongCode } = await requestCode();

    expect((await verifyCode(email, wrongCode)).body.code).toBe('invalid_code');
  });

  it('refuses a code after ten minutes', async () => {
    const { email, code } = await requestCode();
    clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('expired_code');
  });

  it.each([
    [4, undefined],
    [5, 'too_many_attempts'],
  ])('answers the right code after %i wrong ones with %s', async (wrongCount, expectedProblem) => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(email, wrongCode)));

    expect((await verifyCode(email, code)).body.code).toBe(expectedProblem);
  });

  it('answers a wrong code identically whether or not the account exists', async () => {
    const existing = await requestCode((await context.createUser()).email);
    const unknown = await requestCode();

    expect((await verifyCode(existing.email, existing.wrongCode)).body).toEqual(
      (await verifyCode(unknown.email, unknown.wrongCode)).body,
    );
  });

  it('stores neither the code nor the token', async () => {
    const { email, code } = await requestCode();
    const { token } = await context.createUser();
    const { rows } = await database.query(
      `SELECT encode(code_hash, 'escape') FROM sign_in_codes WHERE email = $1
       UNION ALL SELECT encode(token_hash, 'escape') FROM sessions`,
      [email],
    );

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${token}`));
  });

  it('writes the email in the requested language', async () => {
    await visitor.post('/auth/request-code').send({ email: 'asha@example.org', language: 'hi' });

    expect(mailer.messages.at(-1)?.text).toMatch(/^\p{Script=Devanagari}/u);
  });

  it('refuses an address that holds a second mail header', async () => {
    const email = 'asha@example.org\r\nBcc: other@example.org';

    await visitor.post('/auth/request-code').send({ email }).expect(400);
  });

  it('reports a refusing mail server without logging the address', async () => {
    const email = 'refused@example.org';
    vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error(`550 no mailbox ${email}`));
    const { body } = await visitor.post('/auth/request-code').send({ email });

    expect(body.code).toBe('mail_unavailable');
    expect(context.logLines.join()).not.toContain(email);
  });

  it('deletes expired codes in the periodic job', async () => {
    await requestCode();
    clock.advance(10 * MINUTE_MS);
    const { email } = await requestCode();
    await enqueueJob(database, 'deleteExpiredCredentials', {});
    await context.runJobs();

    expect((await database.query('SELECT email FROM sign_in_codes')).rows).toEqual([{ email }]);
  });
});

describe('sessions', () => {
  it('ends the session on sign-out', async () => {
    const user = await context.createUser();
    await user.post('/auth/sign-out').expect(204);

    await user.get('/me').expect(401);
  });

  it('deletes expired sessions in the periodic job', async () => {
    await context.createUser();
    clock.advance(SESSION_LIFETIME_MS);
    const { id } = await context.createUser();
    await enqueueJob(database, 'deleteExpiredCredentials', {});
    await context.runJobs();

    expect((await database.query('SELECT user_id AS id FROM sessions')).rows).toEqual([{ id }]);
  });

  it('answers an expired token with 401 instead of the public copy', async () => {
    const user = await context.createUser();
    clock.advance(SESSION_LIFETIME_MS);

    await user.get('/observations').expect(401);
  });
});

describe('PATCH /me', () => {
  it('changes only the fields that it receives', async () => {
    const user = await context.createUser({ displayName: 'Asha' });
    const { body } = await user.patch('/me').send({ language: 'ta' });

    expect(body).toMatchObject({ displayName: 'Asha', language: 'ta' });
  });

  it('clears the display name with null', async () => {
    const user = await context.createUser({ displayName: 'Asha' });

    expect((await user.patch('/me').send({ displayName: null })).body.displayName).toBeNull();
  });

  it('cannot grant a role', async () => {
    const user = await context.createUser();
    const { body } = await user.patch('/me').send({ roles: ['curator'] });

    expect(body.roles).toEqual(['contributor']);
  });
});
