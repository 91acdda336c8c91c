import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';
import { observedSpeciesJson } from '../../visibility/observationRows.js';
import type { Viewer } from '../../visibility/viewer.js';
import { findVisibleObservation, listVisibleObservations } from '../observations/queries.js';
import type { Suggestion, UnidentifiedListQuery } from './schemas.js';

export interface StoredSuggestion {
  id: string;
  observationId: string;
  speciesKey: number;
}

/** Oldest first. The owner's name and note on an obscured record would reveal its observer. */
export async function listSuggestions(database: Queryable, viewer: Viewer, observationId: string) {
  const observation = await findVisibleObservation(database, viewer, observationId);
  if (!observation) {
    throw new ApiError('not_found', `No visible observation has the id ${observationId}`);
  }
  const isWithheld = sql`(is_by_owner AND ${observation.isObscured && !observation.isOwner})`;

  return queryRows<Suggestion>(
    database,
    sql`SELECT suggestions.id, ${observedSpeciesJson} AS species, suggested_on AS day,
          (user_id = ${viewer?.id ?? null}) IS TRUE AS "isOwn",
          CASE WHEN ${isWithheld} THEN NULL
               ELSE (SELECT display_name FROM users WHERE id = user_id) END AS "authorName",
          CASE WHEN ${isWithheld} THEN '' ELSE note END AS note,
          ARRAY(SELECT json_build_object('day', accepted_on,
                  'role', CASE WHEN identifications.is_by_owner THEN 'owner' ELSE 'curator' END,
                  'replacedScientificName', replaced.scientific_name)
                FROM identifications
                LEFT JOIN species AS replaced ON replaced.species_key = replaced_species_key
                WHERE suggestion_id = suggestions.id ORDER BY ordinal) AS acceptances
        FROM species_suggestions AS suggestions JOIN species USING (species_key)
        WHERE observation_id = ${observationId} ORDER BY sequence_number`,
  );
}

export function findSuggestion(database: Queryable, id: string) {
  return queryOptionalRow<StoredSuggestion>(
    database,
    sql`SELECT id, observation_id AS "observationId", species_key AS "speciesKey"
        FROM species_suggestions WHERE id = ${id}`,
  );
}

export async function listUnidentifiedObservations(
  database: Queryable,
  viewer: Viewer,
  { photos, ...pageQuery }: UnidentifiedListQuery,
) {
  const hasPhoto = sql`AND EXISTS (SELECT FROM observation_photos WHERE observation_id = o.id)`;
  const condition = sql`o.species_key IS NULL AND o.sharing <> 'private'
    AND o.moderation_state <> 'hidden' ${photos === 'required' ? hasPhoto : empty}`;
  const page = await listVisibleObservations(database, viewer, pageQuery, condition);

  const countRows = await queryRows<{ id: string; count: number }>(
    database,
    sql`SELECT observation_id AS id, count(*) FROM species_suggestions
        WHERE observation_id = ANY (${page.items.map(({ id }) => id)}) GROUP BY observation_id`,
  );
  const countsById = new Map(countRows.map(({ id, count }) => [id, count]));
  const items = page.items.map((observation) => ({
    observation,
    suggestionCount: countsById.get(observation.id) ?? 0,
  }));
  return { ...page, items };
}
