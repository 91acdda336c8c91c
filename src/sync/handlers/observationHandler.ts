import omit from 'lodash/omit';
import uniq from 'lodash/uniq';

import { ApiError } from '~/api/errors';
import type { SqlExecutor } from '~/db/connection';
import { type OutboxItem, setHasUploads } from '~/db/outbox';
import { setMediaKey } from '~/db/photoFiles';
import { type OwnObservation, RECORD_STATE_MEMBERS, type RecordPhoto } from '~/db/recordTypes';
import { updatePhotos } from '~/db/recordWrites';

import { OutboxError } from '../retrySchedule';
import type { OutboxHandler, SendResult, SyncContext } from '../types';
import { discardEdit, getEditedRecord, sendEdit } from './sendEdit';

async function updatePhotoKeys(
  db: SqlExecutor,
  recordId: string,
  update?: (photos: RecordPhoto[]) => RecordPhoto[],
) {
  const photos = await updatePhotos(db, recordId, update);
  await setHasUploads(
    db,
    recordId,
    photos.some((photo) => photo.key === null),
  );
}

async function uploadPhoto(
  { api, files }: SyncContext,
  recordId: string,
  { path }: RecordPhoto,
): Promise<SendResult> {
  if (!path || !(await files.hasFile(path))) throw new OutboxError('photo_missing', false);
  const fileUri = files.getUri(path);
  const { byteLength } = await files.readBytes(fileUri);
  const key = await api.uploadPhoto(fileUri, byteLength);
  return {
    isComplete: false,
    async commit(transaction) {
      await setMediaKey(transaction, path, key);
      await updatePhotoKeys(transaction, recordId);
    },
  };
}

/** Marks the photos that the server no longer has as not uploaded. */
async function clearPhotoKeys(db: SqlExecutor, record: OwnObservation, unknownKeys: string[]) {
  const isUnknown = ({ key }: RecordPhoto) => key !== null && unknownKeys.includes(key);
  for (const { path } of record.photos.filter(isUnknown)) {
    if (path) await setMediaKey(db, path, null);
  }
  await updatePhotoKeys(db, record.id, (photos) =>
    photos.map((photo) => (isUnknown(photo) ? { path: photo.path, key: null } : photo)),
  );
}

async function putObservation(context: SyncContext, item: OutboxItem, record: OwnObservation) {
  // The server gives identical files one key.
  const photoKeys = uniq(record.photos.flatMap((photo) => photo.key ?? []));
  const body = {
    ...omit(record, RECORD_STATE_MEMBERS),
    updatedAt: record.updatedAt,
    editId: item.id,
    photoKeys,
  };
  try {
    const fields = await context.api.request((client) =>
      client.PUT('/observations/{id}', { params: { path: { id: record.id } }, body }),
    );
    return { kind: record.kind, fields };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'unknown_photo_key') throw error;
    const unknownKeys = photoKeys.filter((_, index) => error.fields.includes(`photoKeys.${index}`));
    await context.database.transaction((db) => clearPhotoKeys(db, record, unknownKeys));
    throw new OutboxError(error.code, true);
  }
}

/** Sends one photo per step and the record last, so an interruption repeats at most one request. */
export const observationHandler: OutboxHandler = {
  isAllowedForVisitors: false,
  discard: discardEdit,

  async send(context, item) {
    const record = await getEditedRecord(context, item);
    if (record?.kind !== 'observation') return { isComplete: true };
    const unsentPhoto = record.photos.find((photo) => photo.key === null);
    if (unsentPhoto) return uploadPhoto(context, record.id, unsentPhoto);
    return sendEdit(item, () => putObservation(context, item, record));
  },
};
