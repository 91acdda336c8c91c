import sharp from 'sharp';
import { ApiError } from '../../http/problems.js';
import { limits } from '../../limits.js';
import type { PhotoSize } from './schemas.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each image is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

export function getPhotoFileName(key: string, size: PhotoSize): string {
  return `${key}-${size}.jpg`;
}

/** Re-encodes the pixels as JPEG. sharp copies no metadata, so the EXIF position is dropped. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadablePhoto();
  if (width * height > limits.photoPixels) {
    throw new ApiError(
      'photo_too_large',
      `file must have at most ${limits.photoPixels} pixels, received ${width} x ${height}`,
    );
  }

  const full = await encodeJpeg(upload, limits.photoLongEdgePx).catch(rejectUnreadablePhoto);
  return { full, thumbnail: await encodeJpeg(full, limits.thumbnailLongEdgePx) };
}

function encodeJpeg(image: Buffer, longEdgePx: number): Promise<Buffer> {
  // Some cameras write JPEG files that decode correctly with warnings.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function rejectUnreadablePhoto(): never {
  throw new ApiError('invalid_photo', 'file must be a complete JPEG, PNG or WebP image');
}
