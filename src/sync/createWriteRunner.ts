import type { Adapters } from '~/adapters/types';
import { getCurrentAccountId } from '~/db/accounts';
import type { Database } from '~/db/connection';

import type { WriteContext } from './types';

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
