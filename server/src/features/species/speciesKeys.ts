import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';

export async function findSpeciesKey(database: Queryable, speciesId: string) {
  const species = await queryOptionalRow<{ speciesKey: number }>(
    database,
    sql`SELECT species_key AS "speciesKey" FROM species WHERE id = ${speciesId}`,
  );
  return species?.speciesKey;
}

export async function resolveSpeciesKey(database: Queryable, speciesId: string | null) {
  if (speciesId === null) return null;
  const speciesKey = await findSpeciesKey(database, speciesId);
  if (speciesKey === undefined) {
    throw new ApiError('unknown_species', `speciesId ${speciesId} is not in the catalogue`);
  }
  return speciesKey;
}
