import { getObservationQueryKey } from '~/services/observationCache';
import { FIRST_RETRY_DELAY_MS } from '~/sync/retrySchedule';

import { startHeadlessDevice } from '../support/headlessDevice';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer, type TestAccount } from '../support/testServer';

const server = setUpTestServer();
let owner: TestAccount;

beforeEach(async () => {
  owner = await server.createAccount();
});

test('a record is stored once when the first response to each request is lost', async () => {
  const device = await startHeadlessDevice({ server, account: owner });
  const { http } = device.adapters;
  const isFirstAttemptOfPhoto = () => device.listWrites().length % 2 === 1;
  http.dropResponse(({ path }) => path === '/media' && isFirstAttemptOfPhoto(), 2);
  http.dropResponse('PUT /observations');

  await device.saveObservation({ photos: await device.storePhotos(2) });
  for (let lostCount = 0; lostCount < 3; lostCount++)
    await device.advanceClock(FIRST_RETRY_DELAY_MS);

  expect(device.listWrites()).toHaveLength(6);
  expect(await listServerObservations(owner)).toMatchObject([
    { photoKeys: [expect.any(String), expect.any(String)] },
  ]);
  const media = await server.runSql('SELECT key FROM media WHERE user_id = $1', [owner.user.id]);
  expect(media).toHaveLength(2);
  expect(await device.listQueue()).toEqual([]);
});

test('a second record and an edit made during an upload both arrive', async () => {
  const device = await startHeadlessDevice({ server, account: owner });
  const upload = device.adapters.http.holdResponse('POST /media');
  const first = await device.saveObservation({ photos: await device.storePhotos(1) });
  await upload.held;

  const second = await device.saveObservation({ photos: await device.storePhotos(1) });
  await device.saveObservation({ ...first, count: 4 });
  upload.release();
  await device.waitUntilIdle();

  expect(await listServerObservations(owner)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: first.id, count: 4, photoKeys: [expect.any(String)] }),
      expect.objectContaining({ id: second.id, count: 1, photoKeys: [expect.any(String)] }),
    ]),
  );
});

test('acknowledging an old version leaves a newer edit queued', async () => {
  const device = await startHeadlessDevice({ server, account: owner });
  const firstSave = device.adapters.http.holdResponse('PUT /observations');
  const secondSave = device.adapters.http.holdResponse('PUT /observations');
  const observation = await device.saveObservation();
  await firstSave.held;

  await device.saveObservation({ ...observation, count: 4 });
  firstSave.release();
  await secondSave.held;

  expect(await device.getObservation(observation.id)).toMatchObject({ count: 4, status: 'queued' });
});

test('an interrupted first download deletes nothing and resumes', async () => {
  const oldDevice = await startHeadlessDevice({ server, account: owner });
  for (let index = 0; index < 250; index++) await oldDevice.saveObservation();
  await oldDevice.waitUntilIdle();
  const newDevice = await startHeadlessDevice({ server });
  const restoreConnection = newDevice.adapters.http.failRequest(
    ({ path, url }) => path === '/changes' && !url.includes('since=0'),
    Infinity,
  );

  await newDevice.signIn(owner);
  expect(await newDevice.listRecords()).toHaveLength(200);
  restoreConnection();
  await newDevice.sync();

  expect(newDevice.listWrites()).toEqual([]);
  expect(await newDevice.listRecords()).toHaveLength(250);
  expect(await listServerObservations(owner)).toHaveLength(250);
});

test('an edit to a deleted record neither restores it nor blocks the queue', async () => {
  const firstDevice = await startHeadlessDevice({ server, account: owner });
  const deleted = await firstDevice.saveObservation();
  await firstDevice.waitUntilIdle();
  const secondDevice = await startHeadlessDevice({ server, account: owner });
  await secondDevice.setOnline(false);
  await firstDevice.deleteRecord(deleted.id);

  await secondDevice.advanceClock(60_000);
  await secondDevice.saveObservation({ ...deleted, count: 2 });
  const created = await secondDevice.saveObservation();
  await secondDevice.setOnline(true);
  await firstDevice.sync();

  const expectedRecords = [{ id: created.id, status: 'synced' }];
  expect(await listServerObservations(owner)).toMatchObject(expectedRecords);
  expect(await firstDevice.listRecords()).toMatchObject(expectedRecords);
  expect(await secondDevice.listRecords()).toMatchObject(expectedRecords);
  expect(await secondDevice.listQueue()).toMatchObject([{ errorCode: 'record_deleted' }]);
});

describe.each(['a sign-out', 'a 401'])('after %s with three unsent records', (cause) => {
  async function switchToOtherAccount() {
    const device = await startHeadlessDevice({ server, account: owner, isOnline: false });
    for (const sharing of ['open', 'open', 'private'] as const) {
      await device.saveObservation({ sharing });
    }
    if (cause === 'a sign-out') await device.services.session.signOut();
    else await owner.api.POST('/auth/sign-out');
    await device.setOnline(true);
    const other = await server.createAccount();
    await device.signIn(other);
    return { device, other };
  }

  test('the next account neither sees nor sends them', async () => {
    const { device, other } = await switchToOtherAccount();

    expect(await device.listRecords()).toEqual([]);
    expect(await device.listQueue()).toEqual([]);
    expect(await listServerObservations(other)).toEqual([]);
  });

  test('they are sent as their owner’s when the owner returns', async () => {
    const { device } = await switchToOtherAccount();
    const returningOwner = await server.signIn(owner.email);

    await device.signIn(returningOwner);

    expect(await listServerObservations(returningOwner)).toHaveLength(3);
  });
});

test('a record made while signed out waits, and is sent once after sign-in', async () => {
  const device = await startHeadlessDevice({ server });
  const { id } = await device.saveObservation();
  await device.advanceClock(15 * 60_000);
  expect(device.listWrites()).toEqual([]);

  await device.signIn(owner);

  expect(device.listWrites()).toEqual(['PUT /observations']);
  expect(await listServerObservations(owner)).toMatchObject([{ id }]);
});

test('a rounded public copy never replaces the owner’s exact position', async () => {
  const device = await startHeadlessDevice({ server, account: owner });
  const position = { lat: 10.3397, lng: 76.9701 };
  const { id } = await device.saveObservation({ speciesId: 'macaca-silenus', ...position });
  await device.waitUntilIdle();
  await owner.api.POST('/auth/sign-out');

  const publicCopy = await device.services.queryClient.fetchQuery({
    queryKey: getObservationQueryKey(id),
    queryFn: () =>
      device.services.api.request((client) =>
        client.GET('/observations/{id}', { params: { path: { id } } }),
      ),
  });
  const returningOwner = await server.signIn(owner.email);
  await device.signIn(returningOwner);
  await device.saveObservation({ ...(await device.getObservation(id)), notes: 'A troop of nine' });
  await device.waitUntilIdle();

  expect(publicCopy).toMatchObject({ lat: 10.3, lng: 77 });
  expect(await listServerObservations(returningOwner)).toMatchObject([
    { ...position, notes: 'A troop of nine' },
  ]);
});
