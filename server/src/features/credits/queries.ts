import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import type { Credit } from './schemas.js';

export function listGeographyCredits(database: Queryable): Promise<Credit[]> {
  return queryRows<Credit>(
    database,
    sql`SELECT topic, source, licence, count(*) AS "rowCount"
        FROM (
          SELECT kind AS topic, source, licence FROM areas WHERE NOT is_deleted
          UNION ALL
          SELECT 'range', source, licence FROM species_ranges
        ) AS uses
        GROUP BY topic, source, licence
        ORDER BY topic, count(*) DESC, source`,
  );
}
