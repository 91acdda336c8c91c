import type { Migration } from '../migrate';

export const importsMigration: Migration = {
  name: '007-imports',
  sql: `
    CREATE TABLE imports (
      id TEXT PRIMARY KEY,
      account_id TEXT NOT NULL,
      -- 'queued', 'done' or 'undone'. It only moves forwards, whatever order responses arrive in.
      state TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      project_id TEXT,
      file_name TEXT NOT NULL,
      file_fingerprint TEXT NOT NULL,
      rows_total INTEGER NOT NULL,
      rows_accepted INTEGER NOT NULL,
      -- A request has been started, so the server may hold the import even while it is queued.
      is_attempted INTEGER NOT NULL DEFAULT 0,
      -- The body of POST /imports, until it is acknowledged.
      request_json TEXT,
      -- The skipped rows with their cells. Only the phone that read the file has them.
      skipped_json TEXT
    );`,
};
