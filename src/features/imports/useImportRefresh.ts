import { useQuery } from '@tanstack/react-query';

import { apiLimits } from '~/api/generated/limits';
import { getCurrentAccountId } from '~/db/accounts';
import type { Database } from '~/db/connection';
import { storeServerImport } from '~/db/imports';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';
import type { SyncAccount } from '~/sync/types';

async function pullImports({ api, accountId }: SyncAccount, database: Database): Promise<null> {
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: apiLimits.pageSize };
    const page = await api.request((client) => client.GET('/imports', { params: { query } }));
    await database.transaction(async (transaction) => {
      if ((await getCurrentAccountId(transaction)) !== accountId) return;
      for (const summary of page.items) await storeServerImport(transaction, accountId, summary);
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return null;
}

/** Copies the imports that the account made or undid on other phones into SQLite. */
export function useImportRefresh(): void {
  const { database, session } = useServices();
  useQuery({
    queryKey: ['importRefresh'],
    queryFn: () => pullImports(session.store.getState(), database),
    enabled: useSession().status === 'signedIn',
    meta: { isPersisted: false },
  });
}
