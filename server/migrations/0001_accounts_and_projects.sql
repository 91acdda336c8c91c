CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text,
  language text NOT NULL DEFAULT 'en',
  roles text[] NOT NULL DEFAULT '{contributor}',
  -- The last version issued to this account's change feed.
  change_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 80);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TYPE sharing_level AS ENUM ('open', 'project', 'private');

CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  area geometry(MultiPolygon, 4326),
  default_sharing sharing_level NOT NULL DEFAULT 'project',
  consent_note text NOT NULL DEFAULT '',
  allows_local_knowledge boolean NOT NULL DEFAULT false,
  community_name text,
  consented_on date,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT consent_names_community_and_date
    CHECK (NOT allows_local_knowledge OR (community_name IS NOT NULL AND consented_on IS NOT NULL))
);
CREATE INDEX ON projects (owner_id);

-- Accepted memberships only. The project's owner has a row too.
CREATE TABLE project_members (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON project_members (user_id);
