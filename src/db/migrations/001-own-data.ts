import type { Migration } from '../migrate';

/** Times are milliseconds since the Unix epoch. `account_id` is a user id, or 'visitor'. */
export const ownDataMigration: Migration = {
  name: '001-own-data',
  sql: `
    CREATE TABLE accounts (
      account_id TEXT PRIMARY KEY,
      user_json TEXT NOT NULL,
      is_current INTEGER NOT NULL,
      -- The change feed has been applied up to this version.
      change_version INTEGER NOT NULL DEFAULT 0
    );

    CREATE TABLE own_records (
      id TEXT PRIMARY KEY,
      account_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      -- The unsent edit, if any. It and the next five columns are what the owner sees.
      edited_fields_json TEXT,
      photos_json TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      listed_at INTEGER NOT NULL,
      species_id TEXT,
      search_text TEXT NOT NULL,
      -- The newest copy that the server has sent. Discarding an edit returns to it.
      server_copy_json TEXT,
      change_version INTEGER NOT NULL DEFAULT 0,
      moderation_status TEXT NOT NULL DEFAULT 'synced',
      -- A tombstone, which keeps a late response from restoring the record. It has content only
      -- while it holds an unsent edit.
      is_deleted INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX own_records_by_date
      ON own_records (account_id, is_deleted, listed_at, id, kind, moderation_status);

    CREATE TABLE outbox_items (
      -- New for every edit, so acknowledging an older edit leaves a newer one queued.
      id TEXT PRIMARY KEY,
      account_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      target_id TEXT NOT NULL,
      payload_json TEXT NOT NULL,
      has_uploads INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      -- NULL once the item has failed: only the user retries it.
      due_at INTEGER,
      failure_count INTEGER NOT NULL DEFAULT 0,
      error_code TEXT,
      UNIQUE (target_id, kind, account_id)
    );
    CREATE INDEX outbox_items_by_due_time ON outbox_items (account_id, has_uploads, due_at);

    CREATE TABLE photo_files (
      path TEXT PRIMARY KEY,
      account_id TEXT NOT NULL,
      record_id TEXT NOT NULL,
      media_key TEXT,
      -- The row outlives its file, because an open form may still name the photo by path.
      is_evicted INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX photo_files_by_record ON photo_files (record_id);

    CREATE TABLE drafts (
      account_id TEXT NOT NULL,
      key TEXT NOT NULL,
      value_json TEXT NOT NULL,
      photo_paths_json TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (account_id, key)
    );

    CREATE TABLE cached_queries (
      account_id TEXT NOT NULL,
      key TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (account_id, key)
    );`,
};
