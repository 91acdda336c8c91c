import { randomUUID } from 'node:crypto';

import { PULL_INTERVAL_MS } from '~/sync/createSyncEngine';

import { buildOwnAnnotation } from '../factories/buildOwnAnnotation';
import type { ObservationToSave } from '../factories/buildOwnObservation';
import { type HeadlessDevice, startHeadlessDevice } from '../support/headlessDevice';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer, type TestAccount } from '../support/testServer';

const ONE_YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const server = setUpTestServer();
let owner: TestAccount;
let phone: HeadlessDevice;
let tablet: HeadlessDevice;
let observation: ObservationToSave;

beforeEach(async () => {
  owner = await server.createAccount();
  phone = await startHeadlessDevice({ server, account: owner });
  observation = await phone.saveObservation({ photos: await phone.storePhotos(1) });
  await phone.waitUntilIdle();
  tablet = await startHeadlessDevice({ server, account: owner });
});

async function setCount(device: HeadlessDevice, count: number) {
  await device.saveObservation({ ...(await device.getObservation(observation.id)), count });
  await device.waitUntilIdle();
}

async function getServerCount() {
  return (await listServerObservations(owner))[0]?.count;
}

test('an open app receives another device’s edit at the next pull', async () => {
  await setCount(phone, 7);
  const pull = tablet.adapters.http.holdResponse('GET /changes');

  await tablet.advanceClock(PULL_INTERVAL_MS);
  await pull.held;
  pull.release();
  await tablet.services.syncEngine.pullChanges();

  expect(await tablet.getObservation(observation.id)).toMatchObject({ count: 7, status: 'synced' });
});

test('a device whose clock is a year slow can edit the version that it has', async () => {
  const { clock } = tablet.adapters;
  clock.setTime(new Date(clock.now().getTime() - ONE_YEAR_MS));

  await setCount(tablet, 3);

  expect(await getServerCount()).toBe(3);
});

test('a retry from a device with a fast clock does not overwrite a newer edit', async () => {
  phone.adapters.clock.setTime(new Date(Date.now() + ONE_YEAR_MS));
  phone.adapters.http.dropResponse('PUT /observations');
  await setCount(phone, 2);
  await tablet.sync();
  await setCount(tablet, 3);

  await phone.advanceClock(30_000);

  expect(await getServerCount()).toBe(3);
  expect(await phone.getObservation(observation.id)).toMatchObject({ count: 3, status: 'synced' });
});

test('an edit does not undo a curator’s hide', async () => {
  await server.runSql("UPDATE observations SET moderation_state = 'hidden' WHERE id = $1", [
    observation.id,
  ]);

  await setCount(phone, 2);

  expect(await phone.getObservation(observation.id)).toMatchObject({ count: 2, status: 'hidden' });
});

test('a change feed page that was read before a deletion does not restore the record', async () => {
  await setCount(tablet, 2);
  const page = phone.adapters.http.holdResponse('GET /changes');
  const pull = phone.services.syncEngine.pullChanges();
  await page.held;

  await phone.deleteRecord(observation.id);
  page.release();
  await pull;

  expect(await phone.listRecords()).toEqual([]);
});

describe('an edit that loses to a later one', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await setCount(phone, 2);
    await tablet.advanceClock(60_000);
    await setCount(tablet, 3);
    await phone.setOnline(true);
  });

  test('stays visible to its author as failed', async () => {
    expect(await getServerCount()).toBe(3);
    expect(await phone.getObservation(observation.id)).toMatchObject({
      count: 2,
      status: 'failed',
      syncError: { code: 'edit_conflict' },
    });
  });

  test('wins when it is applied again', async () => {
    await phone.services.queue.applyAgain(await phone.getOnlyQueueEntry());
    await phone.waitUntilIdle();

    expect(await getServerCount()).toBe(2);
  });

  test('is replaced by the server’s version when it is discarded', async () => {
    await phone.services.queue.discard(await phone.getOnlyQueueEntry());

    expect(await phone.getObservation(observation.id)).toMatchObject({
      count: 3,
      status: 'synced',
    });
  });
});

test('an edit to a deleted record can be saved as a new record with its photo', async () => {
  await tablet.deleteRecord(observation.id);
  await setCount(phone, 5);

  await phone.services.queue.saveAsNew(await phone.getOnlyQueueEntry());
  await phone.waitUntilIdle();

  const serverRecords = await listServerObservations(owner);
  expect(serverRecords).toMatchObject([{ count: 5, photoKeys: [expect.any(String)] }]);
  expect(serverRecords[0]?.id).not.toBe(observation.id);
  expect(await phone.listQueue()).toEqual([]);
});

test('discarding a new record whose response was lost also removes it from the server', async () => {
  phone.adapters.http.dropResponse('PUT /observations');
  await phone.saveObservation();
  await phone.waitUntilIdle();

  await phone.services.queue.discard(await phone.getOnlyQueueEntry());
  await phone.sync();

  expect(await listServerObservations(owner)).toMatchObject([{ id: observation.id }]);
});

test('an annotation and its deletion reach the other device', async () => {
  const id = randomUUID();
  await phone.services.records.saveAnnotation(buildOwnAnnotation({ id, title: 'Village pond' }));
  await phone.waitUntilIdle();
  await tablet.sync();
  expect(await tablet.services.records.getAnnotation(id)).toMatchObject({ title: 'Village pond' });

  await tablet.deleteRecord(id);
  await phone.sync();

  expect(await phone.services.records.getAnnotation(id)).toBeNull();
});
