import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';
import { buildFilterCondition, buildLocationIndexCondition } from '../../visibility/filters.js';
import { buildVisibleCondition, publicScope } from '../../visibility/scopes.js';
import type { Viewer } from '../../visibility/viewer.js';
import { createProjectNotFoundError } from '../projects/membership.js';
import { findOwnProject } from '../projects/queries.js';
import { getUser } from '../users/queries.js';
import type { ExportSelection } from './schemas.js';

export const DEFAULT_CREDIT = 'Vanika contributors';

export interface Dataset {
  /** GBIF's validator expects at least 10 characters. */
  title: string;
  creator: string;
  /** Selects the rows of observations, aliased `o`. */
  condition: Sql;
  /** Whose view of each record is exported: the owner's for own records, else a visitor's. */
  fieldViewer: Viewer;
}

/** Authorises `selection`. Every filter tests public values, whatever the scope. */
export async function resolveDataset(
  database: Queryable,
  viewer: Viewer,
  { scope, areaId, ...filter }: ExportSelection,
): Promise<Dataset> {
  const dataset = await resolveScope(database, viewer, scope, filter.projectId);
  const rowScope = { ...publicScope, condition: dataset.condition };
  const conditions = [
    buildFilterCondition(scope === 'open' ? null : viewer, rowScope, filter),
    buildLocationIndexCondition(rowScope, filter.bbox),
  ];
  if (areaId) conditions.push(await buildAreaCondition(database, areaId));
  return { ...dataset, condition: join(conditions, ' AND ') };
}

async function resolveScope(
  database: Queryable,
  viewer: Viewer,
  scope: ExportSelection['scope'],
  projectId: string | undefined,
): Promise<Dataset> {
  if (scope === 'open') {
    const { condition } = publicScope;
    return { title: 'Vanika open records', creator: DEFAULT_CREDIT, condition, fieldViewer: null };
  }
  if (!viewer) throw new ApiError('unauthenticated', `scope ${scope} requires a Bearer token`);

  if (scope === 'own') {
    const creator = (await getUser(database, viewer.id)).displayName ?? DEFAULT_CREDIT;
    const condition = sql`o.user_id = ${viewer.id}`;
    return { title: `Records of ${creator}`, creator, condition, fieldViewer: viewer };
  }

  if (!projectId) throw new ApiError('invalid_request', 'scope project requires projectId');
  const project = await findOwnProject(database, viewer, projectId);
  if (!project) throw createProjectNotFoundError(projectId);
  // The file is passed on, so it holds what every member sees and nothing that is only the caller's.
  const condition = sql`${buildVisibleCondition(viewer)}
    AND o.sharing <> 'private' AND o.moderation_state <> 'hidden'`;
  const creator = project.name;
  return { title: `Records of ${creator}`, creator, condition, fieldViewer: null };
}

async function buildAreaCondition(database: Queryable, areaId: string): Promise<Sql> {
  const areaQuery = sql`FROM areas WHERE id = ${areaId} AND NOT is_deleted`;
  if (!(await queryOptionalRow(database, sql`SELECT id ${areaQuery}`))) {
    throw new ApiError('not_found', `No area has the id ${areaId}`);
  }
  return sql`ST_Intersects((SELECT geometry ${areaQuery}), o.public_location)`;
}

/** GBIF requires a scientific name, and the archive's licence, CC BY, must cover every record. */
export const archiveCondition = sql`${publicScope.condition} AND o.species_key IS NOT NULL
  AND (o.source_licence IS NULL OR o.source_licence ~ '^(CC0|CC-BY)(-[0-9.]+)?$')`;

/** An archive is published, so it holds only what a visitor sees, even of the caller's records. */
export function restrictToArchive(dataset: Dataset): Dataset {
  const condition = sql`${dataset.condition} AND ${archiveCondition}`;
  return { ...dataset, condition, fieldViewer: null };
}
