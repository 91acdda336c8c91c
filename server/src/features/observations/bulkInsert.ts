import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import type { ObservationInput, OwnObservation } from './schemas.js';

type RequiredField = 'observedAt' | 'lat' | 'lng' | 'sharing';

/** An omitted field takes the same default as in a PUT, and `count` is 1. */
export interface NewObservation
  extends
    Pick<ObservationInput, RequiredField>,
    Partial<Omit<ObservationInput, RequiredField | 'updatedAt' | 'editId' | 'deleted'>> {
  id: string;
  source?: OwnObservation['source'];
  sourceDatasetName?: string | null;
  sourceUrl?: string | null;
  sourceLicence?: string | null;
  sourceCredit?: string | null;
  isSample?: boolean;
}

/**
 * Inserts one account's new observations. The caller validates them, and checks the membership of
 * each `projectId` and the ownership of `photoKeys`.
 */
export async function insertObservations(
  transaction: Queryable,
  ownerId: string,
  observations: NewObservation[],
  now: Date,
): Promise<void> {
  await assertSpeciesExist(transaction, observations);
  const firstVersion = await reserveChangeVersions(transaction, ownerId, observations.length);

  await transaction.query(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(observations)}) AS input (
        id uuid, "speciesId" text, "freeTextName" text, count integer, "observedAt" timestamptz,
        "isDateOnly" boolean, lat float8, lng float8, "accuracyM" float8, "lifeStage" text,
        notes text, "localKnowledge" text, "photoKeys" uuid[], "projectId" uuid,
        sharing sharing_level, "blurLocation" boolean, source text, "sourceDatasetName" text,
        "sourceUrl" text, "sourceLicence" text, "sourceCredit" text, "isSample" boolean)
    ), inserted_photos AS (
      INSERT INTO observation_photos (observation_id, photo_index, media_key)
      SELECT id, ordinal - 1, key
      FROM input, unnest("photoKeys") WITH ORDINALITY AS photos (key, ordinal)
    )
    INSERT INTO observations (
      id, user_id, change_version, updated_at, species_key, free_text_name, count, observed_at,
      is_date_only, lat, lng, accuracy_m, life_stage, notes, local_knowledge, project_id, sharing,
      blur_location, source, source_dataset_name, source_url, source_licence, source_credit,
      is_sample)
    SELECT input.id, ${ownerId}, ${firstVersion - 1} + row_number() OVER (), ${now}, species_key,
      "freeTextName", coalesce(count, 1), "observedAt", coalesce("isDateOnly", false), lat, lng,
      coalesce("accuracyM", -1), "lifeStage", coalesce(notes, ''), "localKnowledge", "projectId",
      sharing, coalesce("blurLocation", false), coalesce(input.source, 'field'),
      "sourceDatasetName", "sourceUrl", "sourceLicence", "sourceCredit", coalesce("isSample", false)
    FROM input LEFT JOIN species ON species.id = "speciesId"`);
}

async function assertSpeciesExist(database: Queryable, observations: NewObservation[]) {
  const speciesIds = [...new Set(observations.flatMap(({ speciesId }) => speciesId ?? []))];
  const unknown = await queryOptionalRow<{ id: string }>(
    database,
    sql`SELECT id FROM unnest(${speciesIds}::text[]) AS input (id)
        WHERE NOT EXISTS (SELECT FROM species WHERE species.id = input.id) LIMIT 1`,
  );
  if (unknown) {
    throw new ApiError('unknown_species', `speciesId ${unknown.id} is not in the catalogue`);
  }
}
