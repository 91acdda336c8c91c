import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createSmtpMailer } from '../src/adapters/mail.js';
import { createObisClient } from '../src/adapters/obis.js';
import { createTestContext } from '../test/support/testContext.js';
import { createDevApp } from './createDevApp.js';
import { sampleDataSets } from './dataSets.js';
import { loadDataSets } from './loadDataSets.js';
import { startMailServer } from './startMailServer.js';
import { startObisServer } from './startObisServer.js';
import { createTestLogins, testLogins } from './testLogins.js';

const { dependencies, database, clock } = await createTestContext();
await createTestLogins(database);
await loadDataSets(dependencies, sampleDataSets, () => undefined);

async function countRows(source: string, values: unknown[] = []): Promise<number | undefined> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*) FROM ${source}`,
    values,
  );
  return rows[0]?.count;
}

describe('the sample data', () => {
  it('has thousands of observations, many with photos', async () => {
    expect(await countRows('observations')).toBeGreaterThan(3000);
    expect(await countRows('observation_photos')).toBeGreaterThan(1000);
  });

  it.each(['observations', 'annotations', 'areas', 'species_ranges'])(
    'marks every row of %s as a sample',
    async (table) => {
      expect(await countRows(`${table} WHERE is_sample`)).toBeGreaterThan(0);
      expect(await countRows(`${table} WHERE NOT is_sample`)).toBe(0);
    },
  );

  it('has no observation in the future', async () => {
    expect(await countRows('observations WHERE observed_at > $1', [clock.now()])).toBe(0);
  });

  it('has valid outlines and no state border', async () => {
    expect(await countRows(`areas WHERE kind = 'state' OR NOT ST_IsValid(geometry)`)).toBe(0);
    expect(await countRows('species_ranges WHERE NOT ST_IsValid(geometry)')).toBe(0);
  });

  it('loads only once', async () => {
    const expectedCount = await countRows('observations');

    await loadDataSets(dependencies, sampleDataSets, () => undefined);

    expect(await countRows('observations')).toBe(expectedCount);
  });
});

describe('the stand-ins', () => {
  it('deliver a sign-in code through SMTP to /dev/messages', async () => {
    const mailServer = await startMailServer(() => undefined);
    const mailer = createSmtpMailer(mailServer.url, 'no-reply@example.org');
    const api = supertest(
      createDevApp({ ...dependencies, mailer }, mailServer, { listMessages: () => [] }),
    );
    const { email } = testLogins.curator;

    await api.post('/auth/request-code').send({ email, language: 'hi' }).expect(204);
    const response = await api.get(`/dev/messages?to=${email}`);
    const [{ code }] = z.tuple([z.object({ code: z.string() })]).parse(response.body);
    const session = await api.post('/auth/verify').send({ email, code }).expect(200);

    expect(session.body).toMatchObject({ user: { roles: ['contributor', 'curator'] } });
  });

  it('answer the OBIS adapter with 100 of the occurrences in its box', async () => {
    const client = createObisClient({ baseUrl: await startObisServer() });

    const { total, occurrences } = await client.fetchOccurrences([68, 6, 78, 24]);

    expect(total).toBeGreaterThan(100);
    expect(occurrences.filter(({ lng }) => lng <= 78)).toHaveLength(100);
  });
});
