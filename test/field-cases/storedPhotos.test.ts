import sumBy from 'lodash/sumBy';

import { PHOTO_DIRECTORY } from '~/db/recordTypes';
import { MAX_SYNCED_PHOTO_BYTES } from '~/sync/cleanUpPhotos';

import { type HeadlessDevice, startHeadlessDevice } from '../support/headlessDevice';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer, type TestAccount } from '../support/testServer';

const server = setUpTestServer();
let owner: TestAccount;
let device: HeadlessDevice;

beforeEach(async () => {
  owner = await server.createAccount();
  device = await startHeadlessDevice({ server, account: owner });
});

async function listServerPhotoKeys() {
  return (await listServerObservations(owner)).flatMap((observation) => observation.photoKeys);
}

test('a record with two photos makes three requests, the photos first', async () => {
  const photos = await device.storePhotos(2);
  await device.services.catalogueUpdater.updateNow();
  const earlierRequestCount = device.adapters.http.requests.length;

  await device.saveObservation({ photos });
  await device.waitUntilIdle();

  expect(device.adapters.http.requests).toHaveLength(earlierRequestCount + 3);
  expect(device.listWrites()).toEqual(['POST /media', 'POST /media', 'PUT /observations']);
});

test('unsent photos survive an emptied cache and a restart', async () => {
  await device.setOnline(false);
  const photos = await device.storePhotos(2);
  device.adapters.files.purgeCache();
  await device.saveObservation({ photos });
  device.adapters.files.purgeCache();

  await device.restart();
  await device.setOnline(true);

  expect(await listServerPhotoKeys()).toHaveLength(2);
});

test('a missing photo file is reported, and the record can be sent without it', async () => {
  const photos = await device.storePhotos(2);
  await device.adapters.files.deleteFile(photos[0]?.path ?? '');
  await device.saveObservation({ photos });
  await device.waitUntilIdle();
  const entry = await device.getOnlyQueueEntry();
  expect(entry).toMatchObject({ errorCode: 'photo_missing', dueAt: null });

  await device.services.queue.sendWithoutPhoto(entry);
  await device.waitUntilIdle();

  expect(await listServerPhotoKeys()).toHaveLength(1);
});

test('clean-up bounds the uploaded copies and keeps every unsent file', async () => {
  // Reporting a camera-sized file for each small fixture avoids uploading 160 MB.
  const { files } = device.adapters;
  const { listFiles } = files;
  files.listFiles = async (directory) =>
    (await listFiles(directory)).map((file) => ({ ...file, sizeBytes: 800_000 }));
  const oldest = await device.saveObservation({ photos: await device.storePhotos(5) });
  for (let index = 1; index < 40; index++) {
    await device.saveObservation({ photos: await device.storePhotos(5) });
  }
  await device.waitUntilIdle();
  await device.setOnline(false);
  const unsent = await device.saveObservation({ photos: await device.storePhotos(5) });

  await device.sync();

  const unsentPaths = unsent.photos.map((photo) => photo.path);
  const storedFiles = await files.listFiles(PHOTO_DIRECTORY);
  const syncedFiles = storedFiles.filter(({ path }) => !unsentPaths.includes(path));
  expect(storedFiles.length - syncedFiles.length).toBe(5);
  expect(sumBy(syncedFiles, 'sizeBytes')).toBeLessThanOrEqual(MAX_SYNCED_PHOTO_BYTES);
  const evictedPhoto = (await device.getObservation(oldest.id))?.photos[0];
  expect(evictedPhoto?.path).toBeNull();
  expect((await fetch(`${server.url}/media/${evictedPhoto?.key}`)).status).toBe(200);
});

test('an edit does not upload an acknowledged photo again', async () => {
  const observation = await device.saveObservation({ photos: await device.storePhotos(1) });
  await device.waitUntilIdle();

  await device.saveObservation({ ...observation, count: 2 });
  await device.waitUntilIdle();

  expect(device.listWrites()).toEqual(['POST /media', 'PUT /observations', 'PUT /observations']);
});

test('a photo is uploaded again when the server no longer knows its key', async () => {
  const stopFailing = device.adapters.http.failRequest('PUT /observations', Infinity);
  await device.saveObservation({ photos: await device.storePhotos(1) });
  await device.waitUntilIdle();
  await server.runSql('DELETE FROM media WHERE user_id = $1', [owner.user.id]);
  stopFailing();

  await device.advanceClock(30_000);
  await device.advanceClock(120_000);

  expect(device.listWrites().filter((write) => write === 'POST /media')).toHaveLength(2);
  expect(await listServerPhotoKeys()).toHaveLength(1);
});

test('with Wi-Fi only, a record with photos waits for Wi-Fi and one without is sent', async () => {
  device.settingsStore.setState({ uploadPhotosOnWifiOnly: true });
  await device.setOnline(true, { isWifi: false });
  await device.saveObservation({ photos: await device.storePhotos(1) });
  await device.saveObservation();
  await device.waitUntilIdle();
  expect(device.listWrites()).toEqual(['PUT /observations']);

  await device.setOnline(true, { isWifi: true });

  expect(await listServerObservations(owner)).toHaveLength(2);
});

test('two 1 MB photos are sent at 40 kbit/s with 2 s latency and a cut in each', async () => {
  const { files, http, clock } = device.adapters;
  const photos = await device.storePhotos(2);
  for (const { path } of photos) {
    const bytes = Buffer.concat([await files.readBytes(files.getUri(path))], 1_000_000);
    await files.storeFile(await files.writeCacheFile('large.jpg', bytes), path);
  }
  http.intercept(
    'POST /media',
    async (request, send) => {
      const isCut = device.listWrites().length % 2 === 1;
      const { byteLength } = await request.clone().arrayBuffer();
      await clock.advance(2_000 + (byteLength * 8) / 40);
      if (isCut) throw new TypeError('Network request failed');
      return send(request);
    },
    Infinity,
  );

  await device.saveObservation({ photos });
  await device.advanceClock(30_000);
  await device.advanceClock(30_000);

  expect(await listServerPhotoKeys()).toHaveLength(2);
});
