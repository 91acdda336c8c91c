import { getOfflineObservation, listOfflineOutlines } from '~/db/offlineAreaData';
import { listOfflineAreas, type OfflineArea } from '~/db/offlineAreas';
import type { Bounds } from '~/lib/mercator';
import { STORAGE_LIMIT_CODE } from '~/services/offline-areas/createOfflineAreaDownloader';

import { startHeadlessDevice, type HeadlessDevice } from '../support/headlessDevice';
import { putServerObservation } from '../support/putServerObservation';
import { createServerProject } from '../support/serverProjects';
import { setUpTestServer } from '../support/testServer';

const BENGALURU: Bounds = [77.5, 12.9, 77.7, 13.1];
const ONE_DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();

/** Resolves with the phone's only area once it satisfies `predicate`. */
function waitForArea(
  { services: { database } }: HeadlessDevice,
  predicate: (area: OfflineArea) => boolean,
) {
  return new Promise<OfflineArea>((resolve) => {
    async function checkArea() {
      const [area] = await listOfflineAreas(database);
      if (!area || !predicate(area)) return;
      unsubscribe();
      resolve(area);
    }
    const unsubscribe = database.subscribe(() => void checkArea());
    void checkArea();
  });
}

async function downloadArea(device: HeadlessDevice) {
  await device.services.offlineAreas.startDownload('Bengaluru', BENGALURU);
  return waitForArea(device, ({ state }) => state !== 'downloading');
}

async function startStalledDownload(device: HeadlessDevice) {
  device.adapters.offlinePacks.setNextDownload('stall');
  await device.services.offlineAreas.startDownload('Bengaluru', BENGALURU);
  return waitForArea(device, ({ progress }) => progress > 0);
}

function getStoredObservation(device: HeadlessDevice, id: string) {
  return getOfflineObservation(device.services.database, device.getAccountId(), id);
}

test('an area stores the zones within it', async () => {
  await server.runSql(
    `INSERT INTO areas (id, kind, name, search_text, zone_type, geometry, source, licence)
     VALUES ('lake', 'zone', 'Lake', '| lake|', 'wetland', ST_MakeEnvelope(77.6, 13, 77.65, 13.05, 4326), 'Test', 'CC0')`,
  );
  const device = await startHeadlessDevice({ server });
  await downloadArea(device);
  expect(await listOfflineOutlines(device.services.database, 'zone', BENGALURU)).toMatchObject([
    { id: 'lake' },
  ]);
});

test('a download that a restart interrupts continues by itself', async () => {
  const device = await startHeadlessDevice({ server });
  await startStalledDownload(device);
  await device.restart();
  expect(await waitForArea(device, ({ state }) => state !== 'downloading')).toMatchObject({
    state: 'complete',
  });
});

test('cancelling a download removes its area and its tiles', async () => {
  const device = await startHeadlessDevice({ server });
  const { id } = await startStalledDownload(device);
  await device.services.offlineAreas.deleteArea(id);
  expect(await listOfflineAreas(device.services.database)).toEqual([]);
  expect(device.adapters.offlinePacks.packs.size).toBe(0);
});

test('a download stops when its bytes pass 500 MB', async () => {
  const device = await startHeadlessDevice({ server });
  device.adapters.offlinePacks.setNextDownload('stall', 900_000_000);
  expect(await downloadArea(device)).toMatchObject({
    state: 'incomplete',
    errorCode: STORAGE_LIMIT_CODE,
  });
});

test('an area whose records cannot be fetched is incomplete', async () => {
  const device = await startHeadlessDevice({ server });
  device.adapters.http.failRequest('GET /observations');
  expect(await downloadArea(device)).toMatchObject({
    state: 'incomplete',
    errorCode: 'unreachable',
  });
});

test('a stored record is removed once its owner has deleted it', async () => {
  const owner = await server.createAccount();
  const { id } = await putServerObservation(owner);
  const device = await startHeadlessDevice({ server });
  await downloadArea(device);
  expect(await getStoredObservation(device, id)).not.toBeNull();

  await owner.api.DELETE('/observations/{id}', { params: { path: { id } } });
  await device.services.offlineAreas.refresh();

  expect(await getStoredObservation(device, id)).toBeNull();
});

test('an area that is a day old gets the newer records on Wi-Fi', async () => {
  const device = await startHeadlessDevice({ server });
  await device.setOnline(true, { isWifi: true });
  const { downloadedAt } = await downloadArea(device);
  const { id } = await putServerObservation(await server.createAccount());

  await device.advanceClock(ONE_DAY_MS);
  await device.services.offlineAreas.refresh();

  await waitForArea(device, (area) => area.downloadedAt > downloadedAt);
  expect(await getStoredObservation(device, id)).not.toBeNull();
});

test("the owner's exact position of a threatened species is not left for the next account", async () => {
  const owner = await server.createAccount();
  const { id } = await putServerObservation(owner, { speciesId: 'panthera-tigris' });
  const device = await startHeadlessDevice({ server, account: owner });
  await downloadArea(device);
  await device.services.session.signOut();
  expect(await getStoredObservation(device, id)).toBeNull();
});

test("a project's record is stored for its member only", async () => {
  const [owner, member] = [await server.createAccount(), await server.createAccount()];
  const projectId = await createServerProject(owner, [member]);
  const { id } = await putServerObservation(owner, { sharing: 'project', projectId });
  const device = await startHeadlessDevice({ server, account: member });
  await downloadArea(device);
  expect(await getStoredObservation(device, id)).not.toBeNull();

  await device.setOnline(false);
  await device.services.session.signOut();

  expect(await getStoredObservation(device, id)).toBeNull();
});

test('a return to the app revalidates the areas at most every ten minutes', async () => {
  const device = await startHeadlessDevice({ server });
  const refreshAreas = jest.spyOn(device.services.offlineAreas, 'refresh');

  for (const minuteCount of [9, 1, 9]) {
    device.adapters.appState.setForeground(false);
    await device.advanceClock(minuteCount * 60_000);
    device.adapters.appState.setForeground(true);
  }

  expect(refreshAreas).toHaveBeenCalledTimes(1);
});
