import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { selectBounds } from '../../geometry/fragments.js';
import { publicScope } from '../../visibility/scopes.js';
import type { SpeciesRange } from './schemas.js';

/** `range` is an aggregate that returns origin, geometry, source and licence. */
function findRange(database: Queryable, range: Sql) {
  return queryOptionalRow<SpeciesRange>(
    database,
    sql`WITH range AS MATERIALIZED (${range})
        SELECT origin, ST_AsGeoJSON(ST_Multi(geometry), 4)::json AS geometry,
          ${selectBounds(sql`geometry`)} AS bbox, source, licence
        FROM range WHERE geometry IS NOT NULL`,
  );
}

export function findStoredRange(database: Queryable, speciesKey: number) {
  return findRange(
    database,
    sql`
      SELECT CASE WHEN bool_or(is_sample) THEN 'sample' ELSE 'sourced' END AS origin,
        -- A union is slow, and needed only where the catalogue merges several of the source's species.
        CASE count(*) WHEN 1 THEN (array_agg(geometry))[1] ELSE ST_UnaryUnion(ST_Collect(geometry)) END
          AS geometry,
        string_agg(DISTINCT source, '; ') AS source,
        string_agg(DISTINCT licence, '; ') AS licence
      FROM species_ranges
      WHERE scientific_name IN (
        SELECT scientific_name FROM species WHERE species_key = ${speciesKey}
        UNION ALL
        SELECT synonym FROM species_synonyms JOIN species ON id = species_id
        WHERE species_key = ${speciesKey})`,
  );
}

/** The union of the 0.5° cells that hold the species' open records at their public positions. */
export function deriveRange(database: Queryable, speciesKey: number) {
  return findRange(
    database,
    sql`
      SELECT 'derived' AS origin, NULL AS source, NULL AS licence,
        ST_Simplify(ST_Union(ST_MakeEnvelope(west, south, west + 0.5, south + 0.5, 4326)), 0)
          AS geometry
      FROM (
        SELECT DISTINCT least(floor(${publicScope.lngE6} / 5e5::float8) / 2, 179.5) AS west,
          least(floor(${publicScope.latE6} / 5e5::float8) / 2, 89.5) AS south
        FROM observations AS o
        WHERE o.species_key = ${speciesKey} AND ${publicScope.condition}
      ) AS cells`,
  );
}
