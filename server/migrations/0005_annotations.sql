-- The centroid, rounded like an obscured observation.
CREATE FUNCTION get_rounded_centre(shape geometry) RETURNS geometry LANGUAGE sql IMMUTABLE
  RETURN ST_Point(get_public_microdegrees(ST_X(ST_Centroid(shape)), true) / 1e6::float8,
                  get_public_microdegrees(ST_Y(ST_Centroid(shape)), true) / 1e6::float8, 4326);

-- The sync, sharing and moderation columns match those of observations, whose code they share.
CREATE TABLE annotations (
  id uuid PRIMARY KEY,
  -- NULL once the account is deleted.
  user_id uuid REFERENCES users,
  change_version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  applied_edit_ids uuid[] NOT NULL DEFAULT '{}',
  geometry geometry(Geometry, 4326) NOT NULL
    CHECK (GeometryType(geometry) IN ('POINT', 'LINESTRING', 'POLYGON')),
  category text NOT NULL
    CHECK (category IN ('habitat', 'water_source', 'threat', 'sacred_grove', 'other')),
  title text NOT NULL,
  note text NOT NULL DEFAULT '',
  project_id uuid REFERENCES projects,
  sharing sharing_level NOT NULL,
  blur_location boolean NOT NULL,
  moderation_state moderation_state NOT NULL DEFAULT 'visible',
  is_sample boolean NOT NULL DEFAULT false,
  is_public boolean NOT NULL
    GENERATED ALWAYS AS (sharing = 'open' AND moderation_state <> 'hidden') STORED,
  -- Other viewers' queries use nothing more exact.
  public_geometry geometry(Geometry, 4326) NOT NULL GENERATED ALWAYS AS (
    CASE WHEN blur_location THEN get_rounded_centre(geometry) ELSE geometry END) STORED,
  CONSTRAINT project_sharing_has_project CHECK (sharing <> 'project' OR project_id IS NOT NULL)
);

CREATE INDEX ON annotations USING gist (public_geometry);
CREATE UNIQUE INDEX ON annotations (user_id, change_version);
CREATE INDEX ON annotations (project_id) WHERE project_id IS NOT NULL;
