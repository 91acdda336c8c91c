import { hasStatus } from '~/api/errors';
import type { SqlExecutor } from '~/db/connection';
import { hasItem, type OutboxItem } from '~/db/outbox';
import { listRecordsById } from '~/db/recordQueries';
import type { OwnRecord, ServerRecord } from '~/db/recordTypes';
import { revertToServerCopy, storeServerCopy, storeTombstone } from '~/db/recordWrites';

import { enqueueDeletion } from '../recordQueue';
import type { SendResult, SyncContext, WriteContext } from '../types';

/** Resolves to the record as `item` saved it, or null when a newer edit has replaced the item. */
export function getEditedRecord(
  { database }: SyncContext,
  item: OutboxItem,
): Promise<OwnRecord | null> {
  return database.transaction(async (transaction) => {
    if (!(await hasItem(transaction, item.id))) return null;
    const [record] = await listRecordsById(transaction, item.accountId, [item.targetId]);
    return record ?? null;
  });
}

async function storeAcknowledgement(db: SqlExecutor, item: OutboxItem, record: ServerRecord) {
  // The account may have been erased while the request was in progress.
  const [storedRecord] = await listRecordsById(db, item.accountId, [item.targetId]);
  if (!storedRecord) return;
  await storeServerCopy(db, item.accountId, record);
  // The change feed may already have brought a newer version than this response.
  await revertToServerCopy(db, item.targetId);
}

/** Sends an edit with `putRecord`, which resolves to the server's current version. */
export async function sendEdit(
  item: OutboxItem,
  putRecord: () => Promise<ServerRecord>,
): Promise<SendResult> {
  try {
    const record = await putRecord();
    return { isComplete: true, commit: (db) => storeAcknowledgement(db, item, record) };
  } catch (error) {
    if (!hasStatus(error, 410)) throw error;
    // Storing the tombstone fails the item and keeps its content for "save as new".
    return { isComplete: false, commit: (db) => storeTombstone(db, item.targetId) };
  }
}

export async function discardEdit(context: WriteContext, item: OutboxItem): Promise<void> {
  const [record] = await listRecordsById(context.transaction, item.accountId, [item.targetId]);
  // Without an acknowledgement the server may still have the record, if only the response was lost.
  if (record && !record.serverCopy) await enqueueDeletion(context, record, 0);
  else await revertToServerCopy(context.transaction, item.targetId);
}
