import { randomUUID } from 'node:crypto';

import type { OwnObservation } from '~/db/recordTypes';
import { DELETION_DELAY_MS } from '~/sync/createRecordStore';

import type { HeadlessDevice } from '../../support/headlessDevice';
import type { TestServer } from '../../support/testServer';
import type { Random } from './createRandom';
import { adoptVisitorRecords, type Model } from './model';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_PHOTO_COUNT = 5;

export interface Step {
  device: HeadlessDevice;
  model: Model;
  random: Random;
  server: TestServer;
  emails: readonly string[];
  /** Removes the network faults that are still pending when the random steps end. */
  faultRemovers: (() => void)[];
}

type Action = (step: Step) => Promise<void> | void;

async function pickObservation({ device, random }: Step): Promise<OwnObservation | null> {
  const records = (await device.listRecords()).filter((record) => record.kind === 'observation');
  // Record ids are random, so the order of creation keeps a seed repeatable.
  records.sort((first, second) => first.count - second.count);
  return records.length > 0 ? random.pickItem(records) : null;
}

const createRecord: Action = async ({ device, model, random }) => {
  const photos = await device.storePhotos(random.getInteger(3));
  const { id, notes } = await device.saveObservation({
    count: model.size + 1,
    notes: randomUUID(),
    photos,
  });
  model.set(id, {
    ownerId: device.services.session.store.getState().user?.id ?? null,
    createdOn: device,
    isDeleted: false,
    lastVersionByDevice: new Map([[device, { notes, photoCount: photos.length }]]),
  });
};

const editRecord: Action = async (step) => {
  const { device, model, random } = step;
  const record = await pickObservation(step);
  if (!record) return;
  const addedPhotos = await device.storePhotos(random.getInteger(2));
  const photos = [...record.photos.slice(random.getInteger(2)), ...addedPhotos].slice(
    0,
    MAX_PHOTO_COUNT,
  );
  const { notes } = await device.saveObservation({ ...record, notes: randomUUID(), photos });
  model.get(record.id)?.lastVersionByDevice.set(device, { notes, photoCount: photos.length });
};

const deleteRecord: Action = async (step) => {
  const record = await pickObservation(step);
  const modelRecord = record && step.model.get(record.id);
  if (!record || !modelRecord) return;
  const { records } = step.device.services;
  await records.deleteRecord(record.id);
  const isUndone = step.random.getInteger(3) === 0 && (await records.undoDeletion(record.id));
  modelRecord.isDeleted ||= !isUndone;
};

export async function signIn({ device, model, server }: Step, email: string): Promise<void> {
  const account = await server.signIn(email);
  await device.services.session.signIn(account);
  adoptVisitorRecords(model, device, account.user.id);
}

const switchAccount: Action = (step) =>
  step.device.services.session.store.getState().user
    ? step.device.services.session.signOut()
    : signIn(step, step.random.pickItem(step.emails));

const toggleConnection: Action = ({ device: { adapters } }) =>
  adapters.connectivity.setOnline(!adapters.connectivity.getState().isOnline);

const openApp: Action = ({ device }) => void device.sync();

const advanceClock: Action = ({ device, random }) =>
  device.adapters.clock.advance(random.pickItem([DELETION_DELAY_MS, 30_000, 600_000]));

/** The server runs on the real clock, so these are fast and slow by its measure. */
const setWrongClock: Action = ({ device, random }) =>
  device.adapters.clock.setTime(
    new Date(Date.now() + random.pickItem([-400, -1, 0, 1, 400]) * DAY_MS),
  );

const addNetworkFault: Action = ({ device, random, faultRemovers }) => {
  const { http } = device.adapters;
  const matcher = random.pickItem(['PUT', 'POST /media', 'DELETE', 'GET /changes', '']);
  const count = 1 + random.getInteger(5);
  const addFault = random.pickItem([
    () => http.dropResponse(matcher, count),
    () => http.failRequest(matcher, count),
    () => http.intercept(matcher, async () => new Response(null, { status: 503 }), count),
  ]);
  faultRemovers.push(addFault());
};

/** An action that is listed more often is more likely. */
export const ACTIONS: readonly Action[] = [
  ...[createRecord, createRecord, editRecord, editRecord, editRecord, editRecord, deleteRecord],
  ...[openApp, openApp, advanceClock, advanceClock, addNetworkFault, addNetworkFault],
  ...[switchAccount, toggleConnection, setWrongClock],
];
