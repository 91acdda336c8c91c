// A town or district can hold 100,000 records. The GiST index would fetch them all to sort them,
// whereas observations_by_cell has each cell's public records in order of their day.
import sql, { type Sql } from 'sql-template-tag';
import { isTaxonGroup } from '../../visibility/filters.js';
import { BASE_SHIFT, countCells, coverBoundingBox, listCellIds } from '../map/grid.js';
import type { ObservationFilter } from './schemas.js';

// A smaller box can lie around one corner of four cells and hold a fraction of their records.
const MIN_CELL_COUNT = 5;
// In a larger box, the day index finds a page of matches sooner.
const MAX_CELL_COUNT = 700;

/** Returns undefined when another index serves `filter` better. */
export function findPagingCellIds({ bbox, taxon, projectId }: ObservationFilter) {
  if (!bbox || projectId || (taxon && !isTaxonGroup(taxon))) return undefined;
  const cellCount = countCells(coverBoundingBox(bbox, BASE_SHIFT));
  return cellCount >= MIN_CELL_COUNT && cellCount <= MAX_CELL_COUNT ? listCellIds(bbox) : undefined;
}

/** Merges a page from each cell, and fetches only the resulting rows from the table. */
export function selectPageByCell(cellIds: number[], condition: Sql, orderAndLimit: Sql): Sql {
  return sql`(
    SELECT * FROM observations WHERE id = ANY (ARRAY(
      SELECT o.id FROM unnest(${cellIds}::integer[]) AS cells (cell_id),
        LATERAL (SELECT o.id, o.observed_on FROM observations AS o
                 WHERE o.cell_id = cells.cell_id AND ${condition} ${orderAndLimit}) AS o
      ${orderAndLimit})))`;
}
