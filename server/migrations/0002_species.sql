CREATE TABLE taxon_groups (
  id smallint PRIMARY KEY CHECK (id > 0),
  name text NOT NULL UNIQUE
);

INSERT INTO taxon_groups (id, name) VALUES
  (1, 'algae'), (2, 'amphibians'), (3, 'arachnids'), (4, 'birds'), (5, 'butterflies'),
  (6, 'cnidarians'), (7, 'crustaceans'), (8, 'echinoderms'), (9, 'fishes'), (10, 'fungi'),
  (11, 'insects'), (12, 'mammals'), (13, 'molluscs'), (14, 'moths'), (15, 'odonates'),
  (16, 'other'), (17, 'plants'), (18, 'reptiles');

CREATE TABLE species (
  -- The lower-case, hyphenated binomial at first load. It survives a change of scientific_name.
  id text PRIMARY KEY CHECK (id ~ '^[a-z0-9]+(-[a-z0-9]+)+$'),
  -- A narrow key for the indexes of large tables. The API never exposes it.
  species_key integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  scientific_name text NOT NULL UNIQUE,
  kingdom text NOT NULL CHECK (kingdom IN ('plant', 'animal', 'fungi', 'other')),
  group_id smallint NOT NULL REFERENCES taxon_groups,
  family text,
  status text NOT NULL DEFAULT 'NE' CHECK (status IN ('LC', 'NT', 'VU', 'EN', 'CR', 'DD', 'NE')),
  status_source text,
  is_sensitive boolean NOT NULL DEFAULT false,
  -- Whether every record of the species is obscured for other viewers.
  is_obscured boolean NOT NULL
    GENERATED ALWAYS AS (is_sensitive OR status IN ('VU', 'EN', 'CR')) STORED,
  -- Member of the seed list of widely known species, which breaks ties in search.
  is_seed boolean NOT NULL DEFAULT false,
  source text NOT NULL DEFAULT 'curator',
  licence text,
  -- What a curator has set and loaders therefore leave alone: 'classification' (scientific_name,
  -- kingdom, group_id, family), 'status', 'sensitive' and 'names:<language>'.
  curator_fields text[] NOT NULL DEFAULT '{}'
);

CREATE INDEX ON species (group_id);

-- The form in which local names are compared: lower-case words, each preceded by a space, without
-- apostrophes and zero-width joiners. Indic vowel signs are kept.
CREATE FUNCTION normalize_species_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN rtrim(regexp_replace(
  ' ' || lower(translate(normalize(name, NFC), U&'\0027\2019\200C\200D', '')),
  '[\s.,()-]+', ' ', 'g'));

CREATE TABLE species_names (
  species_id text NOT NULL REFERENCES species ON DELETE CASCADE,
  language text NOT NULL
    CHECK (language IN ('en', 'hi', 'bn', 'ta', 'te', 'mr', 'kn', 'ml', 'gu', 'or')),
  name text NOT NULL,
  normalized_name text NOT NULL GENERATED ALWAYS AS (normalize_species_name(name)) STORED,
  -- The name that is displayed. The others serve search.
  is_preferred boolean NOT NULL DEFAULT false,
  source text NOT NULL,
  licence text,
  PRIMARY KEY (species_id, language, name)
);

CREATE UNIQUE INDEX species_names_preferred ON species_names (species_id, language)
  WHERE is_preferred;

CREATE INDEX ON species_names (normalized_name);

CREATE TABLE species_synonyms (
  synonym text PRIMARY KEY,
  species_id text NOT NULL REFERENCES species ON DELETE CASCADE,
  source text NOT NULL,
  licence text
);

CREATE INDEX ON species_synonyms (species_id);

-- One row. The version is random so that two databases never share one by coincidence.
CREATE TABLE species_catalogue (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO species_catalogue DEFAULT VALUES;

CREATE FUNCTION renew_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM changed_rows) THEN
    UPDATE species_catalogue SET version = gen_random_uuid();
  END IF;
  RETURN NULL;
END $$;

-- Any writer's change reaches phones, and a statement that changes no row keeps the version.
-- A trigger with a transition table takes one event, hence three per table.
DO $$
DECLARE
  table_name text;
  event_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['species', 'species_names', 'species_synonyms'] LOOP
    FOREACH event_name IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
      EXECUTE format(
        'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed_rows
         FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_version()',
        'renew_catalogue_version_on_' || event_name, event_name, table_name,
        CASE event_name WHEN 'delete' THEN 'OLD' ELSE 'NEW' END);
    END LOOP;
  END LOOP;
END $$;
