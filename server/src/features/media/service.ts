import sql from 'sql-template-tag';
import { queryRow } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { getErrorCode } from '../../lib/errorCodes.js';
import { computeSha256 } from '../../lib/hashes.js';
import { isMediaVisible } from '../../visibility/media.js';
import type { Viewer } from '../../visibility/viewer.js';
import { encodePhoto, getPhotoFileName } from './photoFiles.js';
import { photoSizeSchema, type PhotoSize } from './schemas.js';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Returns the photo's key, which is the same when one account uploads the same bytes again. */
export async function storePhoto(
  { database, clock, mediaStorage }: Pick<Dependencies, 'database' | 'clock' | 'mediaStorage'>,
  userId: string,
  upload: Buffer,
  attribution?: { credit: string; licence: string },
): Promise<string> {
  const files = await encodePhoto(upload);

  // The row comes first. If writing the files fails, a retry completes them, or else
  // `removeOrphanedMedia` finds them through the row.
  const { key } = await queryRow<{ key: string }>(
    database,
    sql`INSERT INTO media (user_id, content_hash, uploaded_at, credit, licence)
        VALUES (${userId}, ${computeSha256(upload)}, ${clock.now()},
                ${attribution?.credit ?? null}, ${attribution?.licence ?? null})
        ON CONFLICT (user_id, content_hash) DO UPDATE SET uploaded_at = excluded.uploaded_at
        RETURNING key`,
  );
  try {
    for (const size of photoSizeSchema.options) {
      await mediaStorage.write(getPhotoFileName(key, size), files[size]);
    }
  } catch (error) {
    if (!STORAGE_FULL_CODES.includes(getErrorCode(error) ?? '')) throw error;
    throw new ApiError('storage_full', 'The media storage has no free space; retry later');
  }
  return key;
}

export async function readVisiblePhoto(
  { database, mediaStorage }: Dependencies,
  viewer: Viewer,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const isVisible = await isMediaVisible(database, viewer, key);
  const photo = isVisible ? await mediaStorage.read(getPhotoFileName(key, size)) : undefined;
  if (!photo) throw new ApiError('not_found', `No visible photo has the key ${key}`);
  return photo;
}
