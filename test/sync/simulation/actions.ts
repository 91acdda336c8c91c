import { randomUUID } from 'node:crypto';

import sortBy from 'lodash/sortBy';

import type { OwnObservation, OwnRecord } from '~/db/recordTypes';
import { DELETION_DELAY_MS } from '~/sync/createRecordStore';

import type { ObservationToSave } from '../../factories/buildOwnObservation';
import type { HeadlessDevice } from '../../support/headlessDevice';
import type { TestServer } from '../../support/testServer';
import type { Random } from './createRandom';
import { adoptVisitorRecords, type Model, type Version } from './model';
import { identifyPhotos } from './photoIdentity';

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

async function pickRecord({ device, model, random }: Step): Promise<OwnRecord | null> {
  // Record ids are random, so the order of creation keeps a seed repeatable.
  const createdIds = [...model.keys()];
  const records = sortBy(await device.listRecords(), ({ id }) => createdIds.indexOf(id));
  return records.length > 0 ? random.pickItem(records) : null;
}

function addModelRecord({ device, model }: Step, id: string, version: Version): void {
  model.set(id, {
    ownerId: device.services.session.store.getState().user?.id ?? null,
    createdOn: device,
    isDeleted: false,
    lastVersionByDevice: new Map([[device, version]]),
  });
}

async function saveObservation(
  device: HeadlessDevice,
  observation: Partial<ObservationToSave> & Pick<ObservationToSave, 'id' | 'photos'>,
): Promise<Version> {
  const photos = await identifyPhotos(device, observation.photos);
  const { notes } = await device.saveObservation({ ...observation, notes: randomUUID() });
  return { text: notes, photos };
}

async function saveAnnotation(device: HeadlessDevice, id: string): Promise<Version> {
  const note = randomUUID();
  await device.services.records.saveAnnotation({
    id,
    geometry: { type: 'Point', coordinates: [77.59, 12.97] },
    category: 'water_source',
    title: 'Village pond',
    note,
    sharing: 'open',
    projectId: null,
    blurLocation: false,
  });
  return { text: note, photos: [] };
}

const createObservation: Action = async (step) => {
  const id = randomUUID();
  const photos = await step.device.storePhotos(step.random.getInteger(3));
  addModelRecord(step, id, await saveObservation(step.device, { id, photos }));
};

const createAnnotation: Action = async (step) => {
  const id = randomUUID();
  addModelRecord(step, id, await saveAnnotation(step.device, id));
};

async function editObservation({ device, random }: Step, observation: OwnObservation) {
  const keptPhotos = observation.photos.slice(random.getInteger(2));
  const addedPhotos = await device.storePhotos(random.getInteger(2));
  const photos = [...keptPhotos, ...addedPhotos].slice(0, MAX_PHOTO_COUNT);
  return saveObservation(device, { ...observation, photos });
}

const editRecord: Action = async (step) => {
  const record = await pickRecord(step);
  if (!record) return;
  const version =
    record.kind === 'observation'
      ? await editObservation(step, record)
      : await saveAnnotation(step.device, record.id);
  step.model.get(record.id)?.lastVersionByDevice.set(step.device, version);
};

const deleteRecord: Action = async (step) => {
  const record = await pickRecord(step);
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
  ...[createObservation, createObservation, createAnnotation, deleteRecord],
  ...[editRecord, editRecord, editRecord, editRecord, editRecord],
  ...[openApp, openApp, advanceClock, advanceClock, addNetworkFault, addNetworkFault],
  ...[switchAccount, toggleConnection, setWrongClock],
];
