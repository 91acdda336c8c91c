-- Change feed -------------------------------------------------------------------------------------

-- The advisory lock that a species change holds exclusively and every record write shares. It stops
-- a concurrent write from publishing a position under the species' previous status.
CREATE FUNCTION get_species_change_lock_key() RETURNS bigint LANGUAGE sql IMMUTABLE
  RETURN hashtext('species_change');

-- Every write to an account's records calls this first. It returns the last of version_count new
-- versions. The row lock on users makes version order equal commit order.
CREATE FUNCTION reserve_change_versions(owner_id uuid, version_count integer) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
  last_version bigint;
BEGIN
  PERFORM pg_advisory_xact_lock_shared(get_species_change_lock_key());
  UPDATE users SET change_version = change_version + version_count WHERE id = owner_id
  RETURNING change_version INTO last_version;
  RETURN last_version;
END $$;

CREATE TYPE record_kind AS ENUM ('observation', 'annotation');

CREATE TABLE tombstones (
  id uuid NOT NULL,
  kind record_kind NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  change_version bigint NOT NULL,
  PRIMARY KEY (id, kind)
);
CREATE INDEX ON tombstones (user_id, change_version);

-- Observations ------------------------------------------------------------------------------------

CREATE TYPE moderation_state AS ENUM ('visible', 'flagged', 'hidden');

CREATE TABLE observations (
  id uuid PRIMARY KEY,
  -- NULL once the account is deleted.
  user_id uuid REFERENCES users,
  change_version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  observed_at timestamptz NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision NOT NULL DEFAULT -1,
  project_id uuid REFERENCES projects,
  species_key integer REFERENCES species (species_key),
  count integer NOT NULL CHECK (count BETWEEN 1 AND 100000),
  sharing sharing_level NOT NULL,
  moderation_state moderation_state NOT NULL DEFAULT 'visible',

  -- derive_public_values() sets this block. Other viewers' queries use nothing more exact.
  public_lat_e6 integer NOT NULL,
  public_lng_e6 integer NOT NULL,
  -- The public position's cell of 2^16 microdegrees (about 7 km).
  cell_id integer NOT NULL,
  -- The day, and the month as yyyymm, in India.
  observed_on date NOT NULL,
  observed_month integer NOT NULL,
  -- NULL without a species.
  group_id smallint,
  is_obscured boolean NOT NULL,
  -- Open and not hidden: every viewer may see the row.
  is_public boolean NOT NULL,
  public_location geometry(Point, 4326) NOT NULL,

  blur_location boolean NOT NULL DEFAULT false,
  is_date_only boolean NOT NULL DEFAULT false,
  is_sample boolean NOT NULL DEFAULT false,
  free_text_name text,
  life_stage text,
  notes text NOT NULL DEFAULT '',
  local_knowledge text,
  source text NOT NULL DEFAULT 'field' CHECK (source IN ('field', 'import')),
  source_dataset_name text,
  source_url text,
  source_licence text,
  source_credit text,
  -- Every edit that has been applied, by which a retry is recognised.
  applied_edit_ids uuid[] NOT NULL DEFAULT '{}',

  CONSTRAINT has_name CHECK (species_key IS NOT NULL OR free_text_name IS NOT NULL),
  CONSTRAINT project_sharing_has_project CHECK (sharing <> 'project' OR project_id IS NOT NULL)
) WITH (
  -- Index-only scans need a current visibility map, which the default 20% threshold does not keep.
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 5000,
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 20000,
  autovacuum_analyze_scale_factor = 0.02
);

CREATE INDEX observations_by_cell ON observations (cell_id, observed_on)
  INCLUDE (public_lng_e6, public_lat_e6, species_key, observed_month, id, user_id, group_id,
           is_obscured)
  WHERE is_public;
CREATE INDEX observations_by_species ON observations (species_key, is_public, observed_on)
  INCLUDE (public_lng_e6, public_lat_e6, observed_month, life_stage);
