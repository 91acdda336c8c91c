import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { buildFilterCondition } from '../../visibility/filters.js';
import { publicScope } from '../../visibility/scopes.js';
import { listCountedScopes } from '../../visibility/statistics.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { ResolvedArea } from './areas.js';
import { listCellBatches, type CellBatch } from './cells.js';
import type { Period } from './periods.js';
import type { InsightsInput } from './schemas.js';

/** The records that a set of figures counts. */
export interface Selection extends Period {
  viewer: Viewer;
  area: ResolvedArea;
  cellBatches: CellBatch[];
  taxon: InsightsInput['taxon'];
}

/** Equals `public_location`, from the columns that the covering indexes hold. */
export const publicPoint = sql`
  ST_Point(o.public_lng_e6 / 1e6::float8, o.public_lat_e6 / 1e6::float8, 4326)`;

export async function createSelection(
  database: Queryable,
  viewer: Viewer,
  area: ResolvedArea,
  { from, to, taxon }: InsightsInput,
): Promise<Selection> {
  const cellBatches = await listCellBatches(database, area.geometry);
  return { viewer, area, from, to, taxon, cellBatches };
}

/** A query for `columns` of the selected records, which it calls `o`. */
export function selectRecords(selection: Selection, columns: Sql): Sql {
  const interiorIds = selection.cellBatches.flatMap((batch) => batch.interiorIds);
  const boundaryIds = selection.cellBatches.flatMap((batch) => batch.boundaryIds);
  return join(
    [
      sql`SELECT ${columns} FROM observations AS o
          WHERE ${buildCellCondition(selection, interiorIds)}`,
      selectBoundaryRecords(selection, columns, boundaryIds),
      ...selectProjectRecords(selection, columns),
    ],
    ' UNION ALL ',
  );
}

/** The open records of the cells that lie inside the area. */
export function selectBoundaryRecords(selection: Selection, columns: Sql, cellIds: number[]): Sql {
  return selectRecordsInArea(selection, columns, buildCellCondition(selection, cellIds));
}

/** No query for a viewer without projects. */
export function selectProjectRecords(selection: Selection, columns: Sql): Sql[] {
  const { viewer, from, to, taxon } = selection;
  return listCountedScopes(viewer)
    .filter((scope) => scope.name === 'project')
    .map((scope) => buildFilterCondition(viewer, scope, { from, to, taxon }))
    .map((condition) => selectRecordsInArea(selection, columns, condition));
}

function buildCellCondition({ viewer, from, to, taxon }: Selection, cellIds: number[]): Sql {
  return sql`${buildFilterCondition(viewer, publicScope, { from, to, taxon })}
             AND o.cell_id = ANY (${cellIds})`;
}

/** A point on the boundary is inside. */
function selectRecordsInArea({ area }: Selection, columns: Sql, condition: Sql): Sql {
  // Without OFFSET 0, the planner pays for the geometry test by starting workers on the table.
  return sql`
    SELECT ${columns} FROM (SELECT * FROM observations AS o WHERE ${condition} OFFSET 0) AS o
    WHERE ST_Intersects(${area.geometry}, ${publicPoint})`;
}
