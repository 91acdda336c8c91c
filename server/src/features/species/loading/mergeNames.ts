import type pg from 'pg';
import sql from 'sql-template-tag';
import { MODEL_SOURCE } from '../sources.js';
import type { IncomingName, SpeciesIds } from './types.js';

const isSameLanguage = sql`
  stored.species_id = incoming.species_id AND stored.language = incoming.language`;

/**
 * Adds and updates local names, except in a species' languages that a curator has edited. A sourced
 * preferred name displaces any other; a model-labelled one is preferred only where there is none.
 */
export async function mergeNames(
  transaction: pg.ClientBase,
  names: IncomingName[],
  ids: SpeciesIds,
): Promise<void> {
  const rows = names.map((row) => ({ ...row, id: ids.get(row.scientificName) }));
  await transaction.query(sql`
    CREATE TEMPORARY TABLE incoming_names AS
    SELECT id AS species_id, language, name, "isPreferred" AS is_preferred, input.source,
           input.licence
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS input (id text, language text, name text, "isPreferred" boolean, source text, licence text)
    JOIN species USING (id)
    WHERE 'names:' || language <> ALL (curator_fields)`);
  await transaction.query('ANALYZE incoming_names');

  await deleteWithdrawnNames(transaction);

  await transaction.query(sql`
    UPDATE species_names AS stored SET is_preferred = false
    FROM incoming_names AS incoming
    WHERE ${isSameLanguage} AND stored.name <> incoming.name AND stored.is_preferred
      AND incoming.is_preferred AND incoming.source <> ${MODEL_SOURCE}`);

  await transaction.query(sql`
    INSERT INTO species_names AS stored (species_id, language, name, is_preferred, source, licence)
    SELECT species_id, language, name,
           is_preferred AND NOT EXISTS (
             SELECT FROM species_names AS stored WHERE ${isSameLanguage} AND stored.is_preferred),
           source, licence
    FROM incoming_names AS incoming
    ON CONFLICT (species_id, language, name) DO UPDATE
    SET is_preferred = stored.is_preferred OR excluded.is_preferred,
        source = CASE excluded.source WHEN ${MODEL_SOURCE} THEN stored.source
                 ELSE excluded.source END,
        licence = CASE excluded.source WHEN ${MODEL_SOURCE} THEN stored.licence
                  ELSE excluded.licence END
    WHERE excluded.is_preferred
       OR excluded.source <> ${MODEL_SOURCE}
          AND (stored.source, stored.licence) IS DISTINCT FROM (excluded.source, excluded.licence)`);

  await transaction.query('DROP TABLE incoming_names');
}

/** Deletes the names that an incoming source used to list and no longer does. */
async function deleteWithdrawnNames(transaction: pg.ClientBase): Promise<void> {
  await transaction.query(sql`
    DELETE FROM species_names AS stored USING species
    WHERE species.id = stored.species_id AND 'names:' || language <> ALL (curator_fields)
      AND stored.source IN (SELECT source FROM incoming_names WHERE source <> ${MODEL_SOURCE})
      AND NOT EXISTS (
        SELECT FROM incoming_names AS incoming
        WHERE ${isSameLanguage} AND stored.name = incoming.name)`);
}
