import type { Queryable } from '../../src/db/pool.js';
import { matchSpeciesNames } from '../../src/features/species/matchNames.js';

/** One entry per name: the species id, or undefined for an unmatched or ambiguous name. */
export async function matchSpeciesIds(database: Queryable, names: string[]) {
  const matches = await matchSpeciesNames(database, names);
  return matches.map((match) =>
    match.outcome === 'matched' ? match.candidates[0]?.id : undefined,
  );
}
