import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import type { AreaGeometry } from '../../geometry/schemas.js';

export interface RangeRow {
  scientificName: string;
  geometry: AreaGeometry;
  source: string;
  licence: string;
  isSample?: boolean;
}

/** Inserts or updates ranges by name, except those a curator has edited. Returns the row count. */
export async function saveRanges(database: Queryable, ranges: RangeRow[]): Promise<number> {
  const { rowCount } = await database.query(sql`
    INSERT INTO species_ranges (scientific_name, geometry, source, licence, is_sample)
    SELECT "scientificName", ST_Multi(ST_GeomFromGeoJSON(geometry)), source, licence,
      coalesce("isSample", false)
    FROM json_to_recordset(${JSON.stringify(ranges)})
      AS range ("scientificName" text, geometry text, source text, licence text, "isSample" boolean)
    ON CONFLICT (scientific_name) DO UPDATE SET
      geometry = excluded.geometry, source = excluded.source, licence = excluded.licence,
      is_sample = excluded.is_sample
    WHERE NOT species_ranges.is_curator_edited`);
  return rowCount ?? 0;
}
