import type { QueryResultRow } from 'pg';
import type { Sql } from 'sql-template-tag';
import type { Queryable } from './pool.js';

export async function queryRows<Row extends QueryResultRow>(database: Queryable, query: Sql) {
  const { rows } = await database.query<Row>(query.text, query.values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  query: Sql,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, query);
  return row;
}

/** For statements that always return a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row extends QueryResultRow>(database: Queryable, query: Sql) {
  const row = await queryOptionalRow<Row>(database, query);
  if (!row) throw new Error(`Expected one row, received none: ${query.text}`);
  return row;
}
