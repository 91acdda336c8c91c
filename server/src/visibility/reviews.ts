import sql, { type Sql } from 'sql-template-tag';
import { isCurator, type Viewer } from './viewer.js';

/**
 * The records, aliased `o`, that `viewer` may review: those that a curator would see if they were
 * not hidden. The role opens no private record, and none of another project.
 */
export function buildReviewableCondition(viewer: Viewer): Sql {
  if (!viewer || !isCurator(viewer)) return sql`false`;
  return sql`(o.sharing = 'open'
              OR o.sharing = 'project' AND o.project_id = ANY (${viewer.projectIds}))`;
}
