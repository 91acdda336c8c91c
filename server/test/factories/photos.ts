import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { uploadedPhotoSchema } from '../../src/features/media/schemas.js';
import type { ApiClient } from '../support/apiClient.js';

/** Every call returns different bytes, with an EXIF position. */
export function createPhoto(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .withExif({
      IFD0: { ImageDescription: randomUUID() },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 20/1 23/1' },
    })
    .jpeg()
    .toBuffer();
}

/** Returns the key. */
export async function uploadPhoto(user: ApiClient, photo?: Buffer): Promise<string> {
  const file = photo ?? (await createPhoto());
  const response = await user.post('/media').attach('file', file, 'photo.jpg').expect(200);
  return uploadedPhotoSchema.parse(response.body).key;
}
