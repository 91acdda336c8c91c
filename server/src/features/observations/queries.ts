import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { prepareQuery, queryOptionalRow, queryRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { selectChangeRange, type ChangeRange } from '../../records/changeVersions.js';
import { buildFilterCondition, buildLocationIndexCondition } from '../../visibility/filters.js';
import { toObservation, toOwnObservation } from '../../visibility/observationFields.js';
import { selectObservationRows, type ObservationRow } from '../../visibility/observationRows.js';
import { buildVisibleCondition, listScopes } from '../../visibility/scopes.js';
import type { Viewer } from '../../visibility/viewer.js';
import { findPagingCellIds, selectPageByCell } from './pageByCell.js';
import { observationStateSchema, type ObservationListQuery } from './schemas.js';

const allObservations = selectObservationRows(sql`observations`);

export async function findVisibleObservation(database: Queryable, viewer: Viewer, id: string) {
  const row = await queryOptionalRow<ObservationRow>(
    database,
    prepareQuery(sql`${allObservations} WHERE o.id = ${id} AND ${buildVisibleCondition(viewer)}`),
  );
  return row && toObservation(row, viewer);
}

export async function getOwnObservation(database: Queryable, ownerId: string, id: string) {
  const row = await queryRow<ObservationRow>(
    database,
    prepareQuery(sql`${allObservations} WHERE o.id = ${id} AND o.user_id = ${ownerId}`),
  );
  return toOwnObservation(row);
}

/** Newest day first. Within a day the random id decides, because the time may be withheld. */
export async function listVisibleObservations(
  database: Queryable,
  viewer: Viewer,
  { limit, cursor, ...filter }: ObservationListQuery,
  extraCondition: Sql = sql`true`,
) {
  const newestFirst = sql`ORDER BY o.observed_on DESC, o.id DESC LIMIT ${limit + 1}`;
  const afterCursor = cursor
    ? sql`AND (o.observed_on, o.id) < (${cursor.observedOn}, ${cursor.id})`
    : empty;
  const scopeQueries = listScopes(viewer, 'exact').map((scope) => {
    const condition = sql`
      ${buildFilterCondition(viewer, scope, filter)} AND ${extraCondition} ${afterCursor}`;
    const cellIds = scope.name === 'public' ? findPagingCellIds(filter) : undefined;
    return cellIds
      ? selectPageByCell(cellIds, condition, newestFirst)
      : sql`(SELECT * FROM observations AS o
             WHERE ${condition} AND ${buildLocationIndexCondition(scope, filter.bbox)}
             ${newestFirst})`;
  });
  const pageRows = sql`(SELECT * FROM (${join(scopeQueries, ' UNION ALL ')}) AS o ${newestFirst})`;

  const rows = await queryRows<ObservationRow>(
    database,
    sql`${selectObservationRows(pageRows)} ${newestFirst}`,
  );
  const observations = rows.map((row) => toObservation(row, viewer));
  return createPage(observations, limit, ({ observedOn, id }) => ({ observedOn, id }));
}

export async function listObservationStates(database: Queryable, viewer: Viewer, ids: string[]) {
  const rows = await queryRows<ObservationRow>(
    database,
    sql`${allObservations} WHERE o.id = ANY (${ids}) AND ${buildVisibleCondition(viewer)}
        ORDER BY o.id`,
  );
  return rows.map((row) => observationStateSchema.parse(toObservation(row, viewer)));
}

export async function listObservationChanges(database: Queryable, range: ChangeRange) {
  const rows = await queryRows<ObservationRow>(
    database,
    prepareQuery(
      selectObservationRows(sql`(SELECT * FROM observations ${selectChangeRange(range)})`),
    ),
  );
  return rows.map(toOwnObservation);
}
