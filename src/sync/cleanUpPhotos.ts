import type { Database } from '~/db/connection';
import {
  deletePhotoFileRow,
  listDraftPhotoPaths,
  listPhotoFileUsages,
  markPhotoEvicted,
} from '~/db/photoFiles';
import { PHOTO_DIRECTORY } from '~/db/recordTypes';
import { updatePhotos } from '~/db/recordWrites';

import type { SyncContext } from './types';

/** The newest uploaded photos stay on the phone up to this size, so that they show offline. */
export const MAX_SYNCED_PHOTO_BYTES = 50_000_000;

/** A younger file that nothing refers to may belong to a form that has not saved its draft yet. */
export const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;

interface StoredPhoto {
  sizeBytes: number;
  isOld: boolean;
}

/** Deletes the rows of the files that may be deleted, and resolves to their paths. */
function unregisterUnusedFiles(database: Database, storedPhotos: Map<string, StoredPhoto>) {
  return database.transaction(async (transaction) => {
    const draftPaths = new Set(await listDraftPhotoPaths(transaction));
    const usages = await listPhotoFileUsages(transaction);
    const registeredPaths = new Set(usages.map(({ path }) => path));
    const deletablePaths = [...storedPhotos]
      .filter(([path, { isOld }]) => isOld && !registeredPaths.has(path) && !draftPaths.has(path))
      .map(([path]) => path);

    let syncedBytes = 0;
    for (const { path, recordId, usage } of usages) {
      if (usage === 'unsent' || draftPaths.has(path)) continue;
      if (usage === 'unused') {
        await deletePhotoFileRow(transaction, path);
      } else {
        syncedBytes += storedPhotos.get(path)?.sizeBytes ?? 0;
        if (storedPhotos.has(path) && syncedBytes <= MAX_SYNCED_PHOTO_BYTES) continue;
        await markPhotoEvicted(transaction, path);
        await updatePhotos(transaction, recordId);
      }
      deletablePaths.push(path);
    }
    return deletablePaths;
  });
}

/**
 * Deletes photo files that no record or draft uses, and the oldest copies of uploaded photos.
 * The files of an unsent record always stay.
 */
export async function cleanUpPhotos({
  database,
  files,
  clock,
}: Pick<SyncContext, 'database' | 'files' | 'clock'>): Promise<void> {
  const now = clock.now().getTime();
  const storedPhotos = new Map(
    (await files.listFiles(PHOTO_DIRECTORY)).map(({ path, sizeBytes, modifiedAt }) => [
      path,
      { sizeBytes, isOld: now - modifiedAt.getTime() > MIN_ORPHAN_AGE_MS },
    ]),
  );
  for (const path of await unregisterUnusedFiles(database, storedPhotos))
    await files.deleteFile(path);
}
