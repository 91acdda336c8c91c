import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow } from '../../db/queries.js';
import { buildFilterCondition } from '../../visibility/filters.js';
import { publicScope } from '../../visibility/scopes.js';
import { listCountedScopes } from '../../visibility/statistics.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { ResolvedArea } from './areas.js';
import type { Period } from './periods.js';
import type { InsightsInput } from './schemas.js';

// By default a query has two workers besides its own process.
const PARALLEL_PART_COUNT = 3;
// With fewer records, starting workers costs more than it saves.
const MIN_PARALLEL_ROW_COUNT = 100_000;

/** The `cell_id` of every grid cell of the area that has public records. */
interface AreaCells {
  interiorIds: number[];
  boundaryIds: number[];
  /** The public records of all periods in the interior cells. */
  interiorRowCount: number;
}

/** The records that a set of figures counts. */
export interface Selection extends Period {
  viewer: Viewer;
  area: ResolvedArea;
  cells: AreaCells;
  taxon: InsightsInput['taxon'];
}

/** Equals `public_location`, from the columns that the covering indexes hold. */
export const publicPoint = sql`
  ST_Point(o.public_lng_e6 / 1e6::float8, o.public_lat_e6 / 1e6::float8, 4326)`;

/** The cells of 2^`shift` microdegrees that have public records and lie in the area's bounding box. */
function selectOccupiedCells(geometry: Sql, shift: number): Sql {
  const bits = raw(String(shift));
  const getIndex = (degrees: Sql) => sql`(${degrees} * 1e6)::integer >> ${bits}`;
  const getDegrees = (index: Sql) => sql`((${index}) << ${bits}) / 1e6::float8`;
  return sql`
    SELECT cell_x, cell_y, row_count,
           ST_MakeEnvelope(${getDegrees(sql`cell_x`)}, ${getDegrees(sql`cell_y`)},
             ${getDegrees(sql`cell_x + 1`)}, ${getDegrees(sql`cell_y + 1`)}, 4326) AS envelope
    FROM cell_counts, Box3D(${geometry}) AS box
    WHERE cell_shift = ${bits} AND group_id = 0 AND observed_month = 0 AND row_count > 0
      AND cell_x BETWEEN ${getIndex(sql`ST_XMin(box)`)} AND ${getIndex(sql`ST_XMax(box)`)}
      AND cell_y BETWEEN ${getIndex(sql`ST_YMin(box)`)} AND ${getIndex(sql`ST_YMax(box)`)}`;
}

/**
 * Starts from the map's roll-up, so that the work is bounded by the data, not by the area. Blocks of
 * 4 × 4 cells are tested first, and single cells only in the blocks that the outline crosses.
 */
function classifyCells(database: Queryable, { geometry }: ResolvedArea) {
  const isInBlock = (condition: Sql) =>
    sql`(cell_x >> 2, cell_y >> 2) IN (SELECT cell_x, cell_y FROM blocks WHERE ${condition})`;
  return queryRow<AreaCells>(
    database,
    sql`WITH blocks AS MATERIALIZED (
          SELECT cell_x, cell_y, ST_Covers(${geometry}, envelope) AS is_covered
          FROM (${selectOccupiedCells(geometry, 18)}) AS block
          WHERE ST_Intersects(${geometry}, envelope)),
        cells AS MATERIALIZED (
          SELECT cell_y * 8192 + cell_x AS id, row_count,
            CASE WHEN ${isInBlock(sql`is_covered`)} THEN 'interior'
                 WHEN NOT ${isInBlock(sql`NOT is_covered`)} THEN 'outside'
                 WHEN ST_Covers(${geometry}, envelope) THEN 'interior'
                 WHEN ST_Intersects(${geometry}, envelope) THEN 'boundary' END AS relation
          FROM (${selectOccupiedCells(geometry, 16)}) AS cell)
        SELECT ARRAY(SELECT id FROM cells WHERE relation = 'interior') AS "interiorIds",
               ARRAY(SELECT id FROM cells WHERE relation = 'boundary') AS "boundaryIds",
               (SELECT coalesce(sum(row_count), 0) FROM cells WHERE relation = 'interior')
                 AS "interiorRowCount"`,
  );
}

export async function createSelection(
  database: Queryable,
  viewer: Viewer,
  area: ResolvedArea,
  { from, to, taxon }: InsightsInput,
): Promise<Selection> {
  return { viewer, area, from, to, taxon, cells: await classifyCells(database, area) };
}

/** A query for `columns` of the selected records, which it calls `o`. */
export function selectRecords(selection: Selection, columns: Sql): Sql {
  return sql`${selectInteriorRecords(selection, columns, selection.cells.interiorIds)}
             UNION ALL ${selectTestedRecords(selection, columns)}`;
}

/** The same records, with the interior in parts that PostgreSQL can aggregate in parallel. */
export function partitionRecords(selection: Selection, columns: Sql): Sql[][] {
  const { interiorIds, interiorRowCount } = selection.cells;
  const partCount = interiorRowCount < MIN_PARALLEL_ROW_COUNT ? 1 : PARALLEL_PART_COUNT;
  const interiorParts = Array.from({ length: partCount }, (_, partIndex) => {
    // Neighbouring cells go to different parts, which evens out the records.
    const cellIds = interiorIds.filter((_id, index) => index % partCount === partIndex);
    return selectInteriorRecords(selection, columns, cellIds);
  });
  return [interiorParts, [selectTestedRecords(selection, columns)]];
}

/** Open records in interior cells need no geometry test. */
function selectInteriorRecords(selection: Selection, columns: Sql, cellIds: number[]): Sql {
  const { viewer, from, to, taxon } = selection;
  return sql`
    SELECT ${columns} FROM observations AS o
    WHERE ${buildFilterCondition(viewer, publicScope, { from, to, taxon })}
      AND o.cell_id = ANY (${cellIds})`;
}

/** Open records in boundary cells, and project records. A point on the boundary is inside. */
function selectTestedRecords(selection: Selection, columns: Sql): Sql {
  const { viewer, area, cells, from, to, taxon } = selection;
  const branches = listCountedScopes(viewer).map((scope) => {
    const filter = buildFilterCondition(viewer, scope, { from, to, taxon });
    const inCells =
      scope.name === 'public' ? sql`AND o.cell_id = ANY (${cells.boundaryIds})` : empty;
    // Without OFFSET 0, the planner pays for the geometry test by starting workers on the table.
    return sql`
      SELECT ${columns}
      FROM (SELECT * FROM observations AS o WHERE ${filter} ${inCells} OFFSET 0) AS o
      WHERE ST_Intersects(${area.geometry}, ${publicPoint})`;
  });
  return join(branches, ' UNION ALL ');
}
