import type { QueryState } from '@tanstack/react-query';

import { listCachedQueries } from '~/db/cachedQueries';
import type { SqlExecutor } from '~/db/connection';

import { getStorageKey } from './createQueryClient';

const MAX_RESPONSE_COUNT = 20;

/**
 * The latest saved responses whose query key is `queryName` followed by parameters. The query
 * client restores a response only when its key is requested, so it cannot list them.
 */
export async function listSavedResponses<Data>(
  db: SqlExecutor,
  accountId: string,
  queryName: string,
): Promise<Data[]> {
  const keyPrefix = getStorageKey(`[${JSON.stringify(queryName)},`);
  const rows = await listCachedQueries(db, accountId, keyPrefix, MAX_RESPONSE_COUNT);
  return rows.flatMap(({ value }) => {
    const { state }: { state: QueryState<Data> } = JSON.parse(value);
    return state.data ?? [];
  });
}
