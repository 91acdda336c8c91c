CREATE TABLE alert_rules (
  -- Made by the phone, so that saving is idempotent.
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('species', 'area', 'news')),
  species_key integer REFERENCES species (species_key),
  -- A district or zone is referenced, not copied: its outline has thousands of vertices.
  area_id text REFERENCES areas ON DELETE CASCADE,
  drawn_area geometry(Polygon, 4326),
  topic text,
  is_active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  CHECK ((kind = 'species') = (species_key IS NOT NULL)),
  CHECK ((kind = 'news') = (topic IS NOT NULL)),
  CONSTRAINT has_area_of_kind CHECK (CASE kind
    WHEN 'species' THEN num_nonnulls(area_id, drawn_area) <= 1
    WHEN 'area' THEN num_nonnulls(area_id, drawn_area) = 1
    ELSE num_nonnulls(area_id, drawn_area) = 0 END)
);
CREATE INDEX ON alert_rules (user_id);
CREATE INDEX ON alert_rules (species_key) WHERE species_key IS NOT NULL;
-- One index for each branch of features/alerts/matchQueries.ts.
CREATE INDEX alert_rules_anywhere ON alert_rules (species_key)
  WHERE is_active AND area_id IS NULL AND drawn_area IS NULL;
CREATE INDEX alert_rules_by_area ON alert_rules (area_id, species_key) WHERE area_id IS NOT NULL;
CREATE INDEX alert_rules_by_drawn_area ON alert_rules USING gist (drawn_area)
  WHERE is_active AND drawn_area IS NOT NULL;
CREATE INDEX alert_rules_by_topic ON alert_rules (topic) WHERE is_active AND topic IS NOT NULL;

-- A row holds references and no text. Its target is read anew each time, so that a record that is
-- deleted, hidden or made private leaves every inbox at once.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('observation', 'import', 'news')),
  rule_id uuid REFERENCES alert_rules ON DELETE SET NULL,
  -- Copied from the rule, which may be edited later.
  species_key integer REFERENCES species (species_key),
  area_id text REFERENCES areas ON DELETE SET NULL,
  observation_id uuid REFERENCES observations ON DELETE SET NULL,
  article_id uuid REFERENCES articles ON DELETE SET NULL,
  import_id uuid,
  -- The records of the import that matched the rule.
  imported_ids uuid[],
  -- The inbox's sort key. For an obscured record it is the end of the day, so that the row's
  -- neighbours do not give its time away.
  listed_at timestamptz(3) NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- The day in India whose push limit this row counts against.
  push_day date,
  is_pushed boolean NOT NULL DEFAULT false
);
CREATE INDEX notifications_inbox ON notifications (user_id, listed_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_of_imports ON notifications (user_id) WHERE kind = 'import';
CREATE INDEX notifications_by_push_day ON notifications (user_id, push_day)
  WHERE push_day IS NOT NULL;
-- These make a repeated job add nothing.
CREATE UNIQUE INDEX ON notifications (observation_id, user_id) WHERE observation_id IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (article_id, user_id) WHERE article_id IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (rule_id, import_id) WHERE rule_id IS NOT NULL;
CREATE INDEX ON notifications (species_key) WHERE species_key IS NOT NULL;
CREATE INDEX ON notifications (area_id) WHERE area_id IS NOT NULL;

CREATE TABLE devices (
  push_token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Pushes end with the session that asked for them.
  session_token_hash bytea NOT NULL REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (session_token_hash);

-- Messages that Expo has accepted and whose receipts have not been read yet.
CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  push_token text NOT NULL REFERENCES devices ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON push_tickets (push_token);
