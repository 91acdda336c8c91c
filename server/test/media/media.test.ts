import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { getPhotoFileName } from '../../src/features/media/photoFiles.js';
import { ORPHAN_LIFETIME_MS } from '../../src/features/media/removal.js';
import { storePhoto } from '../../src/features/media/service.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { limits } from '../../src/limits.js';
import { buildObservation, putObservation } from '../factories/observations.js';
import { createPhoto, uploadPhoto } from '../factories/photos.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { mediaStorage } = context.dependencies;
const owner = await context.createUser();
const otherUser = await context.createUser();

function postFile(file: Buffer) {
  return owner.post('/media').attach('file', file, 'photo.jpg');
}

async function getMetadata(key: string, size = 'full') {
  const response = await owner.get(`/media/${key}?size=${size}`).expect(200);
  return sharp(response.body).metadata();
}

async function countStoredFiles(key: string) {
  const full = await mediaStorage.read(getPhotoFileName(key, 'full'));
  const thumbnail = await mediaStorage.read(getPhotoFileName(key, 'thumbnail'));
  return [full, thumbnail].filter(Boolean).length;
}

describe('uploading', () => {
  it('requires an account', async () => {
    await context.visitor.post('/media').expect(401);
  });

  it('drops the EXIF metadata', async () => {
    const photo = await createPhoto();

    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await getMetadata(await uploadPhoto(owner, photo))).exif).toBeUndefined();
  });

  it('applies the orientation tag to the pixels', async () => {
    const photo = await sharp(await createPhoto(64, 48))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await getMetadata(await uploadPhoto(owner, photo))).toMatchObject({ width: 48 });
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 400],
  ])('serves the %s size with a long edge of %i px', async (size, expectedWidth) => {
    const key = await uploadPhoto(owner, await createPhoto(3000, 300));

    expect((await getMetadata(key, size)).width).toBe(expectedWidth);
  });

  it('returns the same key when an upload is repeated', async () => {
    const photo = await createPhoto();

    expect(await uploadPhoto(owner, photo)).toBe(await uploadPhoto(owner, photo));
  });

  it('gives another account its own key for the same bytes', async () => {
    const photo = await createPhoto();

    expect(await uploadPhoto(owner, photo)).not.toBe(await uploadPhoto(otherUser, photo));
  });

  it.each([
    ['text', () => Promise.resolve(Buffer.from('not an image'))],
    ['SVG', () => Promise.resolve(Buffer.from('<svg width="9" height="9"></svg>'))],
    ['a truncated JPEG', async () => (await createPhoto(900, 900)).subarray(0, 2000)],
  ])('refuses %s', async (_description, createFile) => {
    expect((await postFile(await createFile())).body.code).toBe('invalid_photo');
  });

  it('refuses a request without a file', async () => {
    await owner.post('/media').field('name', 'photo').expect(400);
  });

  it('refuses a file over 10 MB', async () => {
    expect((await postFile(Buffer.alloc(limits.photoBytes + 1))).body.code).toBe('photo_too_large');
  });

  it('refuses more than 50 megapixels', async () => {
    expect((await postFile(await createPhoto(7100, 7100))).body.code).toBe('photo_too_large');
  });

  it('names a full disk, and succeeds on the retry', async () => {
    const photo = await createPhoto();
    const diskFullError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(mediaStorage, 'write').mockRejectedValueOnce(diskFullError);

    expect((await postFile(photo)).body.code).toBe('storage_full');
    expect(await countStoredFiles(await uploadPhoto(owner, photo))).toBe(2);
  });
});

describe('attaching', () => {
  it('shows an unattached photo to its uploader only', async () => {
    const key = await uploadPhoto(owner);

    await otherUser.get(`/media/${key}`).expect(404);
  });

  it("refuses another account's key, and stores nothing", async () => {
    const url = `/observations/${randomUUID()}`;
    const photoKeys = [await uploadPhoto(owner), await uploadPhoto(otherUser)];
    const { body } = await owner.put(url).send(buildObservation({ photoKeys }));

    expect(body).toMatchObject({ code: 'unknown_photo_key', errors: [{ field: 'photoKeys.1' }] });
    await owner.get(url).expect(404);
  });

  it('keeps the order of the photos', async () => {
    const photoKeys = [await uploadPhoto(owner), await uploadPhoto(owner)].sort().reverse();

    expect((await putObservation(owner, { photoKeys })).photoKeys).toEqual(photoKeys);
  });

  it('credits a photo from a published data set', async () => {
    const attribution = { credit: 'A. Photographer', licence: 'CC-BY-SA-4.0' };
    const key = await storePhoto(context.dependencies, owner.id, await createPhoto(), attribution);
    const { photoCredits } = await putObservation(owner, { photoKeys: [key] });

    expect(photoCredits).toEqual([{ key, ...attribution }]);
  });
});

describe('removal', () => {
  it('removes the files of a deleted record', async () => {
    const key = await uploadPhoto(owner);
    const { id } = await putObservation(owner, { photoKeys: [key] });
    await owner.delete(`/observations/${id}`);
    await context.runJobs();

    expect(await countStoredFiles(key)).toBe(0);
  });

  it('removes only the photo that an edit drops', async () => {
    const [keptKey, droppedKey] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const { id } = await putObservation(owner, { photoKeys: [droppedKey, keptKey] });
    await putObservation(owner, { id, photoKeys: [keptKey], updatedAt: '2024-07-16T00:00:00Z' });
    await context.runJobs();

    expect([await countStoredFiles(keptKey), await countStoredFiles(droppedKey)]).toEqual([2, 0]);
  });

  it('keeps a photo that another record still uses', async () => {
    const key = await uploadPhoto(owner);
    const { id } = await putObservation(owner, { photoKeys: [key] });
    await putObservation(owner, { photoKeys: [key] });
    await owner.delete(`/observations/${id}`);
    await context.runJobs();

    await context.visitor.get(`/media/${key}`).expect(200);
  });

  it('removes only the uploads that stayed unattached for a week', async () => {
    const [orphanKey, attachedKey] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    await putObservation(owner, { photoKeys: [attachedKey] });
    context.clock.advance(ORPHAN_LIFETIME_MS + 1);
    const recentKey = await uploadPhoto(owner);
    await enqueueJob(context.database, 'removeOrphanedMedia', {});
    await context.runJobs();

    const fileCounts = await Promise.all([orphanKey, attachedKey, recentKey].map(countStoredFiles));
    expect(fileCounts).toEqual([0, 2, 2]);
  });
});
