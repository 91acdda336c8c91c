import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryOptionalRow } from '../db/queries.js';
import type { Geometry } from './schemas.js';

export interface GeometryDefect {
  /** The index of the geometry in the checked list. */
  index: number;
  isSelfIntersection: boolean;
  /** PostGIS's reason with its position, such as `Self-intersection[77.5 12.5]`. */
  reason: string;
}

/** Returns the first geometry that breaks the OGC validity rules, which spatial queries rely on. */
export async function findGeometryDefect(
  database: Queryable,
  geometries: Geometry[],
): Promise<GeometryDefect | undefined> {
  const texts = geometries.map((geometry) => JSON.stringify(geometry));
  const defect = await queryOptionalRow<{ index: number; reason: string }>(
    database,
    sql`SELECT ordinality::int - 1 AS index, ST_IsValidReason(geometry) AS reason
     FROM unnest(${texts}::text[]) WITH ORDINALITY AS geojson, ST_GeomFromGeoJSON(geojson) AS geometry
     WHERE NOT ST_IsValid(geometry, 0)
     LIMIT 1`,
  );
  return defect && { ...defect, isSelfIntersection: /self-intersection/i.test(defect.reason) };
}
