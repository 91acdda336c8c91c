import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { toObservation } from '../../visibility/observationFields.js';
import { selectObservationRows, type ObservationRow } from '../../visibility/observationRows.js';
import { toOccurrence, type Occurrence } from './occurrence.js';
import type { Dataset } from './selection.js';

export const EXPORT_BATCH_SIZE = 250;

export async function countRecords(database: Queryable, { condition }: Dataset): Promise<number> {
  const { rowCount } = await queryRow<{ rowCount: number }>(
    database,
    sql`SELECT count(*) AS "rowCount" FROM observations AS o WHERE ${condition}`,
  );
  return rowCount;
}

/**
 * Each batch is its own keyset query, where a cursor would keep a connection for as long as the
 * slowest client takes. The key is the id, which no edit changes, so no record is missed or repeated.
 */
export async function* readOccurrenceBatches(
  database: Queryable,
  { condition, fieldViewer }: Dataset,
): AsyncGenerator<Occurrence[]> {
  let afterLastRow = empty;
  for (;;) {
    const batch = sql`(SELECT * FROM observations AS o WHERE ${condition} ${afterLastRow}
                       ORDER BY o.id LIMIT ${EXPORT_BATCH_SIZE})`;
    const rows = await queryRows<ObservationRow>(
      database,
      sql`${selectObservationRows(batch)} ORDER BY o.id`,
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    afterLastRow = sql`AND o.id > ${lastRow.id}`;
    yield rows.map((row) => toOccurrence(toObservation(row, fieldViewer)));
  }
}
