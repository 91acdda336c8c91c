import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { KNOWN_SOURCES } from '../species/sources.js';
import type { Credit } from './schemas.js';

/** Every source in use. `species` counts species, their categories and their synonyms. */
export function listSpeciesCredits(database: Queryable): Promise<Credit[]> {
  const knownSources = Object.entries(KNOWN_SOURCES).map(([source, [credit, licence]]) => ({
    source,
    credit,
    licence,
  }));
  return queryRows<Credit>(
    database,
    sql`WITH known AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(knownSources)})
            AS (source text, credit text, licence text)
        ), uses AS (
          SELECT 'species' AS topic, source, licence FROM species
          UNION ALL
          SELECT 'species', status_source, known.licence
          FROM species LEFT JOIN known ON known.source = status_source
          WHERE status_source <> species.source
          UNION ALL
          SELECT 'species', source, licence FROM species_synonyms
          UNION ALL
          SELECT 'local_names', source, licence FROM species_names
        )
        SELECT topic, coalesce(known.credit, uses.source) AS source, uses.licence,
               count(*) AS "rowCount"
        FROM uses LEFT JOIN known USING (source)
        GROUP BY 1, 2, 3
        ORDER BY topic DESC, count(*) DESC, 2`,
  );
}

export function listGeographyCredits(database: Queryable): Promise<Credit[]> {
  return queryRows<Credit>(
    database,
    sql`SELECT topic, source, licence, count(*) AS "rowCount"
        FROM (
          SELECT kind AS topic, source, licence FROM areas WHERE NOT is_deleted
          UNION ALL
          SELECT 'range', source, licence FROM species_ranges
        ) AS uses
        GROUP BY topic, source, licence
        ORDER BY topic, count(*) DESC, source`,
  );
}
