import sql, { join, type Sql } from 'sql-template-tag';
import type { ObservationFilter } from '../features/observations/schemas.js';
import { taxonGroupSchema } from '../features/species/schemas.js';
import { toMicrodegrees, type BoundingBox } from '../lib/coordinates.js';
import { SEASON_MONTHS } from '../lib/dates.js';
import type { Scope } from './scopes.js';
import type { Viewer } from './viewer.js';

/** Selects the rows of `scope` that match `filter`, judged only by values that `viewer` may see. */
export function buildFilterCondition(viewer: Viewer, scope: Scope, filter: ObservationFilter): Sql {
  const { bbox, from, to, taxon, season, projectId } = filter;
  const conditions = [scope.condition];
  if (bbox) conditions.push(buildBoundsCondition(scope, bbox));
  if (from) conditions.push(sql`o.observed_on >= ${from}`);
  if (to) conditions.push(sql`o.observed_on <= ${to}`);
  if (season) conditions.push(sql`o.observed_month % 100 = ANY (${SEASON_MONTHS[season]})`);
  if (taxon) conditions.push(buildTaxonCondition(taxon));
  if (projectId) {
    conditions.push(sql`o.project_id = ${projectId}`);
    const maySeeProject = scope.name === 'own' || viewer?.projectIds.includes(projectId);
    if (!maySeeProject) conditions.push(sql`NOT o.is_obscured`);
  }
  return join(conditions, ' AND ');
}

/** Lets the GiST index find candidates. It is approximate, so it only accompanies a filter. */
export function buildLocationIndexCondition(scope: Scope, bbox: BoundingBox | undefined): Sql {
  return bbox && !scope.isExact
    ? sql`o.public_location && ST_Expand(ST_MakeEnvelope(${join(bbox)}, 4326), 1e-6)`
    : sql`true`;
}

export function isTaxonGroup(taxon: string): boolean {
  return taxonGroupSchema.safeParse(taxon).success;
}

function buildBoundsCondition(scope: Scope, [west, south, east, north]: BoundingBox): Sql {
  return sql`${scope.lngE6} BETWEEN ${toMicrodegrees(west)} AND ${toMicrodegrees(east)}
             AND ${scope.latE6} BETWEEN ${toMicrodegrees(south)} AND ${toMicrodegrees(north)}`;
}

function buildTaxonCondition(taxon: string): Sql {
  return isTaxonGroup(taxon)
    ? sql`o.group_id = (SELECT id FROM taxon_groups WHERE name = ${taxon})`
    : sql`o.species_key = (SELECT species_key FROM species WHERE id = ${taxon})`;
}
