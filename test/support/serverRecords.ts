import type { Schemas } from '~/api/schemas';

import { getResponseBody, type TestAccount } from './testServer';

type Account = Pick<TestAccount, 'api'>;

/** Reads everything that the server holds for an account, without a phone's sync code. */
async function listChanges({ api }: Account): Promise<Schemas['Change'][]> {
  const changes: Schemas['Change'][] = [];
  for (let since = 0, hasMore = true; hasMore;) {
    const page = await getResponseBody(
      api.GET('/changes', { params: { query: { since, limit: 200 } } }),
    );
    changes.push(...page.items);
    ({ nextVersion: since, hasMore } = page);
  }
  return changes;
}

export async function listServerRecords(account: Account) {
  return (await listChanges(account)).flatMap((change) => change.record ?? []);
}

export async function listServerObservations(
  account: Account,
): Promise<Schemas['OwnObservation'][]> {
  const changes = await listChanges(account);
  return changes.flatMap((change) => (change.kind === 'observation' && change.record) || []);
}
