import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { toObservation } from '../../visibility/observationFields.js';
import { selectObservationRows, type ObservationRow } from '../../visibility/observationRows.js';
import { toOccurrence, type Occurrence } from './occurrence.js';
import { archiveCondition, type Dataset } from './selection.js';

export const EXPORT_PAGE_SIZE = 5000;
const BATCH_SIZE = 250;

export function countRecords(database: Queryable, { condition }: Dataset) {
  return queryRow<{ recordCount: number; archiveRecordCount: number }>(
    database,
    sql`SELECT count(*) AS "recordCount",
               count(*) FILTER (WHERE ${archiveCondition}) AS "archiveRecordCount"
        FROM observations AS o WHERE ${condition}`,
  );
}

/**
 * Each page is its own keyset query, where a cursor would keep a connection for as long as the
 * slowest client takes. The key is the id, which no edit changes, so no record is missed or repeated.
 * Within a page, the oldest day comes first.
 */
async function* readIdPages(database: Queryable, condition: Sql): AsyncGenerator<string[]> {
  let afterLastId = empty;
  for (;;) {
    const { ids, lastId } = await queryRow<{ ids: string[]; lastId: string | null }>(
      database,
      sql`WITH page AS (
            SELECT o.id, o.observed_on FROM observations AS o WHERE ${condition} ${afterLastId}
            ORDER BY o.id LIMIT ${EXPORT_PAGE_SIZE})
          SELECT ARRAY(SELECT id FROM page ORDER BY observed_on, id) AS ids,
                 (SELECT id FROM page ORDER BY id DESC LIMIT 1) AS "lastId"`,
    );
    if (lastId === null) return;
    afterLastId = sql`AND o.id > ${lastId}`;
    yield ids;
  }
}

/** Yields no empty batch. A record that has left the data set since its page was read is omitted. */
export async function* readOccurrenceBatches(
  database: Queryable,
  { condition, fieldViewer }: Dataset,
): AsyncGenerator<Occurrence[]> {
  for await (const ids of readIdPages(database, condition)) {
    for (let index = 0; index < ids.length; index += BATCH_SIZE) {
      // OFFSET 0 makes the planner find the rows by id instead of by an index of the condition.
      const batch = sql`(
        SELECT * FROM (SELECT * FROM observations
                       WHERE id = ANY (${ids.slice(index, index + BATCH_SIZE)}) OFFSET 0) AS o
        WHERE ${condition})`;
      const rows = await queryRows<ObservationRow>(
        database,
        sql`${selectObservationRows(batch)} ORDER BY o.observed_on, o.id`,
      );
      if (rows.length > 0) yield rows.map((row) => toOccurrence(toObservation(row, fieldViewer)));
    }
  }
}
