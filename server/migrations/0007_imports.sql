CREATE TABLE imports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Made by the phone, which is how a retry is recognised.
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- An undone import keeps only its key, so that a late retry adds nothing.
  is_undone boolean NOT NULL DEFAULT false,
  project_id uuid REFERENCES projects ON DELETE SET NULL,
  file_name text NOT NULL DEFAULT '',
  file_fingerprint text NOT NULL DEFAULT '',
  column_map jsonb NOT NULL DEFAULT '{}',
  rows_total integer NOT NULL DEFAULT 0,
  rows_accepted integer NOT NULL DEFAULT 0,
  errors jsonb NOT NULL DEFAULT '[]',
  -- Includes records that have been deleted since.
  observation_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON imports (project_id);
