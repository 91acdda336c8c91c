import type { Schemas } from '~/api/schemas';
import {
  getOwnImport,
  insertQueuedImport,
  isImportAttempted,
  markImportUndone,
  type SkippedRows,
} from '~/db/imports';
import { deleteItem, enqueueItem, findItem } from '~/db/outbox';

import type { WriteContext } from './types';

function enqueueImportItem(context: WriteContext, kind: 'import' | 'importUndo', importId: string) {
  return enqueueItem(context.transaction, {
    id: context.ids.createUuid(),
    accountId: context.accountId,
    kind,
    targetId: importId,
    createdAt: context.clock.now().getTime(),
  });
}

export async function enqueueImport(
  context: WriteContext,
  request: Schemas['ImportInput'],
  skipped: SkippedRows,
): Promise<void> {
  const { transaction, accountId, clock } = context;
  await insertQueuedImport(transaction, accountId, clock.now().getTime(), request, skipped);
  await enqueueImportItem(context, 'import', request.id);
}

/** A queued import is dropped at once. The server is told only if a request may have reached it. */
export async function enqueueImportUndo(context: WriteContext, importId: string): Promise<void> {
  const { transaction, accountId } = context;
  const ownImport = await getOwnImport(transaction, accountId, importId);
  if (!ownImport) return;
  const importItem = await findItem(transaction, importId, 'import');
  if (importItem) await deleteItem(transaction, importItem.id);
  if (ownImport.state === 'queued') await markImportUndone(transaction, importId);
  if (await isImportAttempted(transaction, importId)) {
    await enqueueImportItem(context, 'importUndo', importId);
  }
}
