import { randomUUID } from 'node:crypto';

import type { QueryKey } from '@tanstack/react-query';

import { getOfflineObservation, saveOfflineAreaData } from '~/db/offlineAreaData';
import { insertOfflineArea } from '~/db/offlineAreas';
import {
  getObservationQueryKey,
  getSpeciesQueryKey,
  revalidateCachedObservations,
} from '~/services/observationCache';
import { revalidateOfflineObservations } from '~/services/offline-areas/revalidateOfflineObservations';

import { type HeadlessDevice, startHeadlessDevice } from '../support/headlessDevice';
import { listCachedQueryKeys } from '../support/listCachedQueryKeys';
import { putServerObservation } from '../support/putServerObservation';
import { CONSENT, createServerProject } from '../support/serverProjects';
import { getResponseBody, setUpTestServer } from '../support/testServer';

const SPECIES_ID = 'pavo-cristatus';
const EXACT_POSITION = { lat: 10.3397, lng: 76.9701 };
const ROUNDED_POSITION = { lat: 10.3, lng: 77 };

const server = setUpTestServer();
let device: HeadlessDevice;
let id: string;

const fetchObservation = () =>
  getResponseBody(server.visitorApi.GET('/observations/{id}', { params: { path: { id } } }));

const markSpeciesSensitive = () =>
  server.runSql('UPDATE species SET is_sensitive = true WHERE id = $1', [SPECIES_ID]);

const withdrawConsent = () => server.runSql('UPDATE projects SET allows_local_knowledge = false');

const unshareRecord = () =>
  server.runSql("UPDATE observations SET sharing = 'private' WHERE id = $1", [id]);

beforeEach(async () => {
  const owner = await server.createAccount();
  await server.runSql('UPDATE species SET is_sensitive = false WHERE id = $1', [SPECIES_ID]);
  const projectId = await createServerProject(owner, [], CONSENT);
  ({ id } = await putServerObservation(owner, {
    ...EXACT_POSITION,
    speciesId: SPECIES_ID,
    projectId,
    localKnowledge: 'Calls before the rain',
  }));
  device = await startHeadlessDevice({ server });
});

describe('a saved response', () => {
  async function saveResponse(queryKey: QueryKey, queryFn: () => Promise<unknown>) {
    const { database, queryClient } = device.services;
    const cacheWrite = new Promise((resolve) =>
      database.subscribe((tables) => tables.has('cached_queries') && resolve(tables)),
    );
    await queryClient.fetchQuery({ queryKey, queryFn });
    await cacheWrite;
  }

  async function listKeysAfterRevalidation() {
    const { database, queryClient, session } = device.services;
    await revalidateCachedObservations(database, queryClient, session.store.getState());
    return listCachedQueryKeys(database, device.getAccountId());
  }

  test('stays while its record is unchanged', async () => {
    await saveResponse(getObservationQueryKey(id), fetchObservation);

    expect(await listKeysAfterRevalidation()).toHaveLength(1);
  });

  test.each([
    ['is private', unshareRecord],
    ['is obscured', markSpeciesSensitive],
    ['has lost the consent for its local knowledge', withdrawConsent],
  ])('is dropped once its record %s', async (_, changeRecord) => {
    await saveResponse(getObservationQueryKey(id), fetchObservation);

    await changeRecord();

    expect(await listKeysAfterRevalidation()).toEqual([]);
    expect(device.services.queryClient.getQueryData(getObservationQueryKey(id))).toBeUndefined();
  });

  test('of a species is dropped once the local knowledge that it quotes is withdrawn', async () => {
    await saveResponse(getSpeciesQueryKey(SPECIES_ID), () =>
      getResponseBody(
        server.visitorApi.GET('/species/{id}', { params: { path: { id: SPECIES_ID } } }),
      ),
    );

    await withdrawConsent();

    expect(await listKeysAfterRevalidation()).toEqual([]);
  });
});

describe('a record in an offline area', () => {
  beforeEach(async () => {
    const { database } = device.services;
    const area = { id: randomUUID(), name: 'Valparai', maxZoom: 14, downloadedAt: 0 };
    await insertOfflineArea(database, { ...area, bounds: [76, 10, 78, 11] });
    const data = { outlines: [], observations: [await fetchObservation()] };
    await saveOfflineAreaData(database, area.id, device.getAccountId(), data);
  });

  async function getCopyAfterRevalidation() {
    const { database, session } = device.services;
    await revalidateOfflineObservations(database, session.store.getState());
    return (await getOfflineObservation(database, device.getAccountId(), id))?.observation;
  }

  test('is rounded once its species is sensitive', async () => {
    await markSpeciesSensitive();

    expect(await getCopyAfterRevalidation()).toMatchObject({ ...ROUNDED_POSITION, userId: null });
  });

  test('loses its local knowledge once the consent is withdrawn', async () => {
    await withdrawConsent();

    expect(await getCopyAfterRevalidation()).toMatchObject({
      ...EXACT_POSITION,
      localKnowledge: null,
    });
  });

  test('is removed when its rounded copy cannot be fetched', async () => {
    await markSpeciesSensitive();
    device.adapters.http.failRequest('GET /observations', Infinity);

    expect(await getCopyAfterRevalidation()).toBeUndefined();
  });
});