CREATE INDEX observations_by_day ON observations (observed_on, id)
  INCLUDE (public_lng_e6, public_lat_e6, observed_month, group_id) WHERE is_public;
CREATE INDEX observations_by_location ON observations USING gist (public_location);
CREATE UNIQUE INDEX observations_by_version ON observations (user_id, change_version);
CREATE INDEX observations_restricted ON observations (user_id, is_public)
  INCLUDE (public_lng_e6, public_lat_e6, species_key, observed_on, observed_month, group_id)
  WHERE NOT is_public OR is_obscured;
CREATE INDEX observations_by_project ON observations (project_id, sharing)
  INCLUDE (public_lng_e6, public_lat_e6, species_key, observed_on, observed_month, user_id,
           moderation_state, group_id)
  WHERE project_id IS NOT NULL;

CREATE FUNCTION get_public_microdegrees(degrees double precision, is_obscured boolean)
RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN is_obscured THEN (round(degrees::numeric, 1) * 1000000)::integer
              ELSE (degrees * 1000000)::integer END;

CREATE FUNCTION derive_public_values() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_species_obscured boolean;
BEGIN
  SELECT group_id, is_obscured INTO NEW.group_id, is_species_obscured
  FROM species WHERE species_key = NEW.species_key;

  -- A record without a species is obscured too: it may turn out to be a threatened one.
  NEW.is_obscured := NEW.blur_location OR coalesce(is_species_obscured, true);
  NEW.is_public := NEW.sharing = 'open' AND NEW.moderation_state <> 'hidden';
  NEW.public_lat_e6 := get_public_microdegrees(NEW.lat, NEW.is_obscured);
  NEW.public_lng_e6 := get_public_microdegrees(NEW.lng, NEW.is_obscured);
  NEW.public_location :=
    ST_Point(NEW.public_lng_e6 / 1e6::float8, NEW.public_lat_e6 / 1e6::float8, 4326);
  NEW.cell_id := (NEW.public_lat_e6 >> 16) * 8192 + (NEW.public_lng_e6 >> 16);
  -- A fixed offset, as in the app. The named zone has other offsets before 1946.
  NEW.observed_on := (NEW.observed_at AT TIME ZONE INTERVAL '05:30')::date;
  NEW.observed_month := date_part('year', NEW.observed_on) * 100 + date_part('month', NEW.observed_on);
  RETURN NEW;
END $$;

CREATE TRIGGER derive_public_values BEFORE INSERT OR UPDATE ON observations
  FOR EACH ROW EXECUTE FUNCTION derive_public_values();

-- Rewrites the records of species whose protection or group has changed, whoever changed it.
CREATE FUNCTION apply_species_changes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_keys integer[];
  unprotected_keys integer[];
BEGIN
  SELECT array_agg(species_key),
         array_agg(species_key) FILTER (WHERE old_rows.is_obscured AND NOT new_rows.is_obscured)
  INTO changed_keys, unprotected_keys
  FROM old_rows JOIN new_rows USING (species_key)
  WHERE old_rows.is_obscured <> new_rows.is_obscured OR old_rows.group_id <> new_rows.group_id;
  IF changed_keys IS NULL THEN
    RETURN NULL;
  END IF;

  PERFORM pg_advisory_xact_lock(get_species_change_lock_key());

  WITH affected AS (
    SELECT id, user_id, row_number() OVER (PARTITION BY user_id) - 1 AS version_offset,
           -- Only the owner can make a record exact again.
           species_key = ANY (coalesce(unprotected_keys, '{}')) AND NOT blur_location AS needs_blur
    FROM observations WHERE species_key = ANY (changed_keys)
  ), reserved AS MATERIALIZED (
    SELECT user_id, reserve_change_versions(user_id, count(*)::integer) AS last_version
    FROM affected WHERE user_id IS NOT NULL GROUP BY user_id
  )
  UPDATE observations
  SET change_version = coalesce(last_version - version_offset, change_version),
      blur_location = blur_location OR needs_blur,
      -- An edit queued before this change then loses, instead of clearing blur_location unnoticed.
      updated_at = CASE WHEN needs_blur THEN greatest(updated_at, date_trunc('milliseconds', now()))
                        ELSE updated_at END
  FROM affected LEFT JOIN reserved USING (user_id)
  WHERE observations.id = affected.id;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_species_changes AFTER UPDATE ON species
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION apply_species_changes();

