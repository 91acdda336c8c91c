// Which cells of the grid an area covers or crosses.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';

// A cell is 2^16 microdegrees wide, and a block is 4 × 4 cells.
const CELL_SHIFT = raw('16');
const BLOCK_SHIFT = raw('18');

/** Bounds the memory that one query's result takes, whatever the size of the area. */
const BATCH_ROW_COUNT = 200_000;

/** Values of `cell_id`. Only the records of boundary cells need a geometry test. */
export interface CellBatch {
  interiorIds: number[];
  boundaryIds: number[];
}

function buildEnvelope(x: Sql, y: Sql, shift: Sql): Sql {
  const toDegrees = (index: Sql) => sql`((${index}) << ${shift}) / 1e6::float8`;
  return sql`ST_MakeEnvelope(${toDegrees(x)}, ${toDegrees(y)},
                             ${toDegrees(sql`${x} + 1`)}, ${toDegrees(sql`${y} + 1`)}, 4326)`;
}

/** The blocks that have public records and lie in the bounding box of `geometry`. */
function selectOccupiedBlocks(geometry: Sql): Sql {
  const toIndex = (degrees: Sql) => sql`(${degrees} * 1e6)::integer >> ${BLOCK_SHIFT}`;
  return sql`
    SELECT cell_x AS block_x, cell_y AS block_y, row_count
    FROM cell_counts, Box3D(${geometry}) AS box
    WHERE cell_shift = ${BLOCK_SHIFT} AND group_id = 0 AND observed_month = 0 AND row_count > 0
      AND cell_x BETWEEN ${toIndex(sql`ST_XMin(box)`)} AND ${toIndex(sql`ST_XMax(box)`)}
      AND cell_y BETWEEN ${toIndex(sql`ST_YMin(box)`)} AND ${toIndex(sql`ST_YMax(box)`)}`;
}

/**
 * Starts from the map's roll-up, so that the work is bounded by the data, not by the area. Single
 * cells are tested only in the blocks that the outline crosses.
 */
export function listCellBatches(database: Queryable, geometry: Sql): Promise<CellBatch[]> {
  const block = buildEnvelope(sql`block_x`, sql`block_y`, BLOCK_SHIFT);
  const cell = buildEnvelope(sql`x`, sql`y`, CELL_SHIFT);
  // MATERIALIZED runs each geometry test once, and without starting parallel workers.
  return queryRows<CellBatch>(
    database,
    sql`WITH occupied_blocks AS MATERIALIZED (${selectOccupiedBlocks(geometry)}),
        blocks AS MATERIALIZED (
          SELECT block_x, block_y, ST_ContainsProperly(${geometry}, ${block}) AS is_covered,
                 sum(row_count) OVER (ORDER BY block_y, block_x) / ${BATCH_ROW_COUNT} AS batch_index
          FROM occupied_blocks WHERE ST_Intersects(${geometry}, ${block})),
        cells AS MATERIALIZED (
          SELECT y * 8192 + x AS id, batch_index,
                 CASE WHEN is_covered OR ST_ContainsProperly(${geometry}, ${cell}) THEN 'interior'
                      WHEN ST_Intersects(${geometry}, ${cell}) THEN 'boundary' END AS relation
          FROM blocks, generate_series(block_x * 4, block_x * 4 + 3) AS x,
               generate_series(block_y * 4, block_y * 4 + 3) AS y)
        SELECT coalesce(json_agg(id) FILTER (WHERE relation = 'interior'), '[]') AS "interiorIds",
               coalesce(json_agg(id) FILTER (WHERE relation = 'boundary'), '[]') AS "boundaryIds"
        FROM cells GROUP BY batch_index`,
  );
}
