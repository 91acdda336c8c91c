CREATE TABLE reports (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  notes text NOT NULL,
  -- The responses of POST /insights and POST /insights/details, which are never recomputed.
  insights jsonb NOT NULL,
  details jsonb NOT NULL,
  -- Neither the figures nor the area come from a project.
  is_open_data boolean NOT NULL,
  is_published boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CONSTRAINT published_report_is_open_data CHECK (is_open_data OR NOT is_published)
);

CREATE INDEX ON reports (user_id, created_at, id);
CREATE INDEX ON reports (created_at, id) WHERE is_published;
