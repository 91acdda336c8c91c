import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import {
  buildFilterCondition,
  buildLocationIndexCondition,
  isTaxonGroup,
} from '../../visibility/filters.js';
import { listScopes, type Scope } from '../../visibility/scopes.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { ObservationFilter } from '../observations/schemas.js';
import { coverBoundingBox, getGridBounds, isFineGrid, listCellIds, type Grid } from './grid.js';
import { splitPeriod } from './periods.js';
import type { MapPoint } from './schemas.js';

// The two levels of cell_counts: the first has every group and month, the second only totals.
const FILTERED_ROLL_UP_SHIFT = 18;
const TOTAL_ROLL_UP_SHIFT = 16;
// Below this, a viewport is so much smaller than a cell_id that the GiST index reads fewer rows.
const MIN_CELL_INDEX_SHIFT = 12;

export interface MapRequest {
  viewer: Viewer;
  grid: Grid;
  filter: Omit<ObservationFilter, 'bbox'>;
  now: Date;
}

export interface CellTotal {
  x: number;
  y: number;
  count: number;
  lngSum: number;
  latSum: number;
  /** Whether all records share one position. Always false at the zooms of the roll-up. */
  isSinglePosition: boolean;
  /** Whether all records are at rounded positions. Always false at the zooms of the roll-up. */
  isObscured: boolean;
}

export function listCellTotals(database: Queryable, request: MapRequest): Promise<CellTotal[]> {
  const parts = listMapScopes(request).flatMap((scope) => selectScopeTotals(request, scope));
  const isFineZoom = isFineGrid(request.grid);
  return queryRows<CellTotal>(
    database,
    sql`SELECT x, y, sum(count)::bigint AS count,
               sum(lng_sum)::bigint AS "lngSum", sum(lat_sum)::bigint AS "latSum",
               ${isFineZoom} AND min(min_position) = max(max_position) AS "isSinglePosition",
               ${isFineZoom} AND bool_and(is_obscured) AS "isObscured"
        FROM (${join(parts, ' UNION ALL ')})
          AS parts (x, y, count, lng_sum, lat_sum, min_position, max_position, is_obscured)
        GROUP BY x, y HAVING sum(count) > 0 ORDER BY x, y`,
  );
}

/** Finds the record of each cell in `cells`, all of which hold exactly one. */
export function listPoints(database: Queryable, request: MapRequest, cells: CellTotal[]) {
  const { viewer, filter } = request;
  const positions = sql`
    unnest(${cells.map((cell) => cell.lngSum)}::integer[],
           ${cells.map((cell) => cell.latSum)}::integer[]) AS cells (lng_e6, lat_e6)`;
  const ownerId = viewer?.id ?? null;

  const parts = listMapScopes(request).map((scope) => {
    const isAtPosition = sql`${scope.lngE6} = lng_e6 AND ${scope.latE6} = lat_e6`;
    const condition = buildFilterCondition(viewer, scope, filter);
    // OFFSET 0 keeps the planner from replacing the index look-up per cell with a join.
    return scope.name === 'public'
      ? sql`SELECT o.* FROM ${positions}, LATERAL (
              SELECT * FROM observations AS o
              WHERE o.public_location && ST_Point(lng_e6 / 1e6::float8, lat_e6 / 1e6::float8, 4326)
              OFFSET 0) AS o
            WHERE ${isAtPosition} AND ${condition}`
      : sql`SELECT o.* FROM ${positions} JOIN observations AS o ON ${isAtPosition}
            WHERE ${condition}`;
  });
  return queryRows<MapPoint>(
    database,
    sql`SELECT o.id,
               CASE WHEN user_id = ${ownerId} THEN round(lat * 1e6) ELSE public_lat_e6 END / 1e6 AS lat,
               CASE WHEN user_id = ${ownerId} THEN round(lng * 1e6) ELSE public_lng_e6 END / 1e6 AS lng,
               (SELECT name FROM taxon_groups WHERE id = group_id) AS "group",
               is_obscured AND (user_id = ${ownerId}) IS NOT TRUE AS "isObscured"
        FROM (${join(parts, ' UNION ALL ')}) AS o ORDER BY lng, lat, id`,
  );
}

