import type { Queryable } from '../../db/pool.js';

/** Serialises the writes of curators and loaders. Readers and foreign keys are not blocked. */
export async function lockSpeciesTable(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE species IN SHARE ROW EXCLUSIVE MODE');
}
