import { describe, expect, it } from 'vitest';
import { createExpoPushClient } from '../../src/adapters/push.js';
import { checkPushReceipts, RECEIPT_DELAY_MS } from '../../src/features/push/receipts.js';
import { DAY_MS } from '../../src/lib/dates.js';
import { limits } from '../../src/limits.js';
import { putObservation, THREATENED_SPECIES_ID } from '../factories/observations.js';
import { COMMON_SPECIES_RULE, createAlertContext, registerPushToken } from './alertContext.js';

const context = await createAlertContext();
const { clock, database, dependencies, pushServer, createSubscriber, deliverInbox } = context;
const owner = await context.createUser();

async function putRecords(count: number) {
  for (let index = 0; index < count; index++) await putObservation(owner);
}

async function deliverRecords(count = 1) {
  await putRecords(count);
  await context.runJobs();
}

async function countRows(table: 'devices' | 'push_tickets') {
  return (await database.query(`SELECT FROM ${table}`)).rowCount;
}

it("is written in the recipient's language and names its record", async () => {
  const subscriber = await createSubscriber({ kind: 'species', speciesId: THREATENED_SPECIES_ID });
  await subscriber.patch('/me').send({ language: 'hi' }).expect(200);
  const { id } = await putObservation(owner, { speciesId: THREATENED_SPECIES_ID });

  const [notification] = await deliverInbox(subscriber);

  expect(subscriber.listPushes()).toMatchObject([
    {
      title: 'नया अवलोकन: बाघ',
      body: '15 जुलाई 2024',
      channelId: 'alerts',
      data: { kind: 'observation', targetId: id, notificationId: notification?.id },
    },
  ]);
});

describe('the daily limit', () => {
  it('stops pushes at ten, while the inbox gets every alert', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await putRecords(12);

    expect(await deliverInbox(subscriber)).toHaveLength(12);
    expect(subscriber.listPushes()).toHaveLength(10);
  });

  it('starts again at midnight in India', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    clock.set('2024-07-20T23:59:00+05:30');
    await deliverRecords(11);
    clock.set('2024-07-21T00:00:00+05:30');
    await deliverRecords(1);

    expect(subscriber.listPushes()).toHaveLength(11);
  });

  it('counts a push that an outage delayed on the day that it is sent', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    clock.set('2024-07-20T23:59:00+05:30');
    pushServer.setAvailability('failing');
    await deliverRecords(6);
    clock.set('2024-07-21T00:10:00+05:30');
    pushServer.setAvailability('available');
    await putRecords(6);
    await context.retryJobs();

    expect(subscriber.listPushes()).toHaveLength(10);
  });
});

describe('during an outage', () => {
  it('the record syncs, the inbox fills, and the push is sent once afterwards', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    pushServer.setAvailability('failing');
    await putObservation(owner);
    expect(await deliverInbox(subscriber)).toHaveLength(1);

    pushServer.setAvailability('available');
    await context.retryJobs();
    await context.retryJobs();

    expect(subscriber.listPushes()).toHaveLength(1);
  });

  it.each<[string, (id: string) => unknown]>([
    ['whose record is deleted', (id) => owner.delete(`/observations/${id}`)],
    ['that is a day old', () => clock.advance(DAY_MS)],
  ])('a waiting push %s is dropped', async (_name, applyChange) => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    pushServer.setAvailability('failing');
    const { id } = await putObservation(owner);
    await context.runJobs();

    await applyChange(id);
    pushServer.setAvailability('available');
    await context.retryJobs();

    expect(subscriber.listPushes()).toEqual([]);
  });

  it('a request that gets no answer times out', async () => {
    const client = createExpoPushClient({ baseUrl: pushServer.url, timeoutMs: 1 });
    pushServer.setAvailability('stalled');

    await expect(client.getReceipts(['ticket'])).rejects.toMatchObject({
      cause: { name: expect.stringMatching(/TimeoutError$/) as string },
    });
  });
});

describe('a token that Expo no longer knows', () => {
  it('is removed when a ticket says so', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    pushServer.unregisterToken(subscriber.pushToken);
    await deliverRecords();

    expect(await countRows('devices')).toBe(0);
  });

  it('is removed when a receipt says so, 15 minutes after the push', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await createSubscriber(COMMON_SPECIES_RULE);
    await deliverRecords();
    pushServer.unregisterToken(subscriber.pushToken);
    await checkPushReceipts(dependencies);
    expect(await countRows('devices')).toBe(2);

    clock.advance(RECEIPT_DELAY_MS);
    await checkPushReceipts(dependencies);

    expect(await countRows('devices')).toBe(1);
    expect(await countRows('push_tickets')).toBe(0);
  });
});

describe('a device', () => {
  it('belongs to the account that registered it last', async () => {
    const firstUser = await createSubscriber(COMMON_SPECIES_RULE);
    await registerPushToken(await context.createUser(), firstUser.pushToken);
    await deliverRecords();

    expect(firstUser.listPushes()).toEqual([]);
  });

  it('gets no push after its session signs out', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await subscriber.post('/auth/sign-out').expect(204);
    await deliverRecords();

    expect(subscriber.listPushes()).toEqual([]);
  });

  it('can be unregistered without a session', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const body = { token: subscriber.pushToken };
    await context.visitor.post('/devices/unregister').send(body).expect(204);
    await deliverRecords();

    expect(subscriber.listPushes()).toEqual([]);
  });

  it("replaces the account's oldest one beyond five", async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    clock.advance(1);
    const newTokens = [];
    while (newTokens.length < limits.devicesPerUser) {
      newTokens.push(await registerPushToken(subscriber));
    }
    await deliverRecords();

    expect(subscriber.listPushes()).toEqual([]);
    expect(newTokens.flatMap((token) => pushServer.listMessages(token))).toHaveLength(5);
  });

  it('needs a token in the format of Expo', async () => {
    await owner.post('/devices').send({ token: 'abc' }).expect(400);
  });
});
