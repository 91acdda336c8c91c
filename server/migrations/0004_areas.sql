-- States, districts, conservation zones and habitats. A zone without a known boundary is a point.
CREATE TABLE areas (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('state', 'district', 'zone', 'habitat')),
  name text NOT NULL,
  -- Names by language code.
  local_names jsonb NOT NULL DEFAULT '{}',
  -- Every name of the area in the form of normalizeSearchText, each enclosed in vertical bars.
  search_text text NOT NULL,
  zone_type text CHECK (zone_type IN ('protected_area', 'community_reserve', 'wetland', 'other')),
  -- A zone's legal designation or a habitat's biome.
  designation text,
  state_name text,
  color text,
  geometry geometry(Geometry, 4326) NOT NULL
    CHECK (GeometryType(geometry) IN ('POINT', 'POLYGON', 'MULTIPOLYGON')),
  area_km2 double precision
    GENERATED ALWAYS AS (nullif(ST_Area(geometry::geography), 0) / 1e6) STORED,
  -- Simplified on write, so that a map request only serialises. See features/areas/detailLevels.ts.
  country_geometry geometry(Geometry, 4326)
    GENERATED ALWAYS AS (ST_Simplify(geometry, 0.03)) STORED,
  state_geometry geometry(Geometry, 4326)
    GENERATED ALWAYS AS (ST_Simplify(geometry, 0.008)) STORED,
  district_geometry geometry(Geometry, 4326)
    GENERATED ALWAYS AS (ST_Simplify(geometry, 0.002, true)) STORED,
  source text NOT NULL,
  licence text NOT NULL,
  is_sample boolean NOT NULL DEFAULT false,
  -- A load never changes a row that a curator has edited or deleted.
  is_curator_edited boolean NOT NULL DEFAULT false,
  is_deleted boolean NOT NULL DEFAULT false,
  CHECK ((kind = 'zone') = (zone_type IS NOT NULL))
);

CREATE INDEX ON areas USING gist (geometry);

-- Keyed by the source's own name, because sources lag behind the catalogue's taxonomy. A species
-- has the ranges of its name and its synonyms.
CREATE TABLE species_ranges (
  scientific_name text PRIMARY KEY,
  geometry geometry(MultiPolygon, 4326) NOT NULL,
  source text NOT NULL,
  licence text NOT NULL,
  is_sample boolean NOT NULL DEFAULT false,
  is_curator_edited boolean NOT NULL DEFAULT false
);

-- Successful OBIS responses, by grid-aligned bounding box.
CREATE TABLE obis_cache (
  bbox text PRIMARY KEY,
  total integer NOT NULL,
  occurrences json NOT NULL,
  accessed_at timestamptz NOT NULL
);

CREATE INDEX ON obis_cache (accessed_at);
