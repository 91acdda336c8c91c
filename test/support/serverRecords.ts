import type { Schemas } from '~/api/schemas';

import { getResponseBody, type TestAccount } from './testServer';

/** Reads everything that the server holds for `account`, without a phone's sync code. */
export async function listServerObservations({
  api,
}: Pick<TestAccount, 'api'>): Promise<Schemas['OwnObservation'][]> {
  const changes: Schemas['Change'][] = [];
  for (let since = 0, hasMore = true; hasMore;) {
    const page = await getResponseBody(
      api.GET('/changes', { params: { query: { since, limit: 200 } } }),
    );
    changes.push(...page.items);
    ({ nextVersion: since, hasMore } = page);
  }
  return changes.flatMap((change) => (change.kind === 'observation' && change.record) || []);
}
