import type { Migration } from '../migrate';

export const offlineAreasMigration: Migration = {
  name: '004-offline-areas',
  sql: `
    CREATE TABLE offline_areas (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      west REAL NOT NULL,
      south REAL NOT NULL,
      east REAL NOT NULL,
      north REAL NOT NULL,
      max_zoom INTEGER NOT NULL,
      state TEXT NOT NULL,
      error_code TEXT,
      progress REAL NOT NULL DEFAULT 0,
      tile_bytes INTEGER NOT NULL DEFAULT 0,
      data_bytes INTEGER NOT NULL DEFAULT 0,
      -- Milliseconds since the Unix epoch: when the download started, then when it completed.
      downloaded_at INTEGER NOT NULL
    );

    CREATE TABLE offline_outlines (
      offline_area_id TEXT NOT NULL REFERENCES offline_areas ON DELETE CASCADE,
      id TEXT NOT NULL,
      kind TEXT NOT NULL,
      area_json TEXT NOT NULL,
      PRIMARY KEY (offline_area_id, id)
    );

    -- Other people's records. The owner's are in own_records.
    CREATE TABLE offline_observations (
      offline_area_id TEXT NOT NULL REFERENCES offline_areas ON DELETE CASCADE,
      id TEXT NOT NULL,
      -- NULL for an open record; otherwise the only account that may see it.
      account_id TEXT,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      species_id TEXT,
      taxon_group TEXT,
      observed_on TEXT NOT NULL,
      is_obscured INTEGER NOT NULL,
      observation_json TEXT NOT NULL,
      PRIMARY KEY (offline_area_id, id)
    );
    CREATE INDEX offline_observations_by_position ON offline_observations (lat, lng);`,
};
