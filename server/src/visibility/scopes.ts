// Which observations a viewer may see, and at which position. Every fragment here refers to the
// observations table by the alias `o`.
import sql, { join, type Sql } from 'sql-template-tag';
import type { Viewer } from './viewer.js';

/** A set of visible rows. A viewer's scopes never overlap, so UNION ALL can combine them. */
export interface Scope {
  name: 'public' | 'own' | 'project';
  condition: Sql;
  /** Whether the viewer sees these rows at their exact position instead of the public one. */
  isExact: boolean;
  /** The position that the viewer sees, in microdegrees. */
  lngE6: Sql;
  latE6: Sql;
}

const publicPosition = { isExact: false, lngE6: sql`o.public_lng_e6`, latE6: sql`o.public_lat_e6` };
const exactPosition = {
  isExact: true,
  lngE6: sql`get_public_microdegrees(o.lng, false)`,
  latE6: sql`get_public_microdegrees(o.lat, false)`,
};

/** Open records that are not hidden, at their public positions: all that a visitor sees. */
export const publicScope: Scope = {
  name: 'public',
  condition: sql`o.is_public`,
  ...publicPosition,
};

/** Where a record may be, as far as others know: its point, or its 0.1° cell if it is obscured. */
export const publicFootprint = sql`
  CASE WHEN o.is_obscured THEN ST_Expand(o.public_location, 0.05) ELSE o.public_location END`;

/**
 * Query each scope separately: PostgreSQL cannot use the partial indexes for one OR of them.
 * `ownPositions` chooses whether the viewer's own obscured records are at their exact position.
 */
export function listScopes(viewer: Viewer, ownPositions: 'exact' | 'public'): Scope[] {
  if (!viewer) return [publicScope];

  const isOwn = sql`o.user_id = ${viewer.id}`;
  const isNotOwn = sql`o.user_id IS DISTINCT FROM ${viewer.id}`;
  const scopes: Scope[] =
    ownPositions === 'exact'
      ? [
          { ...publicScope, condition: sql`o.is_public AND (NOT o.is_obscured OR ${isNotOwn})` },
          {
            name: 'own',
            condition: sql`${isOwn} AND (NOT o.is_public OR o.is_obscured)`,
            ...exactPosition,
          },
        ]
      : [
          publicScope,
          { name: 'own', condition: sql`${isOwn} AND NOT o.is_public`, ...publicPosition },
        ];

  if (viewer.projectIds.length > 0) {
    scopes.push({
      name: 'project',
      condition: sql`o.project_id = ANY (${viewer.projectIds}) AND o.sharing = 'project'
                     AND o.moderation_state <> 'hidden' AND ${isNotOwn}`,
      ...publicPosition,
    });
  }
  return scopes;
}

/** The position at which `viewer` sees a visible row, for queries that do not go by scope. */
export function selectVisiblePosition(viewer: Viewer) {
  const isOwn = viewer ? sql`(o.user_id = ${viewer.id}) IS TRUE` : sql`false`;
  return {
    lngE6: sql`CASE WHEN ${isOwn} THEN ${exactPosition.lngE6} ELSE ${publicPosition.lngE6} END`,
    latE6: sql`CASE WHEN ${isOwn} THEN ${exactPosition.latE6} ELSE ${publicPosition.latE6} END`,
    isRounded: sql`o.is_obscured AND NOT ${isOwn}`,
  };
}

/** One condition for all scopes, for queries that find their rows by id. */
export function buildVisibleCondition(viewer: Viewer): Sql {
  const conditions = listScopes(viewer, 'public').map((scope) => sql`(${scope.condition})`);
  return sql`(${join(conditions, ' OR ')})`;
}
