-- The roll-up of insights. Distinct species cannot be added up across cells or periods, so it keeps
-- every record, but in four bytes, which the server counts far faster than PostgreSQL can group rows.

-- A big-endian integer: species_key (0 without a species), then 4 bits of month and 5 bits of day.
CREATE FUNCTION pack_record(species_key integer, observed_on date) RETURNS bytea
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN int4send(coalesce(species_key, 0) * 512 + date_part('month', observed_on)::integer * 32
                + date_part('day', observed_on)::integer);

CREATE FUNCTION split_records(records bytea) RETURNS SETOF bytea LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
  SELECT substr(records, byte_index, 4) FROM generate_series(1, length(records), 4) AS byte_index;
END;

-- The public observations of a cell and a year, packed and in no order.
CREATE TABLE cell_records (
  cell_id integer NOT NULL,
  observed_year integer NOT NULL,
  records bytea NOT NULL,
  PRIMARY KEY (cell_id, observed_year)
) WITH (fillfactor = 90, autovacuum_vacuum_scale_factor = 0.02, toast_tuple_target = 8160);
-- The bytes hardly compress, and every write would try.
ALTER TABLE cell_records ALTER records SET STORAGE EXTERNAL;

CREATE FUNCTION update_cell_records() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added cell_records[] := '{}';
  removed cell_records[] := '{}';
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added := ARRAY(
      SELECT (cell_id, observed_month / 100, pack_record(species_key, observed_on))::cell_records
      FROM new_rows WHERE is_public);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed := ARRAY(
      SELECT (cell_id, observed_month / 100, pack_record(species_key, observed_on))::cell_records
      FROM old_rows WHERE is_public);
  END IF;
  IF added = removed THEN
    RETURN NULL;
  END IF;

  -- This also locks the rows that only lose records, so that all writers lock in key order.
  INSERT INTO cell_records AS stored
  SELECT cell_id, observed_year, string_agg(records, '')
  FROM (SELECT * FROM unnest(added)
        UNION ALL SELECT cell_id, observed_year, '' FROM unnest(removed)) AS changes
  GROUP BY 1, 2 ORDER BY 1, 2
  ON CONFLICT (cell_id, observed_year) DO UPDATE SET records = stored.records || excluded.records;

  IF removed <> '{}' THEN
    UPDATE cell_records AS stored
    SET records = (
      SELECT coalesce(string_agg(record, ''), '')
      FROM (SELECT * FROM split_records(stored.records)
            EXCEPT ALL SELECT * FROM unnest(removal.records)) AS remaining (record))
    FROM (SELECT cell_id, observed_year, array_agg(records) AS records
          FROM unnest(removed) GROUP BY 1, 2) AS removal
    WHERE (stored.cell_id, stored.observed_year) = (removal.cell_id, removal.observed_year);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER pack_inserted_rows AFTER INSERT ON observations
  REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_cell_records();
CREATE TRIGGER pack_updated_rows AFTER UPDATE ON observations
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_cell_records();
CREATE TRIGGER pack_deleted_rows AFTER DELETE ON observations
  REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION update_cell_records();

-- CREATE TRIGGER has locked out writers, so no record is missed.
INSERT INTO cell_records
SELECT cell_id, observed_month / 100, string_agg(pack_record(species_key, observed_on), '')
FROM observations WHERE is_public GROUP BY 1, 2 ORDER BY 1, 2;

-- Every request for insights lists these species.
CREATE INDEX species_threatened ON species (species_key) WHERE status IN ('VU', 'EN', 'CR');
