import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Schemas } from '~/api/schemas';
import type { Bounds } from '~/lib/mercator';
import type { TaxonGroup } from '~/lib/taxonGroups';

import type { SqlExecutor } from './connection';

type Observation = Schemas['Observation'];

export interface OfflineAreaData {
  outlines: Schemas['Area'][];
  observations: Observation[];
}

/** What the map needs to filter and draw a stored observation. */
export interface OfflinePoint {
  id: string;
  lat: number;
  lng: number;
  speciesId: string | null;
  group: TaxonGroup | null;
  day: string;
  isObscured: boolean;
}

/** The tables behind the observation queries of this module. */
export const OFFLINE_OBSERVATION_TABLES = ['offline_areas', 'offline_observations', 'own_records'];

const INSERT_BATCH_SIZE = 200;

// An owner's own copy is exact and current, so it takes precedence over a downloaded one.
const IS_VISIBLE_SQL = `coalesce(account_id, ?1) = ?1
  AND id NOT IN (SELECT id FROM own_records WHERE account_id = ?1)`;

/** A project's members see fields of its open records that others do not. */
function isPublic({ sharing, status, projectId }: Observation): boolean {
  return sharing === 'open' && status !== 'hidden' && projectId === null;
}

const CONTENT_COLUMNS =
  'account_id, lat, lng, species_id, taxon_group, observed_on, is_obscured, observation_json';

/** The values of `CONTENT_COLUMNS` for a copy that `accountId` has downloaded. */
function listContentValues(observation: Observation, accountId: string) {
  return [
    isPublic(observation) ? null : accountId,
    observation.lat,
    observation.lng,
    observation.speciesId,
    observation.species?.group ?? null,
    observation.observedOn,
    Number(observation.isObscured),
    JSON.stringify(observation),
  ];
}

/** Replaces the area's stored data with what `accountId` has downloaded. Run it in a transaction. */
export async function saveOfflineAreaData(
  db: SqlExecutor,
  areaId: string,
  accountId: string,
  { outlines, observations }: OfflineAreaData,
): Promise<void> {
  await db.run('DELETE FROM offline_outlines WHERE offline_area_id = ?', [areaId]);
  await db.run('DELETE FROM offline_observations WHERE offline_area_id = ?', [areaId]);

  for (const outline of outlines) {
    await db.run(
      'INSERT INTO offline_outlines (offline_area_id, id, kind, area_json) VALUES (?, ?, ?, ?)',
      [areaId, outline.id, outline.kind, JSON.stringify(outline)],
    );
  }
  const rows = observations
    .filter(({ isOwner }) => !isOwner)
    .map((observation) => [areaId, observation.id, ...listContentValues(observation, accountId)]);
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    await db.run(
      `INSERT OR REPLACE INTO offline_observations (offline_area_id, id, ${CONTENT_COLUMNS})
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join()}`,
      batch.flat(),
    );
  }

  const dataBytes = sumBy([...outlines, ...observations], (item) => JSON.stringify(item).length);
  await db.run('UPDATE offline_areas SET data_bytes = ? WHERE id = ?', [dataBytes, areaId]);
}

/** Lists the outlines of every offline area that touches `bounds`. */
export async function listOfflineOutlines(
  db: SqlExecutor,
  kind: Schemas['AreaKind'],
  bounds: Bounds,
): Promise<Schemas['Area'][]> {
  const rows = await db.getAll<{ areaJson: string }>(
    `SELECT area_json AS areaJson
     FROM offline_outlines outlines JOIN offline_areas areas ON areas.id = outlines.offline_area_id
     WHERE kind = ? AND east >= ? AND north >= ? AND west <= ? AND south <= ?
     GROUP BY outlines.id`,
    [kind, ...bounds],
  );
  return rows.map(({ areaJson }) => JSON.parse(areaJson));
}

/** Newest first. */
export async function listOfflinePoints(
  db: SqlExecutor,
  accountId: string,
  bounds: Bounds,
): Promise<OfflinePoint[]> {
  const rows = await db.getAll<Omit<OfflinePoint, 'isObscured'> & { isObscured: number }>(
    `SELECT id, lat, lng, species_id AS speciesId, taxon_group AS "group", observed_on AS day,
       is_obscured AS isObscured
     FROM offline_observations
     WHERE ${IS_VISIBLE_SQL} AND lng >= ?2 AND lat >= ?3 AND lng <= ?4 AND lat <= ?5
     GROUP BY id ORDER BY day DESC`,
    [accountId, ...bounds],
  );
  return rows.map((row) => ({ ...row, isObscured: row.isObscured === 1 }));
}

/** Newest first. */
export async function listOfflineObservations(
  db: SqlExecutor,
  accountId: string,
  ids: string[],
): Promise<Observation[]> {
  return orderBy(uniqBy(await listOfflineCopies(db, accountId, ids), 'id'), 'observedOn', 'desc');
}

export async function getOfflineObservation(
  db: SqlExecutor,
  accountId: string,
  id: string,
): Promise<{ observation: Observation; downloadedAt: number } | null> {
  const row = await db.getFirst<{ observationJson: string; downloadedAt: number }>(
    `SELECT observation_json AS observationJson,
       (SELECT downloaded_at FROM offline_areas WHERE offline_areas.id = offline_area_id) AS downloadedAt
     FROM offline_observations WHERE ${IS_VISIBLE_SQL} AND id = ?2 ORDER BY downloadedAt DESC`,
    [accountId, id],
  );
  return row && { observation: JSON.parse(row.observationJson), downloadedAt: row.downloadedAt };
}

export async function listOfflineObservationIds(
  db: SqlExecutor,
  accountId: string,
): Promise<string[]> {
  const rows = await db.getAll<{ id: string }>(
    `SELECT DISTINCT id FROM offline_observations WHERE ${IS_VISIBLE_SQL}`,
    [accountId],
  );
  return rows.map(({ id }) => id);
}

/** Overlapping areas can hold different copies of one record, and each of them is listed. */
export async function listOfflineCopies(
  db: SqlExecutor,
  accountId: string,
  ids: string[],
): Promise<Observation[]> {
  const rows = await db.getAll<{ observationJson: string }>(
    `SELECT observation_json AS observationJson FROM offline_observations
     WHERE ${IS_VISIBLE_SQL} AND id IN (SELECT value FROM json_each(?2))`,
    [accountId, JSON.stringify(ids)],
  );
  return rows.map(({ observationJson }) => JSON.parse(observationJson));
}

export async function replaceOfflineObservation(
  db: SqlExecutor,
  accountId: string,
  observation: Observation,
): Promise<void> {
  await db.run(
    `UPDATE offline_observations SET (${CONTENT_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`,
    [...listContentValues(observation, accountId), observation.id],
  );
}

export async function deleteOfflineObservations(
  db: SqlExecutor,
  accountId: string,
  ids: string[],
): Promise<void> {
  await db.run(
    `DELETE FROM offline_observations
     WHERE coalesce(account_id, ?1) = ?1 AND id IN (SELECT value FROM json_each(?2))`,
    [accountId, JSON.stringify(ids)],
  );
}
