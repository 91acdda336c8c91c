import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import type { ObservationInput } from '../observations/schemas.js';

/**
 * An edit of a copy that predates an identification still carries the species that it replaced.
 * Returns that edit with the stored species and blur instead, and any other edit unchanged.
 */
export async function keepIdentification(
  transaction: Queryable,
  observationId: string,
  edit: ObservationInput,
): Promise<ObservationInput> {
  const stored = await queryOptionalRow<{ speciesId: string; blurLocation: boolean }>(
    transaction,
    sql`SELECT species.id AS "speciesId", blur_location AS "blurLocation"
        FROM observations JOIN species USING (species_key)
        WHERE observations.id = ${observationId} AND EXISTS (
          SELECT FROM identifications
          LEFT JOIN species AS replaced ON replaced.species_key = replaced_species_key
          WHERE observation_id = ${observationId} AND ordinal > ${edit.identificationCount ?? 0}
            AND replaced.id IS NOT DISTINCT FROM ${edit.speciesId})`,
  );
  if (!stored) return edit;
  const blurLocation = edit.blurLocation || stored.blurLocation;
  return { ...edit, speciesId: stored.speciesId, blurLocation };
}
