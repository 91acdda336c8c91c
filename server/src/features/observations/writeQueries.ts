import sql, { join, raw } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import type { EditState } from '../../records/edits.js';
import type { ObservationInput } from './schemas.js';

type StoredObservation = Omit<ObservationInput, 'updatedAt'> &
  EditState & { id: string; userId: string; speciesKey: number | null; changeVersion: number };

export async function hasOpenSharing(database: Queryable, id: string): Promise<boolean> {
  const { rowCount } = await database.query(
    sql`SELECT FROM observations WHERE id = ${id} AND sharing = 'open'`,
  );
  return rowCount === 1;
}

export async function findSourceLicence(database: Queryable, id: string) {
  const observation = await queryOptionalRow<{ licence: string | null }>(
    database,
    sql`SELECT source_licence AS licence FROM observations WHERE id = ${id}`,
  );
  return observation?.licence;
}

/** Leaves the moderation state and the source columns alone, so an edit cannot undo a hide. */
export async function upsertObservation(transaction: Queryable, observation: StoredObservation) {
  const editedValues = {
    change_version: observation.changeVersion,
    updated_at: observation.updatedAt,
    applied_edit_ids: observation.appliedEditIds,
    species_key: observation.speciesKey,
    free_text_name: observation.freeTextName,
    count: observation.count,
    observed_at: new Date(observation.observedAt).toISOString(),
    is_date_only: observation.isDateOnly,
    lat: observation.lat,
    lng: observation.lng,
    accuracy_m: observation.accuracyM,
    life_stage: observation.lifeStage,
    notes: observation.notes,
    local_knowledge: observation.localKnowledge,
    project_id: observation.projectId,
    sharing: observation.sharing,
    blur_location: observation.blurLocation,
  };
  const columns = raw(Object.keys(editedValues).join(', '));
  const values = join(Object.values(editedValues));
  await transaction.query(sql`
    INSERT INTO observations (id, user_id, ${columns})
    VALUES (${observation.id}, ${observation.userId}, ${values})
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values})
    WHERE observations.user_id = excluded.user_id`);
}

export async function deleteObservationRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.query(sql`DELETE FROM observations WHERE id = ${id}`);
}
