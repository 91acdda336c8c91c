import type { Files } from '~/adapters/files/types';
import { deleteItem, hasItem, type OutboxItem, resetItems } from '~/db/outbox';
import { listRecordsById } from '~/db/recordQueries';
import type { OwnRecord, RecordPhoto } from '~/db/recordTypes';
import { purgeRecord } from '~/db/recordWrites';
import { listItemsWithErrors } from '~/db/syncQueue';

import type { RunWrite } from './createWriteRunner';
import { outboxHandlers } from './handlers';
import { enqueueEdit, toRecordEdit } from './recordQueue';
import type { WriteContext } from './types';

/** What the user can do about a failed item, besides discarding it. */
export type Resolution = 'retry' | 'applyAgain' | 'saveAsNew' | 'sendWithoutPhoto';

const RESOLUTIONS_BY_ERROR_CODE: Record<string, Resolution> = {
  edit_conflict: 'applyAgain',
  record_deleted: 'saveAsNew',
  photo_missing: 'sendWithoutPhoto',
  invalid_photo: 'sendWithoutPhoto',
  photo_too_large: 'sendWithoutPhoto',
};

export function getResolution({ errorCode }: Pick<OutboxItem, 'errorCode'>): Resolution {
  return RESOLUTIONS_BY_ERROR_CODE[errorCode ?? ''] ?? 'retry';
}

/** The Sync Queue's actions. Each does nothing if its item has been sent or replaced meanwhile. */
export function createQueueActions(files: Files, runWrite: RunWrite) {
  function writeRecord(
    item: OutboxItem,
    write: (context: WriteContext, record: OwnRecord) => Promise<void>,
  ) {
    return runWrite(async (context) => {
      const [record] = await listRecordsById(context.transaction, context.accountId, [
        item.targetId,
      ]);
      if (record && (await hasItem(context.transaction, item.id))) await write(context, record);
    });
  }

  async function listStoredPhotos(photos: readonly RecordPhoto[]): Promise<RecordPhoto[]> {
    const storedPhotos = [];
    for (const { path } of photos) {
      if (path && (await files.hasFile(path))) storedPhotos.push({ path, key: null });
    }
    return storedPhotos;
  }

  return {
    retry: (item: OutboxItem) => runWrite(({ transaction }) => resetItems(transaction, [item.id])),

    /** Leaves out the items that need a decision, since they would only fail again. */
    retryAll: () =>
      runWrite(async ({ transaction, accountId }) => {
        const items = await listItemsWithErrors(transaction, accountId);
        const retryableItems = items.filter((item) => getResolution(item) === 'retry');
        await resetItems(
          transaction,
          retryableItems.map((item) => item.id),
        );
      }),

    /** Sends an edit that lost to another device's, stamped later than the version that won. */
    applyAgain: (item: OutboxItem) =>
      writeRecord(item, (context, record) => {
        const serverUpdatedAt = Date.parse(record.serverCopy?.updatedAt ?? record.updatedAt);
        return enqueueEdit(context, toRecordEdit(record), serverUpdatedAt + 1);
      }),

    /** The server has purged the deleted record's photos, so only those on the phone are kept. */
    saveAsNew: (item: OutboxItem) =>
      writeRecord(item, async (context, record) => {
        const photos = await listStoredPhotos(record.photos);
        await enqueueEdit(context, {
          ...toRecordEdit(record),
          id: context.ids.createUuid(),
          photos,
        });
        await purgeRecord(context.transaction, record.id);
      }),

    /** Photos are uploaded in order, so the first without a key is the one that failed. */
    sendWithoutPhoto: (item: OutboxItem) =>
      writeRecord(item, (context, record) => {
        const failedPhoto = record.photos.find((photo) => photo.key === null);
        const photos = record.photos.filter((photo) => photo !== failedPhoto);
        return enqueueEdit(context, { ...toRecordEdit(record), photos });
      }),

    /** An edit returns to the server's copy, a new record is deleted, a deletion is cancelled. */
    discard: (item: OutboxItem) =>
      runWrite(async (context) => {
        const { transaction } = context;
        if (!(await deleteItem(transaction, item.id))) return;
        await outboxHandlers[item.kind].discard?.(context, item);
      }),
  };
}
