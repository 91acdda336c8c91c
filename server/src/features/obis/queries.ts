import sql from 'sql-template-tag';
import type { ObisPage } from '../../adapters/obis.js';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import type { BoundingBox } from '../../lib/coordinates.js';

export interface CachedPage extends ObisPage {
  accessedAt: Date;
}

export function findCachedPage(database: Queryable, bbox: BoundingBox, accessedAfter: Date) {
  return queryOptionalRow<CachedPage>(
    database,
    sql`SELECT total, occurrences, accessed_at AS "accessedAt" FROM obis_cache
        WHERE bbox = ${bbox.join()} AND accessed_at > ${accessedAfter}`,
  );
}

export async function saveCachedPage(database: Queryable, bbox: BoundingBox, page: CachedPage) {
  await database.query(sql`
    INSERT INTO obis_cache (bbox, total, occurrences, accessed_at)
    VALUES (${bbox.join()}, ${page.total}, ${JSON.stringify(page.occurrences)}, ${page.accessedAt})
    ON CONFLICT (bbox) DO UPDATE SET total = excluded.total, occurrences = excluded.occurrences,
      accessed_at = excluded.accessed_at`);
}

export async function deleteCachedPages(database: Queryable, accessedBefore: Date) {
  await database.query(sql`DELETE FROM obis_cache WHERE accessed_at <= ${accessedBefore}`);
}
