import type { QueryConfig, QueryResultRow } from 'pg';
import { computeSha256 } from '../lib/hashes.js';
import type { Queryable } from './pool.js';

/**
 * Lets each connection keep the plan of a frequent lookup by key, which takes longer to plan than to
 * run. It does not suit a query whose best plan depends on its values, such as a bounding box.
 */
export function prepareQuery({ text, values }: QueryConfig): QueryConfig {
  return { name: computeSha256(text).toString('base64'), text, values };
}

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  { name, text, values }: QueryConfig,
) {
  const { rows } = await database.query<Row>({ name, text, values });
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  query: QueryConfig,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, query);
  return row;
}

/** For statements that always return a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  query: QueryConfig,
) {
  const row = await queryOptionalRow<Row>(database, query);
  if (!row) throw new Error(`Expected one row, received none: ${query.text}`);
  return row;
}
