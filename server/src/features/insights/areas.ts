import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { assertValidGeometry, GEOMETRY_PROBLEMS } from '../../geometry/assertValidGeometry.js';
import { ApiError, type ProblemCode } from '../../http/problems.js';
import { limits } from '../../limits.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { InsightsArea, InsightsInput } from './schemas.js';

/** The outline deviates by at most this share of the area's diagonal. */
const OUTLINE_TOLERANCE = 1 / 600;

/** What `resolveArea` can throw. */
export const AREA_PROBLEMS: ProblemCode[] = [
  'not_found',
  'area_without_outline',
  ...GEOMETRY_PROBLEMS,
];

/** Unlike the geography type, this projection takes a drawn edge of 180° or more. */
const EQUAL_AREA_SRID = 6933;

export interface ResolvedArea {
  description: InsightsArea;
  /** The full geometry, as an SQL constant that PostGIS prepares once per query. */
  geometry: Sql;
}

const columnsWithoutSource = sql`'{}'::jsonb AS local_names, NULL AS state_name, NULL AS source,
  NULL AS licence, false AS is_sample`;

/** Returns null for a row without a polygon, and throws `not_found` without a row. */
async function describeArea(database: Queryable, source: Sql): Promise<ResolvedArea | null> {
  const row = await queryOptionalRow<InsightsArea & { polygonHex: string | null }>(
    database,
    sql`SELECT kind, name, local_names AS "localNames", state_name AS "stateName", source, licence,
          is_sample AS "isSample",
          ST_Area(ST_Transform(ST_Segmentize(geometry, 1), ${EQUAL_AREA_SRID}::integer)) / 1e6
            AS "areaKm2",
          ST_AsGeoJSON(ST_Multi(ST_Simplify(
            geometry, ST_Length(ST_BoundingDiagonal(geometry)) * ${OUTLINE_TOLERANCE}, true
          )), 6)::json AS outline,
          CASE WHEN ST_Dimension(geometry) = 2 THEN geometry END AS "polygonHex"
        FROM (${source}) AS area`,
  );
  if (!row) throw new ApiError('not_found', 'No visible area or project has the given id');
  const { polygonHex, ...description } = row;
  return polygonHex === null ? null : { description, geometry: sql`${polygonHex}::geometry` };
}

export function findProjectArea(database: Queryable, viewer: Viewer, projectId?: string) {
  return describeArea(
    database,
    sql`SELECT 'project' AS kind, name, area AS geometry, ${columnsWithoutSource}
        FROM projects WHERE id = ${projectId} AND id = ANY (${viewer?.projectIds ?? []})`,
  );
}

async function findRequestedArea(database: Queryable, viewer: Viewer, input: InsightsInput) {
  if (input.areaId) {
    return describeArea(
      database,
      sql`SELECT * FROM areas WHERE id = ${input.areaId} AND NOT is_deleted`,
    );
  }
  if (input.areaGeo) {
    await assertValidGeometry(database, input.areaGeo, limits.drawnGeometryVertices);
    return describeArea(
      database,
      sql`SELECT 'drawn' AS kind, NULL AS name, ${columnsWithoutSource},
            ST_GeomFromGeoJSON(${JSON.stringify(input.areaGeo)}) AS geometry`,
    );
  }
  return findProjectArea(database, viewer, input.projectId);
}

export async function resolveArea(database: Queryable, viewer: Viewer, input: InsightsInput) {
  const area = await findRequestedArea(database, viewer, input);
  if (!area) {
    throw new ApiError('area_without_outline', 'areaId or projectId must refer to a polygon');
  }
  return area;
}
