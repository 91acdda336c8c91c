import type { Bounds } from '~/lib/mercator';

import type { SqlExecutor } from './connection';

export interface OfflineArea {
  id: string;
  name: string;
  bounds: Bounds;
  maxZoom: number;
  state: 'downloading' | 'incomplete' | 'complete';
  /** Why an incomplete download stopped. */
  errorCode: string | null;
  /** From 0 to 1. */
  progress: number;
  sizeBytes: number;
  downloadedAt: number;
}

type OfflineAreaRow = Omit<OfflineArea, 'bounds'> &
  Record<'west' | 'south' | 'east' | 'north', number>;

/** Newest first. */
export async function listOfflineAreas(db: SqlExecutor): Promise<OfflineArea[]> {
  const rows = await db.getAll<OfflineAreaRow>(
    `SELECT id, name, west, south, east, north, max_zoom AS maxZoom, state, error_code AS errorCode,
       progress, tile_bytes + data_bytes AS sizeBytes, downloaded_at AS downloadedAt
     FROM offline_areas ORDER BY rowid DESC`,
  );
  return rows.map(({ west, south, east, north, ...area }) => ({
    ...area,
    bounds: [west, south, east, north],
  }));
}

export async function insertOfflineArea(
  db: SqlExecutor,
  area: Pick<OfflineArea, 'id' | 'name' | 'bounds' | 'maxZoom' | 'downloadedAt'>,
): Promise<void> {
  await db.run(
    `INSERT INTO offline_areas (id, name, west, south, east, north, max_zoom, downloaded_at, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, 'downloading')`,
    [area.id, area.name, ...area.bounds, area.maxZoom, area.downloadedAt],
  );
}

export async function setOfflineAreaState(
  db: SqlExecutor,
  id: string,
  state: 'downloading' | 'incomplete',
  errorCode: string | null = null,
): Promise<void> {
  await db.run('UPDATE offline_areas SET state = ?, error_code = ? WHERE id = ?', [
    state,
    errorCode,
    id,
  ]);
}

export async function setOfflineAreaProgress(
  db: SqlExecutor,
  id: string,
  progress: number,
  tileBytes: number,
): Promise<void> {
  await db.run('UPDATE offline_areas SET progress = ?, tile_bytes = ? WHERE id = ?', [
    progress,
    Math.round(tileBytes),
    id,
  ]);
}

/** Without `tileBytes` the tiles are unchanged. */
export async function completeOfflineArea(
  db: SqlExecutor,
  id: string,
  downloadedAt: number,
  tileBytes?: number,
): Promise<void> {
  await db.run(
    `UPDATE offline_areas
     SET state = 'complete', progress = 1, downloaded_at = ?, tile_bytes = coalesce(?, tile_bytes)
     WHERE id = ?`,
    [downloadedAt, tileBytes ?? null, id],
  );
}

export async function deleteOfflineArea(db: SqlExecutor, id: string): Promise<void> {
  await db.run('DELETE FROM offline_areas WHERE id = ?', [id]);
}
