import type { Clock } from '~/adapters/clock/types';
import { getCurrentAccountId } from '~/db/accounts';
import type { Database } from '~/db/connection';
import { deleteDraft, getDraft, saveDraft } from '~/db/drafts';

/** The current account's unfinished forms, keyed `<record kind>:new` or `<record kind>:<id>`. */
export function createDrafts(database: Database, clock: Clock) {
  return {
    save: (key: string, value: unknown, photoPaths: readonly string[] = []): Promise<void> =>
      database.transaction(async (transaction) => {
        const draft = { key, value, photoPaths, updatedAt: clock.now().getTime() };
        await saveDraft(transaction, await getCurrentAccountId(transaction), draft);
      }),

    /** Resolves to the saved JSON, or null. */
    get: (key: string): Promise<unknown> =>
      database.transaction(async (transaction) => {
        const draft = await getDraft(transaction, await getCurrentAccountId(transaction), key);
        return draft?.value ?? null;
      }),

    delete: (key: string): Promise<void> =>
      database.transaction(async (transaction) => {
        await deleteDraft(transaction, await getCurrentAccountId(transaction), key);
      }),
  };
}
