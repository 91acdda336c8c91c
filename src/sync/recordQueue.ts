import omit from 'lodash/omit';

import { deleteDraft } from '~/db/drafts';
import { enqueueItem } from '~/db/outbox';
import { type OwnRecord, RECORD_STATE_MEMBERS, type RecordEdit } from '~/db/recordTypes';
import { storeEdit } from '~/db/recordWrites';

import type { WriteContext } from './types';

/** The inverse of saving: separates what the user entered from the record's sync state. */
export function toRecordEdit(record: OwnRecord): RecordEdit {
  const { id, photos } = record;
  // The identical branches let TypeScript pair each `kind` with its `fields`.
  return record.kind === 'observation'
    ? { kind: record.kind, id, photos, fields: omit(record, RECORD_STATE_MEMBERS) }
    : { kind: record.kind, id, photos, fields: omit(record, RECORD_STATE_MEMBERS) };
}

/** Stores the edit and its outbox item. `minUpdatedAt` raises its stamp above another version's. */
export async function enqueueEdit(context: WriteContext, edit: RecordEdit, minUpdatedAt = 0) {
  const { transaction, accountId, clock, ids } = context;
  const now = clock.now().getTime();
  const photos = await storeEdit(transaction, accountId, edit, Math.max(now, minUpdatedAt));
  await enqueueItem(transaction, {
    id: ids.createUuid(),
    accountId,
    kind: edit.kind,
    targetId: edit.id,
    hasUploads: photos.some((photo) => photo.key === null),
    createdAt: now,
  });
}

export async function enqueueDeletion(
  { transaction, accountId, clock, ids }: WriteContext,
  record: Pick<OwnRecord, 'id' | 'kind'>,
  delayMs: number,
) {
  const now = clock.now().getTime();
  await enqueueItem(transaction, {
    id: ids.createUuid(),
    accountId,
    kind: 'deletion',
    targetId: record.id,
    payload: record.kind,
    createdAt: now,
    dueAt: now + delayMs,
  });
  await deleteDraft(transaction, accountId, `${record.kind}:${record.id}`);
}
