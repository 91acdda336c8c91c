// At coarse zoom public records are counted from a roll-up where the filter allows,
// and all records, the viewer's own included, are grouped by their public position.
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { buildFilterCondition, isTaxonGroup } from '../../visibility/filters.js';
import { listScopes, selectVisiblePosition, type Scope } from '../../visibility/scopes.js';
import {
  BASE_SHIFT,
  coverBoundingBox,
  getGridBounds,
  listCellIds,
  type CellTotal,
  type Grid,
} from './grid.js';
import { splitPeriod } from './periods.js';
import type { MapRequest } from './request.js';
import type { MapPoint } from './schemas.js';

// The level of cell_counts that is broken down by group and month. BASE_SHIFT has only totals.
const BREAKDOWN_SHIFT = 18;
// The level of cell_counts that is broken down by month alone.
const MONTH_SHIFT = 19;
// The cells of species_cell_counts.
const SPECIES_SHIFT = 20;
const ALL_MONTHS = [0];

export function listCoarseCells(database: Queryable, request: MapRequest): Promise<CellTotal[]> {
  const parts = listScopes(request.viewer, 'public').flatMap((scope) =>
    selectScopeTotals(request, scope),
  );
  return queryRows<CellTotal>(
    database,
    sql`SELECT x, y, sum(count)::bigint AS count,
               sum(lng_sum)::bigint AS "lngSum", sum(lat_sum)::bigint AS "latSum"
        FROM (${join(parts, ' UNION ALL ')}) AS parts (x, y, count, lng_sum, lat_sum)
        GROUP BY x, y HAVING sum(count) > 0 ORDER BY x, y`,
  );
}

/** Each of `cells` holds one record, so its sums are that record's public position. */
export async function listPoints(database: Queryable, request: MapRequest, cells: CellTotal[]) {
  if (cells.length === 0) return [];
  const { viewer, filter } = request;
  const { lngE6, latE6, isRounded } = selectVisiblePosition(viewer);
  const scopeConditions = listScopes(viewer, 'public').map(
    (scope) => sql`(${buildFilterCondition(viewer, scope, filter)})`,
  );
  // OFFSET 0 keeps the planner from replacing the index look-up per cell with a join.
  return queryRows<MapPoint>(
    database,
    sql`SELECT o.id, ${latE6} / 1e6::float8 AS lat, ${lngE6} / 1e6::float8 AS lng,
               (SELECT name FROM taxon_groups WHERE id = o.group_id) AS "group",
               ${isRounded} AS "isObscured"
        FROM unnest(${cells.map((cell) => cell.lngSum)}::integer[],
                    ${cells.map((cell) => cell.latSum)}::integer[]) AS cells (lng_e6, lat_e6),
          LATERAL (
            SELECT * FROM observations
            WHERE public_location && ST_Point(lng_e6 / 1e6::float8, lat_e6 / 1e6::float8, 4326)
              AND public_lng_e6 = lng_e6 AND public_lat_e6 = lat_e6
            OFFSET 0
          ) AS o
        WHERE ${join(scopeConditions, ' OR ')}`,
  );
}

function selectScopeTotals(request: MapRequest, scope: Scope): Sql[] {
  const { grid, filter, now } = request;
  const { from, to, season, taxon, projectId } = filter;
  const hasPeriod = Boolean(from ?? to ?? season);
  const rowTotals = [selectRowTotals(request, scope)];

  if (scope.name !== 'public' || projectId) return rowTotals;
  if (taxon && !isTaxonGroup(taxon)) {
    return grid.shift >= SPECIES_SHIFT && !hasPeriod
      ? [selectSpeciesTotals(grid, taxon)]
      : rowTotals;
  }
  if (grid.shift < BREAKDOWN_SHIFT) {
    return hasPeriod || taxon ? rowTotals : [selectGroupTotals(request, BASE_SHIFT, ALL_MONTHS)];
  }
  if (!hasPeriod) return [selectGroupTotals(request, BREAKDOWN_SHIFT, ALL_MONTHS)];

  const { wholeMonths, partialMonths } = splitPeriod(filter, now);
  const shift = grid.shift >= MONTH_SHIFT && !taxon ? MONTH_SHIFT : BREAKDOWN_SHIFT;
  return [
    selectGroupTotals(request, shift, wholeMonths),
    ...partialMonths.map((days) =>
      selectRowTotals({ ...request, filter: { ...filter, ...days } }, scope),
    ),
  ];
}

function selectGroupTotals({ grid, filter }: MapRequest, shift: number, months: number[]): Sql {
  const groupId = filter.taxon
    ? sql`(SELECT id FROM taxon_groups WHERE name = ${filter.taxon})`
    : sql`0`;
  const condition = sql`
    cell_shift = ${shift} AND group_id = ${groupId} AND observed_month = ANY (${months})`;
  return selectRollUpTotals(grid, { table: sql`cell_counts`, shift, condition });
}

function selectSpeciesTotals(grid: Grid, speciesId: string): Sql {
  return selectRollUpTotals(grid, {
    table: sql`species_cell_counts`,
    shift: SPECIES_SHIFT,
    condition: sql`species_key = (SELECT species_key FROM species WHERE id = ${speciesId})`,
  });
}

function selectRollUpTotals(
  grid: Grid,
  rollUp: { table: Sql; shift: number; condition: Sql },
): Sql {
  const { table, shift, condition } = rollUp;
  const { minX, minY, maxX, maxY } = coverBoundingBox(getGridBounds(grid), shift);
  return sql`
    SELECT cell_x >> ${grid.shift - shift}, cell_y >> ${grid.shift - shift},
           sum(row_count), sum(lng_sum), sum(lat_sum)
    FROM ${table}
    WHERE ${condition}
      AND cell_x BETWEEN ${minX} AND ${maxX} AND cell_y BETWEEN ${minY} AND ${maxY}
    GROUP BY 1, 2`;
}

function selectRowTotals({ viewer, grid, filter }: MapRequest, scope: Scope): Sql {
  const { lngE6, latE6 } = scope;
  const bbox = getGridBounds(grid);
  // A larger viewport has too many cells to list, and the species or day index serves it better.
  const indexCondition =
    scope.name === 'public' && grid.shift < BREAKDOWN_SHIFT
      ? sql`AND o.cell_id = ANY (${listCellIds(bbox)})`
      : empty;
  return sql`
    SELECT ${lngE6} >> ${grid.shift}, ${latE6} >> ${grid.shift},
           count(*), sum(${lngE6}), sum(${latE6})
    FROM observations AS o
    WHERE ${buildFilterCondition(viewer, scope, { ...filter, bbox })} ${indexCondition}
    GROUP BY 1, 2`;
}
