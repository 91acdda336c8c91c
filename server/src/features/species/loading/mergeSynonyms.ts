import type pg from 'pg';
import sql from 'sql-template-tag';
import type { IncomingSynonym, SpeciesIds } from './types.js';

/** Adds and updates synonyms, and deletes those that an incoming source no longer lists. */
export async function mergeSynonyms(
  transaction: pg.ClientBase,
  synonyms: IncomingSynonym[],
  ids: SpeciesIds,
): Promise<void> {
  const rows = synonyms.map(({ scientificName, ...row }) => ({
    ...row,
    species_id: ids.get(scientificName),
  }));
  await transaction.query(sql`
    CREATE TEMPORARY TABLE incoming_synonyms AS
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS (synonym text, species_id text, source text, licence text)`);

  await transaction.query(`
    ANALYZE incoming_synonyms;

    DELETE FROM species_synonyms AS stored
    WHERE source IN (SELECT source FROM incoming_synonyms)
      AND NOT EXISTS (SELECT FROM incoming_synonyms WHERE synonym = stored.synonym);

    INSERT INTO species_synonyms (synonym, species_id, source, licence)
    SELECT synonym, species_id, source, licence FROM incoming_synonyms
    EXCEPT
    SELECT synonym, species_id, source, licence FROM species_synonyms
    ON CONFLICT (synonym) DO UPDATE
    SET (species_id, source, licence) = (excluded.species_id, excluded.source, excluded.licence);

    DROP TABLE incoming_synonyms`);
}
