import type { Schemas } from '~/api/schemas';
import { getChangeVersion, getCurrentAccountId, setChangeVersion } from '~/db/accounts';
import type { SqlExecutor } from '~/db/connection';
import { storeServerCopy, storeTombstone } from '~/db/recordWrites';

import type { SyncContext } from './types';

const CHANGE_PAGE_SIZE = 200;

/** A page is about 250 KB before compression, which takes most of a minute at 40 kbit/s. */
const CHANGE_PAGE_TIMEOUT_MS = 90_000;

function storeChange(db: SqlExecutor, accountId: string, change: Schemas['Change']) {
  if (!change.record) return storeTombstone(db, change.id);
  // The identical branches let TypeScript pair each `kind` with its `fields`.
  return change.kind === 'observation'
    ? storeServerCopy(db, accountId, { kind: change.kind, fields: change.record })
    : storeServerCopy(db, accountId, { kind: change.kind, fields: change.record });
}

/**
 * Applies the account's changes since the last pull, and resolves to their number. Each page commits
 * with its version, so an interrupted pull resumes. Only a tombstone ever removes a record.
 */
export async function pullChanges({ api, database, accountId }: SyncContext): Promise<number> {
  let changeCount = 0;
  let hasMore = true;
  while (hasMore) {
    const query = { since: await getChangeVersion(database, accountId), limit: CHANGE_PAGE_SIZE };
    const page = await api.request((client) => client.GET('/changes', { params: { query } }), {
      timeoutMs: CHANGE_PAGE_TIMEOUT_MS,
    });
    if (page.items.length === 0) break;

    hasMore = await database.transaction(async (transaction) => {
      if ((await getCurrentAccountId(transaction)) !== accountId) return false;
      for (const change of page.items) await storeChange(transaction, accountId, change);
      await setChangeVersion(transaction, accountId, page.nextVersion);
      return page.hasMore;
    });
    changeCount += page.items.length;
  }
  return changeCount;
}
