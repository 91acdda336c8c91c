import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import {
  speciesSchema,
  type CatalogueSpecies,
  type Species,
  type SpeciesListQuery,
} from './schemas.js';
import { MODEL_SOURCE } from './sources.js';

/** The fields of a `Species`, selected from the table `species`. */
export const speciesColumns = sql`
  species.id, species.scientific_name AS "scientificName", species.kingdom,
  (SELECT name FROM taxon_groups WHERE id = species.group_id) AS "group",
  species.family, species.status, species.is_sensitive AS "isSensitive",
  (SELECT coalesce(json_object_agg(language, name ORDER BY language), '{}') FROM species_names
   WHERE species_id = species.id AND is_preferred) AS "localNames"`;

// Sources repeat a name with other capitals or hyphens, so one spelling of each is kept.
// COLLATE "C" makes the order, and with it a page's version, the same in every database.
const catalogueColumns = sql`${speciesColumns},
  (SELECT coalesce(json_object_agg(language, names ORDER BY language), '{}')
   FROM (
     SELECT language, array_agg(name ORDER BY name COLLATE "C") AS names
     FROM (
       SELECT language, min(name COLLATE "C") AS name FROM species_names
       WHERE species_id = species.id
       GROUP BY language, normalized_name HAVING NOT bool_or(is_preferred)
     ) AS spellings
     GROUP BY language
   ) AS languages) AS "otherNames",
  ARRAY(SELECT language FROM species_names
        WHERE species_id = species.id AND is_preferred AND source = ${MODEL_SOURCE}
        ORDER BY language) AS "modelLabelledLanguages",
  ARRAY(SELECT synonym FROM species_synonyms WHERE species_id = species.id
        ORDER BY synonym COLLATE "C") AS synonyms,
  species.is_seed AS "isSeed"`;

export function listCatalogueSpecies(database: Queryable, firstKey: number, lastKey: number) {
  return queryRows<CatalogueSpecies>(
    database,
    sql`SELECT ${catalogueColumns} FROM species
        WHERE species_key BETWEEN ${firstKey} AND ${lastKey} ORDER BY species_key`,
  );
}

export function findSpecies(database: Queryable, id: string) {
  return queryOptionalRow<
    CatalogueSpecies & { speciesKey: number; source: string; licence: string | null }
  >(
    database,
    sql`SELECT ${catalogueColumns}, species_key AS "speciesKey", source, licence
        FROM species WHERE id = ${id}`,
  );
}

/** Rank 0 is a whole displayed name, 1 another whole name, and 2 the start of any word. */
function selectMatches(text: string) {
  const normalizedText = sql`normalize_species_name(${text})`;
  return sql`
    SELECT species_id, min(CASE WHEN name <> ${normalizedText} THEN 2
                                WHEN is_preferred THEN 0 ELSE 1 END) AS match_rank
    FROM (
      SELECT species_id, normalized_name AS name, is_preferred FROM species_names
      UNION ALL
      SELECT id, ' ' || lower(replace(scientific_name, '-', ' ')), true FROM species
      UNION ALL
      SELECT species_id, ${normalizedText}, false FROM species_synonyms
      WHERE synonym = upper(left(${text}, 1)) || lower(substr(${text}, 2))
    ) AS names
    WHERE ${normalizedText} <> '' AND strpos(name, ${normalizedText}) > 0
    GROUP BY species_id`;
}

/** Lists the best matches of `q` first, seed species before others, and then by id. */
export async function listSpecies(
  database: Queryable,
  { q, group, cursor, limit }: SpeciesListQuery,
) {
  const matches = q ? selectMatches(q) : sql`SELECT id AS species_id, 0 AS match_rank FROM species`;
  const rank = sql`match_rank * 2 + (NOT is_seed)::integer`;
  const rows = await queryRows<Species & { rank: number }>(
    database,
    sql`SELECT ${speciesColumns}, rank
        FROM (
          SELECT species.*, ${rank} AS rank
          FROM (${matches}) AS matches JOIN species ON species.id = species_id
          WHERE true
            ${group ? sql`AND group_id = (SELECT id FROM taxon_groups WHERE name = ${group})` : empty}
            ${cursor ? sql`AND (${rank}, id) > (${cursor[0]}, ${cursor[1]})` : empty}
          ORDER BY rank, id LIMIT ${limit + 1}
        ) AS species
        ORDER BY rank, id`,
  );
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.rank, row.id]);
  // Parsing drops `rank`.
  return { items: items.map((row) => speciesSchema.parse(row)), nextCursor };
}
