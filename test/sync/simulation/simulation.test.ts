import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { QueueEntry } from '~/db/syncQueue';
import { getResolution } from '~/sync/createQueueActions';
import { MAX_RETRY_DELAY_MS } from '~/sync/retrySchedule';

import { startHeadlessDevice, type HeadlessDevice } from '../../support/headlessDevice';
import { listServerRecords } from '../../support/serverRecords';
import { setUpTestServer, type TestAccount } from '../../support/testServer';
import { ACTIONS, signIn, type Step } from './actions';
import { createRandom } from './createRandom';
import { listExpectedIds, type Model } from './model';
import { createKeyResolver } from './photoIdentity';
import { syncUntilKilled } from './syncUntilKilled';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const DEVICE_COUNT = 3;
const STEP_COUNT = 100;
const MAX_DRAIN_ROUND_COUNT = 20;

const server = setUpTestServer();

/** The catalogue plays no part in syncing records, and storing it is a seed's largest cost. */
async function sendUnlessCatalogue(request: Request): Promise<Response> {
  const isCatalogue = request.url.includes('/species/catalogue');
  return isCatalogue ? new Response(null, { status: 503 }) : fetch(request);
}

async function runRandomStep(step: Step) {
  const { device, model, random } = step;
  await random.pickItem(ACTIONS)(step);
  if (random.getInteger(4) === 0) await syncUntilKilled(device, 1 + random.getInteger(12));
  await device.waitUntilIdle();

  const userId = device.services.session.store.getState().user?.id ?? null;
  const records = await device.listRecords();
  expect(records.filter(({ id }) => model.get(id)?.ownerId !== userId)).toEqual([]);
}

/** Makes the choice that the Sync Queue offers for a failed item. */
async function resolveFailure({ device, model, random }: Step, entry: QueueEntry) {
  const { queue } = device.services;
  const resolution = getResolution(entry);
  if (resolution === 'saveAsNew') {
    expect(model.get(entry.targetId)?.isDeleted).toBe(true);
    return queue.discard(entry);
  }
  if (resolution === 'sendWithoutPhoto') {
    // Only a photo that another device took, and has removed since, may be missing.
    const photos = entry.record?.photos ?? [];
    const missingIndex = photos.findIndex((photo) => photo.key === null);
    expect(photos[missingIndex]?.path).toBeNull();
    const version = model.get(entry.targetId)?.lastVersionByDevice.get(device);
    version?.photos.splice(missingIndex, 1);
  }
  const isDiscarded = resolution === 'applyAgain' && random.getInteger(2) === 0;
  return isDiscarded ? queue.discard(entry) : queue[resolution](entry);
}

async function drainQueue(step: Step) {
  const { device } = step;
  for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round++) {
    await device.sync();
    await device.advanceClock(MAX_RETRY_DELAY_MS);
    await device.sync();
    const entries = await device.listQueue();
    if (entries.length === 0) return;
    for (const entry of entries) if (entry.dueAt === null) await resolveFailure(step, entry);
  }
  expect(await device.listQueue()).toEqual([]);
}

async function expectServerToMatchModel(account: TestAccount, model: Model) {
  const records = sortBy(await listServerRecords(account), 'id').map((record) =>
    'notes' in record
      ? { id: record.id, text: record.notes, photoKeys: record.photoKeys }
      : { id: record.id, text: record.note, photoKeys: [] },
  );
  expect(records.map(({ id }) => id)).toEqual(listExpectedIds(model, account.user.id));

  const resolveKey = await createKeyResolver(server, account);
  for (const { id, text, photoKeys } of records) {
    const candidates = [...(model.get(id)?.lastVersionByDevice.values() ?? [])].map((version) => ({
      text: version.text,
      photoKeys: version.photos.map(resolveKey),
    }));
    expect(candidates).toContainEqual({ text, photoKeys });
  }
  return records;
}

async function listDeviceRecords(device: HeadlessDevice) {
  return sortBy(await device.listRecords(), 'id').map((record) => ({
    id: record.id,
    text: record.kind === 'observation' ? record.notes : record.note,
    photoKeys: record.photos.map(({ key }) => key),
    status: record.status,
  }));
}

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'seed %i: three devices and two accounts converge with nothing lost, duplicated or restored',
  async (seed) => {
    const accounts = [await server.createAccount(), await server.createAccount()];
    const emails = accounts.map((account) => account.email);
    const context: Omit<Step, 'device'> = {
      model: new Map(),
      random: createRandom(seed),
      server,
      emails,
      faultRemovers: [],
    };
    const steps: Step[] = [];
    for (let index = 0; index < DEVICE_COUNT; index++) {
      const account = await server.signIn(context.random.pickItem(emails));
      const device = await startHeadlessDevice({ server, account, send: sendUnlessCatalogue });
      steps.push({ ...context, device });
    }

    for (let index = 0; index < STEP_COUNT; index++)
      await runRandomStep(context.random.pickItem(steps));

    context.faultRemovers.forEach((removeFault) => removeFault());
    for (const account of accounts) {
      for (const step of steps) {
        await signIn(step, account.email);
        await step.device.setOnline(true);
        await drainQueue(step);
      }
      const serverRecords = await expectServerToMatchModel(account, context.model);
      const expectedRecords = serverRecords.map((record) => ({ ...record, status: 'synced' }));
      for (const { device } of steps) {
        await device.sync();
        expect(await listDeviceRecords(device)).toEqual(expectedRecords);
      }
    }
    steps.forEach(({ device }) => device.services.dispose());
  },
);