/** The roll-up holds public positions, so own records are clustered exactly only at fine zoom. */
function listMapScopes({ viewer, grid }: MapRequest): Scope[] {
  return listScopes(viewer, isFineGrid(grid) ? 'exact' : 'public');
}

function selectScopeTotals(request: MapRequest, scope: Scope): Sql[] {
  const { grid, filter, now } = request;
  const { from, to, season, taxon, projectId } = filter;
  const hasPeriod = Boolean(from ?? to ?? season);
  const rollUpShift = hasPeriod || taxon ? FILTERED_ROLL_UP_SHIFT : TOTAL_ROLL_UP_SHIFT;
  const canUseRollUp =
    scope.name === 'public' &&
    grid.shift >= rollUpShift &&
    !projectId &&
    (!taxon || isTaxonGroup(taxon));

  if (!canUseRollUp) return [selectRowTotals(request, scope)];
  if (!hasPeriod) return [selectRollUpTotals(request, [0])];

  const { wholeMonths, partialMonths } = splitPeriod(filter, now);
  return [
    selectRollUpTotals(request, wholeMonths),
    ...partialMonths.map((days) =>
      selectRowTotals({ ...request, filter: { ...filter, ...days } }, scope),
    ),
  ];
}

function selectRollUpTotals({ grid, filter }: MapRequest, months: number[]): Sql {
  const shift = grid.shift >= FILTERED_ROLL_UP_SHIFT ? FILTERED_ROLL_UP_SHIFT : TOTAL_ROLL_UP_SHIFT;
  const { minX, minY, maxX, maxY } = coverBoundingBox(getGridBounds(grid), shift);
  const groupId = filter.taxon
    ? sql`(SELECT id FROM taxon_groups WHERE name = ${filter.taxon})`
    : sql`0`;
  return sql`
    SELECT cell_x >> ${grid.shift - shift}, cell_y >> ${grid.shift - shift},
           sum(row_count), sum(lng_sum), sum(lat_sum), 0::bigint, 0::bigint, false
    FROM cell_counts
    WHERE cell_shift = ${shift} AND group_id = ${groupId} AND observed_month = ANY (${months})
      AND cell_x BETWEEN ${minX} AND ${maxX} AND cell_y BETWEEN ${minY} AND ${maxY}
    GROUP BY 1, 2`;
}

function selectRowTotals({ viewer, grid, filter }: MapRequest, scope: Scope): Sql {
  const { lngE6, latE6 } = scope;
  const bbox = getGridBounds(grid);
  // One number per position, so that min = max means that the records coincide.
  const position = sql`(${lngE6}::bigint << 32) + ${latE6}`;
  const fineZoomColumns = isFineGrid(grid)
    ? sql`min(${position}), max(${position}), bool_and(o.is_obscured) AND ${!scope.isExact}`
    : sql`0::bigint, 0::bigint, false`;
  return sql`
    SELECT ${lngE6} >> ${grid.shift}, ${latE6} >> ${grid.shift},
           count(*), sum(${lngE6}), sum(${latE6}), ${fineZoomColumns}
    FROM observations AS o
    WHERE ${buildFilterCondition(viewer, scope, { ...filter, bbox })}
      AND ${buildIndexCondition(grid, scope)}
    GROUP BY 1, 2`;
}

/** Never changes the result; it only offers the planner the spatial index that suits the zoom. */
function buildIndexCondition(grid: Grid, scope: Scope): Sql {
  const bbox = getGridBounds(grid);
  if (grid.shift < MIN_CELL_INDEX_SHIFT) return buildLocationIndexCondition(scope, bbox);
  return scope.name === 'public' && grid.shift < FILTERED_ROLL_UP_SHIFT
    ? sql`o.cell_id = ANY (${listCellIds(bbox)})`
    : sql`true`;
}
