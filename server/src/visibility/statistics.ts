// Which observations count in statistics. Every fragment refers to the table by the alias `o`.
import sql from 'sql-template-tag';
import { publicScope, type Scope } from './scopes.js';
import type { Viewer } from './viewer.js';

/**
 * Open records and those shared with the viewer's projects, all at their public positions. The
 * viewer's own records get no exception, so a figure can be passed on without revealing them.
 */
export function listCountedScopes(viewer: Viewer): Scope[] {
  if (!viewer || viewer.projectIds.length === 0) return [publicScope];
  const condition = sql`o.project_id = ANY (${viewer.projectIds}) AND o.sharing = 'project'
                        AND o.moderation_state <> 'hidden'`;
  return [publicScope, { ...publicScope, name: 'project', condition }];
}

/**
 * NULL for an obscured record. Otherwise, comparing two observer counts would tell whether it
 * shares its observer with a named record.
 */
export const publicObserverId = sql`CASE WHEN NOT o.is_obscured THEN o.user_id END`;
