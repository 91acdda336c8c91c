import { buildCredentials } from '../../test/factories/buildCredentials';
import { type HeadlessDevice, startHeadlessDevice } from '../../test/support/headlessDevice';
import { MIN_ORPHAN_AGE_MS } from './cleanUpPhotos';
import { UNDO_DURATION_MS } from './createRecordStore';

let device: HeadlessDevice;

beforeEach(async () => {
  device = await startHeadlessDevice();
});

test('several edits of an unsent record share one queue item', async () => {
  const observation = await device.saveObservation();

  await device.saveObservation({ ...observation, count: 2 });

  expect(await device.listQueue()).toMatchObject([{ record: { count: 2 } }]);
});

test('a save that the database refuses stores neither the record nor its queue item', async () => {
  await device.services.database.exec(`CREATE TRIGGER refuse BEFORE INSERT ON outbox_items
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

  await expect(device.saveObservation()).rejects.toThrow('disk is full');

  expect(await device.listRecords()).toEqual([]);
});

test('an account cannot overwrite another account’s record', async () => {
  await device.signIn(buildCredentials());
  const observation = await device.saveObservation();
  await device.signIn(buildCredentials());

  await expect(device.saveObservation(observation)).rejects.toThrow('does not belong');
});

test('undo restores an unsent record with its photos and queue item', async () => {
  const { id } = await device.saveObservation({ photos: await device.storePhotos(2) });
  const expectedRecord = await device.getObservation(id);
  await device.services.records.deleteRecord(id);
  await device.advanceClock(UNDO_DURATION_MS);
  await device.sync();

  expect(await device.services.records.undoDeletion(id)).toBe(true);

  expect(await device.listQueue()).toMatchObject([{ record: expectedRecord }]);
  expect(device.adapters.files.getStoredPaths()).toHaveLength(2);
});

test('undo is refused once it has expired', async () => {
  const { id } = await device.saveObservation();
  await device.setOnline(false);
  await device.deleteRecord(id);

  expect(await device.services.records.undoDeletion(id)).toBe(false);
});

test('a visitor’s deleted record is purged with its photos and without a request', async () => {
  const { id } = await device.saveObservation({ photos: await device.storePhotos(1) });

  await device.deleteRecord(id);
  await device.sync();

  expect(device.adapters.files.getStoredPaths()).toEqual([]);
  expect(device.listWrites()).toEqual([]);
});

test('clean-up deletes an old file that nothing uses and keeps a draft’s photo', async () => {
  const [draftPath = ''] = (await device.storePhotos(2)).map((photo) => photo.path);
  await device.services.drafts.save('observation:new', {}, [draftPath]);
  await device.advanceClock(MIN_ORPHAN_AGE_MS + 1);

  await device.sync();

  expect(device.adapters.files.getStoredPaths()).toEqual([draftPath]);
});

test('clean-up keeps a new file that its form has not saved yet', async () => {
  await device.storePhotos(1);

  await device.sync();

  expect(device.adapters.files.getStoredPaths()).toHaveLength(1);
});
