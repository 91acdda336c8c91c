import { getCurrentAccountId } from '~/db/accounts';
import type { Database } from '~/db/connection';
import { deleteItem, findItem } from '~/db/outbox';
import { getOwnAnnotation, getOwnObservation } from '~/db/recordQueries';
import type { AnnotationFields, ObservationFields, RecordPhoto } from '~/db/recordTypes';

import type { RunWrite } from './createWriteRunner';
import { enqueueDeletion, enqueueEdit } from './recordQueue';

export const UNDO_DURATION_MS = 6_000;

/** Lets a tap in the last moment of the Undo offer arrive before the deletion is sent. */
const UNDO_MARGIN_MS = 1_000;

export const DELETION_DELAY_MS = UNDO_DURATION_MS + UNDO_MARGIN_MS;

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
