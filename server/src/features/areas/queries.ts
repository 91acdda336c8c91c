import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { makeEnvelope, selectBounds } from '../../geometry/fragments.js';
import { buildSearchCondition } from '../../lib/buildSearchCondition.js';
import type { BoundingBox } from '../../lib/coordinates.js';
import { normalizeSearchText } from '../../lib/searchText.js';
import { FULL_DETAIL, getDetailLevel, type DetailLevel } from './detailLevels.js';
import type { Area, AreaKind, AreaSummary } from './schemas.js';

export const areaSummaryColumns = sql`
  id, kind, name, local_names AS "localNames", zone_type AS "zoneType", designation,
  state_name AS "stateName", color, round(area_km2::numeric, 2)::float8 AS "areaKm2",
  ${selectBounds(sql`geometry`)} AS bbox, is_sample AS "isSample"`;

function selectAreas({ geometryColumn, decimalCount }: DetailLevel): Sql {
  // Simplification collapses an area that is narrower than its tolerance to NULL.
  return sql`
    SELECT ${areaSummaryColumns}, source, licence,
      ST_AsGeoJSON(coalesce(${raw(geometryColumn)}, geometry), ${decimalCount})::json AS geometry
    FROM areas WHERE NOT is_deleted`;
}

/** Ordered largest first, so that a map draws a nested area above the one that holds it. */
export function listAreasInViewport(
  database: Queryable,
  { kind, bbox, zoom }: { kind: AreaKind; bbox: BoundingBox; zoom: number },
): Promise<Area[]> {
  const detailLevel = getDetailLevel(zoom);
  return queryRows<Area>(
    database,
    sql`${selectAreas(detailLevel)}
      AND kind = ${kind} AND ST_Intersects(geometry, ${makeEnvelope(bbox)})
      AND coalesce(area_km2, 0) >= ${detailLevel.minimumAreaKm2}
      ORDER BY area_km2 DESC NULLS LAST, id`,
  );
}

/** Not simplified, because neighbours that are simplified separately no longer share a border. */
export function listStates(database: Queryable): Promise<Area[]> {
  return queryRows<Area>(database, sql`${selectAreas(FULL_DETAIL)} AND kind = 'state' ORDER BY id`);
}

export function findArea(database: Queryable, id: string): Promise<Area | undefined> {
  return queryOptionalRow<Area>(database, sql`${selectAreas(FULL_DETAIL)} AND id = ${id}`);
}

/** Exact names come first, then names that start with `q`. The table is small enough to scan. */
export function searchAreas(
  database: Queryable,
  { q, kind, limit }: { q: string; kind?: AreaKind; limit: number },
): Promise<AreaSummary[]> {
  const text = normalizeSearchText(q);
  return queryRows<AreaSummary>(
    database,
    sql`
      SELECT ${areaSummaryColumns} FROM areas
      WHERE NOT is_deleted AND ${buildSearchCondition(q)}
        ${kind ? sql`AND kind = ${kind}` : empty}
      ORDER BY
        search_text LIKE ${`%|${text}|%`} DESC,
        search_text LIKE ${`%|${text}%`} DESC,
        area_km2 DESC NULLS LAST, id
      LIMIT ${limit}`,
  );
}

export function listAreasAtPoint(
  database: Queryable,
  { lat, lng }: { lat: number; lng: number },
): Promise<AreaSummary[]> {
  return queryRows<AreaSummary>(
    database,
    sql`
      SELECT ${areaSummaryColumns} FROM areas
      WHERE NOT is_deleted AND ST_Intersects(geometry, ST_Point(${lng}, ${lat}, 4326))
      ORDER BY area_km2 NULLS FIRST, id`,
  );
}
