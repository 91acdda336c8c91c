import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';

/** Another account's key is refused exactly like one that does not exist. */
export async function attachPhotos(
  transaction: Queryable,
  ownerId: string,
  observationId: string,
  photoKeys: string[],
): Promise<void> {
  if (photoKeys.length === 0) return;
  const attachedPhotos = await queryRows<{ key: string }>(
    transaction,
    sql`INSERT INTO observation_photos (observation_id, photo_index, media_key)
        SELECT ${observationId}, ordinal - 1, key
        FROM unnest(${photoKeys}::uuid[]) WITH ORDINALITY AS photos (key, ordinal)
        JOIN media USING (key) WHERE media.user_id = ${ownerId} FOR KEY SHARE OF media
        RETURNING media_key AS key`,
  );

  const errors = photoKeys.flatMap((key, index) =>
    attachedPhotos.some((photo) => photo.key === key)
      ? []
      : [{ field: `photoKeys.${index}`, message: `${key} is not an upload of this account` }],
  );
  if (errors.length > 0) {
    const detail = errors.map((error) => error.message).join('; ');
    throw new ApiError('unknown_photo_key', detail, { errors });
  }
}

/** Returns the keys that were attached. */
export async function detachPhotos(transaction: Queryable, observationId: string) {
  const photos = await queryRows<{ key: string }>(
    transaction,
    sql`DELETE FROM observation_photos WHERE observation_id = ${observationId}
        RETURNING media_key AS key`,
  );
  return photos.map((photo) => photo.key);
}
