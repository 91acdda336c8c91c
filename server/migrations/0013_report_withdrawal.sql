-- A curator has ended the report's publication, which its owner cannot start again.
ALTER TABLE reports
  ADD COLUMN withdrawn_at timestamptz,
  ADD COLUMN withdrawn_by uuid REFERENCES users ON DELETE SET NULL,
  ADD CONSTRAINT withdrawn_report_is_unpublished CHECK (withdrawn_at IS NULL OR NOT is_published);

CREATE INDEX ON reports (withdrawn_by);
