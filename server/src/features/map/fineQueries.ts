// At fine zoom every record in the viewport is read, and the viewer's own are at their exact position.
import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { buildFilterCondition, buildLocationIndexCondition } from '../../visibility/filters.js';
import { listScopes, type Scope } from '../../visibility/scopes.js';
import { getGridBounds, listCellIds, type CellTotal } from './grid.js';
import type { MapRequest } from './request.js';
import type { MapPoint } from './schemas.js';

// Below this, a viewport is so much smaller than a cell_id that the GiST index reads fewer rows.
const MIN_CELL_INDEX_SHIFT = 12;

/** `id` and `group` describe the cell only when it holds one record. */
interface FineCell extends CellTotal, Pick<MapPoint, 'id' | 'group'> {
  isSinglePosition: boolean;
  isObscured: boolean;
}

export function listFineCells(database: Queryable, request: MapRequest): Promise<FineCell[]> {
  const { viewer, grid } = request;
  const scopeQueries = listScopes(viewer, 'exact').map((scope) => selectRecords(request, scope));
  return queryRows<FineCell>(
    database,
    sql`SELECT lng_e6 >> ${grid.shift} AS x, lat_e6 >> ${grid.shift} AS y,
               count(*), sum(lng_e6) AS "lngSum", sum(lat_e6) AS "latSum",
               min(lng_e6) = max(lng_e6) AND min(lat_e6) = max(lat_e6) AS "isSinglePosition",
               bool_and(is_rounded) AS "isObscured", (array_agg(id))[1] AS id,
               (SELECT name FROM taxon_groups WHERE id = min(group_id)) AS "group"
        FROM (${join(scopeQueries, ' UNION ALL ')}) AS records
        GROUP BY x, y ORDER BY x, y`,
  );
}

function selectRecords({ viewer, grid, filter }: MapRequest, scope: Scope): Sql {
  const bbox = getGridBounds(grid);
  const indexCondition =
    scope.name === 'public' && grid.shift >= MIN_CELL_INDEX_SHIFT
      ? sql`o.cell_id = ANY (${listCellIds(bbox)})`
      : buildLocationIndexCondition(scope, bbox);
  return sql`
    SELECT o.id, o.group_id, ${scope.lngE6} AS lng_e6, ${scope.latE6} AS lat_e6,
           o.is_obscured AND ${!scope.isExact} AS is_rounded
    FROM observations AS o
    WHERE ${buildFilterCondition(viewer, scope, { ...filter, bbox })} AND ${indexCondition}`;
}