-- Map roll-up -------------------------------------------------------------------------------------

-- Public observations per cell of 2^cell_shift microdegrees. group_id 0 and observed_month 0 hold
-- the totals, and group_id -1 the records without a species. Shift 16 has only the grand total.
CREATE TABLE cell_counts (
  cell_shift smallint NOT NULL,
  group_id smallint NOT NULL,
  observed_month integer NOT NULL,
  cell_x integer NOT NULL,
  cell_y integer NOT NULL,
  row_count integer NOT NULL,
  lng_sum bigint NOT NULL,
  lat_sum bigint NOT NULL,
  PRIMARY KEY (cell_shift, group_id, observed_month, cell_x, cell_y)
) WITH (fillfactor = 90, autovacuum_vacuum_scale_factor = 0.02);

CREATE TYPE cell_count_change AS (
  group_id smallint, observed_month integer, lng_e6 integer, lat_e6 integer, weight integer
);

CREATE FUNCTION update_cell_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes cell_count_change[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    changes := ARRAY(
      SELECT (group_id, observed_month, public_lng_e6, public_lat_e6, 1)::cell_count_change
      FROM new_rows WHERE is_public);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    changes := changes || ARRAY(
      SELECT (group_id, observed_month, public_lng_e6, public_lat_e6, -1)::cell_count_change
      FROM old_rows WHERE is_public);
  END IF;

  INSERT INTO cell_counts AS stored
  SELECT level.cell_shift, level.group_id, level.observed_month,
         lng_e6 >> level.cell_shift, lat_e6 >> level.cell_shift,
         sum(weight), sum(weight * lng_e6), sum(weight * lat_e6)
  FROM unnest(changes) AS change,
    LATERAL (VALUES
      (16, 0, 0),
      (18, 0, 0),
      (18, 0, change.observed_month),
      (18, coalesce(change.group_id, -1), 0),
      (18, coalesce(change.group_id, -1), change.observed_month)
    ) AS level (cell_shift, group_id, observed_month)
  GROUP BY 1, 2, 3, 4, 5
  HAVING sum(weight) <> 0 OR sum(weight * lng_e6) <> 0 OR sum(weight * lat_e6) <> 0
  -- Concurrent writers lock rows in the same order, so they cannot deadlock.
  ORDER BY 1, 2, 3, 4, 5
  ON CONFLICT (cell_shift, group_id, observed_month, cell_x, cell_y) DO UPDATE
  SET row_count = stored.row_count + excluded.row_count,
      lng_sum = stored.lng_sum + excluded.lng_sum,
      lat_sum = stored.lat_sum + excluded.lat_sum;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_rows AFTER INSERT ON observations
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_cell_counts();
CREATE TRIGGER count_updated_rows AFTER UPDATE ON observations
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_cell_counts();
CREATE TRIGGER count_deleted_rows AFTER DELETE ON observations
  REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION update_cell_counts();

-- Photos ------------------------------------------------------------------------------------------

CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The SHA-256 of the uploaded bytes, which makes a repeated upload return the same key.
  content_hash bytea NOT NULL,
  uploaded_at timestamptz NOT NULL,
  -- Set for photos that come from a published data set.
  credit text,
  licence text,
  UNIQUE (user_id, content_hash)
);

CREATE TABLE observation_photos (
  observation_id uuid NOT NULL REFERENCES observations ON DELETE CASCADE,
  photo_index smallint NOT NULL,
  media_key uuid NOT NULL REFERENCES media,
  PRIMARY KEY (observation_id, photo_index)
);
CREATE INDEX ON observation_photos (media_key);
