import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../../db/pool.js';
import { queryOptionalRow, queryRow } from '../../../db/queries.js';
import { createSpeciesId } from '../../species/loading/assignSpeciesIds.js';
import { speciesColumns } from '../../species/queries.js';
import type { NameLanguage, Species } from '../../species/schemas.js';
import { MODEL_SOURCE } from '../../species/sources.js';
import type { NewSpecies } from './schemas.js';

const CURATOR_SOURCE = 'curator';

/** An entry of `species.curator_fields`, which loaders leave alone. */
export type CuratorField = 'classification' | 'status' | 'sensitive' | `names:${NameLanguage}`;

export function findEditableSpecies(database: Queryable, id: string) {
  return queryOptionalRow<Species>(
    database,
    sql`SELECT ${speciesColumns} FROM species WHERE id = ${id}`,
  );
}

/** Finds the species that has `scientificName` as its name, or else as a synonym. */
export async function findNameHolderId(database: Queryable, scientificName: string) {
  const { id } = await queryRow<{ id: string | null }>(
    database,
    sql`SELECT coalesce(
          (SELECT id FROM species WHERE scientific_name = ${scientificName}),
          (SELECT species_id FROM species_synonyms WHERE synonym = ${scientificName})) AS id`,
  );
  return id;
}

/** Inserts an unevaluated species without names. A renamed species may hold its plain id. */
export async function insertSpecies(database: Queryable, species: NewSpecies): Promise<Species> {
  const plainId = createSpeciesId(species.scientificName);
  let id = plainId;
  for (let suffix = 2; await findEditableSpecies(database, id); suffix++) {
    id = `${plainId}-${suffix}`;
  }
  return queryRow<Species>(
    database,
    sql`INSERT INTO species (id, scientific_name, kingdom, group_id, source, curator_fields)
        SELECT ${id}, ${species.scientificName}, ${species.kingdom}, id, ${CURATOR_SOURCE},
               '{classification}'
        FROM taxon_groups WHERE name = ${species.group}
        RETURNING ${speciesColumns}`,
  );
}

/** One statement, so that the species is never unprotected between its category and its mark. */
export async function updateSpecies(
  database: Queryable,
  species: Omit<Species, 'localNames'>,
  changedFields: CuratorField[],
): Promise<void> {
  await database.query(sql`
    UPDATE species SET
      scientific_name = ${species.scientificName}, kingdom = ${species.kingdom},
      group_id = (SELECT id FROM taxon_groups WHERE name = ${species.group}),
      family = ${species.family}, status = ${species.status}, is_sensitive = ${species.isSensitive},
      ${changedFields.includes('status') ? sql`status_source = ${CURATOR_SOURCE},` : empty}
      curator_fields = ARRAY(SELECT DISTINCT unnest(curator_fields || ${changedFields}::text[]))
    WHERE id = ${species.id}`);
}

/** Search, imports and ranges find a renamed species through its former name. */
export async function recordRename(
  database: Queryable,
  { id, scientificName: formerName }: Species,
  newName: string,
): Promise<void> {
  await database.query(sql`DELETE FROM species_synonyms WHERE synonym = ${newName}`);
  await database.query(sql`
    INSERT INTO species_synonyms (synonym, species_id, source)
    VALUES (${formerName}, ${id}, ${CURATOR_SOURCE})
    ON CONFLICT (synonym) DO UPDATE
    SET species_id = excluded.species_id, source = excluded.source, licence = NULL`);
}

/** A replaced name stays searchable when it comes from a published source. */
export async function setDisplayedName(
  database: Queryable,
  speciesId: string,
  language: NameLanguage,
  name: string | null,
): Promise<void> {
  const isDisplayed = sql`species_id = ${speciesId} AND language = ${language} AND is_preferred`;
  const isUnsourced = sql`source IN (${CURATOR_SOURCE}, ${MODEL_SOURCE})`;
  await database.query(
    sql`DELETE FROM species_names WHERE ${isDisplayed} ${name ? sql`AND ${isUnsourced}` : empty}`,
  );
  if (!name) return;
  await database.query(sql`UPDATE species_names SET is_preferred = false WHERE ${isDisplayed}`);
  await database.query(sql`
    INSERT INTO species_names (species_id, language, name, is_preferred, source)
    VALUES (${speciesId}, ${language}, ${name}, true, ${CURATOR_SOURCE})
    ON CONFLICT (species_id, language, name) DO UPDATE
    SET is_preferred = true, source = excluded.source, licence = NULL`);
}
