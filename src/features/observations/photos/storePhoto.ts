import type { Adapters } from '~/adapters/types';
import { apiLimits } from '~/api/generated/limits';
import { PHOTO_DIRECTORY, type RecordPhoto } from '~/db/recordTypes';
import type { Settings } from '~/stores/settingsStore';

const LONG_EDGES_PX: Record<Settings['photoSize'], number> = {
  standard: apiLimits.photoLongEdgePx,
  small: 1024,
};

/** Compresses a photo and moves it out of the cache, which the system can purge at any time. */
export async function storePhoto(
  { photos, files, ids }: Pick<Adapters, 'photos' | 'files' | 'ids'>,
  sourceUri: string,
  photoSize: Settings['photoSize'],
): Promise<RecordPhoto> {
  const compressedPhoto = await photos.compressPhoto(sourceUri, LONG_EDGES_PX[photoSize]);
  const path = `${PHOTO_DIRECTORY}/${ids.createUuid()}.jpg`;
  await files.storeFile(compressedPhoto.uri, path);
  return { path, key: null };
}
