import sql, { type Sql } from 'sql-template-tag';
import type { OwnObservation } from '../features/observations/schemas.js';
import { selectReviewOutcome } from '../records/reviewOutcome.js';

/** Holds exact values. Pass it through `toObservation` or `toOwnObservation` before it is sent. */
export interface ObservationRow extends Omit<
  OwnObservation,
  'isOwner' | 'season' | 'observedAt' | 'updatedAt' | 'licence'
> {
  observedAt: Date;
  updatedAt: Date;
  publicLatE6: number;
  publicLngE6: number;
  sourceLicence: string | null;
  allowsLocalKnowledge: boolean;
}

/** A row of the `species` table as the API's ObservedSpecies. */
export const observedSpeciesJson = sql`json_build_object(
  'id', species.id, 'scientificName', species.scientific_name, 'kingdom', species.kingdom,
  'group', (SELECT name FROM taxon_groups WHERE id = species.group_id),
  'status', species.status, 'isSensitive', species.is_sensitive,
  'localNames', (SELECT coalesce(json_object_agg(language, name), '{}') FROM species_names
                 WHERE species_id = species.id AND is_preferred)
)`;

/** `source` is the observations table, or a parenthesised query that returns its rows. */
export function selectObservationRows(source: Sql): Sql {
  return sql`
    SELECT o.id, o.user_id AS "userId", o.change_version AS "changeVersion",
      o.updated_at AS "updatedAt", o.observed_at AS "observedAt", o.observed_on AS "observedOn",
      o.is_date_only AS "isDateOnly", o.lat, o.lng, o.accuracy_m AS "accuracyM",
      o.public_lat_e6 AS "publicLatE6", o.public_lng_e6 AS "publicLngE6",
      o.is_obscured AS "isObscured", o.blur_location AS "blurLocation", o.is_sample AS "isSample",
      o.free_text_name AS "freeTextName", o.count, o.life_stage AS "lifeStage", o.notes,
      o.local_knowledge AS "localKnowledge", o.sharing, o.source,
      o.source_licence AS "sourceLicence", o.project_id AS "projectId",
      CASE o.moderation_state WHEN 'visible' THEN 'synced' ELSE o.moderation_state::text END
        AS status,
      ${selectReviewOutcome('observation')} AS review,
      (SELECT count(*) FROM identifications WHERE observation_id = o.id) AS "identificationCount",
      CASE WHEN coalesce(o.source_dataset_name, o.source_url, o.source_credit) IS NOT NULL THEN
        json_build_object('name', o.source_dataset_name, 'url', o.source_url,
                          'credit', o.source_credit)
      END AS "sourceDataset",
      (SELECT display_name FROM users WHERE id = o.user_id) AS "observerName",
      projects.name AS "projectName", projects.community_name AS "communityName",
      coalesce(projects.allows_local_knowledge, false) AS "allowsLocalKnowledge",
      species.id AS "speciesId",
      CASE WHEN species.id IS NOT NULL THEN ${observedSpeciesJson} END AS species,
      ARRAY(SELECT media_key FROM observation_photos WHERE observation_id = o.id
            ORDER BY photo_index) AS "photoKeys",
      ARRAY(SELECT json_build_object('key', key, 'credit', credit, 'licence', licence)
            FROM observation_photos JOIN media ON key = media_key
            WHERE observation_id = o.id AND credit IS NOT NULL
            ORDER BY photo_index) AS "photoCredits"
    FROM ${source} AS o
    LEFT JOIN species USING (species_key)
    LEFT JOIN projects ON projects.id = o.project_id`;
}
