import sql, { type Sql } from 'sql-template-tag';

/** Formats a timestamptz as `Date.toISOString` does. */
export function selectIsoTimestamp(column: Sql): Sql {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
