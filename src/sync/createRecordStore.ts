import omit from 'lodash/omit';

import type { Adapters } from '~/adapters/types';
import { getCurrentAccountId } from '~/db/accounts';
import type { Database } from '~/db/connection';
import { deleteDraft } from '~/db/drafts';
import { deleteItem, enqueueItem, findItem } from '~/db/outbox';
import { getOwnAnnotation, getOwnObservation } from '~/db/recordQueries';
import type {
  AnnotationFields,
  ObservationFields,
  OwnRecord,
  RecordEdit,
  RecordPhoto,
} from '~/db/recordTypes';
import { RECORD_STATE_MEMBERS } from '~/db/recordTypes';
import { storeEdit } from '~/db/recordWrites';

import type { WriteContext } from './types';

export const UNDO_DURATION_MS = 6_000;

/** Lets a tap in the last moment of the Undo offer arrive before the deletion is sent. */
const UNDO_MARGIN_MS = 1_000;

export const DELETION_DELAY_MS = UNDO_DURATION_MS + UNDO_MARGIN_MS;

export type RunWrite = <Result>(
  write: (context: WriteContext) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs a write as the current account, then calls `onCommit`. */
export function createWriteRunner(
  { clock, ids }: Pick<Adapters, 'clock' | 'ids'>,
  database: Database,
  onCommit: () => void,
): RunWrite {
  return async (write) => {
    const result = await database.transaction(async (transaction) =>
      write({ clock, ids, transaction, accountId: await getCurrentAccountId(transaction) }),
    );
    onCommit();
    return result;
  };
}

/** The inverse of saving: separates what the user entered from the record's sync state. */
export function toRecordEdit(record: OwnRecord): RecordEdit {
  const { id, photos } = record;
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

export type RecordStore = ReturnType<typeof createRecordStore>;

/** The current account's own records. Each write commits locally and never waits for the network. */
export function createRecordStore(database: Database, runWrite: RunWrite) {
  return {
    saveObservation({
      id,
      photos,
      ...fields
    }: ObservationFields & { id: string; photos: readonly RecordPhoto[] }): Promise<void> {
      return runWrite((context) =>
        enqueueEdit(context, { kind: 'observation', id, photos, fields }),
      );
    },

    saveAnnotation({ id, ...fields }: AnnotationFields & { id: string }): Promise<void> {
      return runWrite((context) =>
        enqueueEdit(context, { kind: 'annotation', id, photos: [], fields }),
      );
    },

    getObservation: async (id: string) =>
      getOwnObservation(database, await getCurrentAccountId(database), id),

    getAnnotation: async (id: string) =>
      getOwnAnnotation(database, await getCurrentAccountId(database), id),

    /** Hides the record at once. Nothing is sent or removed until `DELETION_DELAY_MS` has passed. */
    deleteRecord(id: string): Promise<void> {
      return runWrite(async (context) => {
        const { transaction, accountId } = context;
        const record =
          (await getOwnObservation(transaction, accountId, id)) ??
          (await getOwnAnnotation(transaction, accountId, id));
        if (record) await enqueueDeletion(context, record, DELETION_DELAY_MS);
      });
    },

    /** Restores the record with its unsent edit and photos. Resolves to false when it is too late. */
    undoDeletion(id: string): Promise<boolean> {
      return runWrite(async ({ transaction, clock }) => {
        const item = await findItem(transaction, id, 'deletion');
        if (!item?.dueAt || item.failureCount > 0) return false;
        return item.dueAt > clock.now().getTime() && deleteItem(transaction, item.id);
      });
    },
  };
}
