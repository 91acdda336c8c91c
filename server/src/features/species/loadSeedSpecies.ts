import type pg from 'pg';
import sql from 'sql-template-tag';
import { withTransaction } from '../../db/transaction.js';
import { mergeNames } from './loading/mergeNames.js';
import { mergeSpecies } from './loading/mergeSpecies.js';
import { readSeedList } from './seedList.js';

/** Loads data/seed_species.csv. It is repeatable, and leaves sourced and curated values alone. */
export async function loadSeedSpecies(pool: pg.Pool): Promise<void> {
  const { species, names } = await readSeedList();
  await withTransaction(pool, async (transaction) => {
    const ids = await mergeSpecies(transaction, species);
    await mergeNames(transaction, names, ids);
    await transaction.query(
      sql`UPDATE species SET is_seed = true WHERE id = ANY (${[...ids.values()]}) AND NOT is_seed`,
    );
  });
}
