-- Pending invitations only. The address need not have an account.
CREATE TABLE project_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  email text NOT NULL CHECK (email = lower(email)),
  created_at timestamptz NOT NULL,
  UNIQUE (project_id, email)
);
CREATE INDEX ON project_invitations (email);

-- The lead who typed the member's address, and is therefore the only one who may see it.
ALTER TABLE project_members ADD COLUMN invited_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON project_members (invited_by);
