-- Two more roll-ups, for the slowest maps: a period at state zoom, and one species nationwide.

-- cell_counts gains shift 19, which holds all groups together, by month.
INSERT INTO cell_counts
SELECT 19, 0, observed_month, cell_x >> 1, cell_y >> 1, sum(row_count), sum(lng_sum), sum(lat_sum)
FROM cell_counts WHERE cell_shift = 18 AND group_id = 0 AND observed_month <> 0
GROUP BY 3, 4, 5 ORDER BY 3, 4, 5;

-- Public observations of a species per cell of 2^20 microdegrees (about 115 km).
CREATE TABLE species_cell_counts (
  species_key integer NOT NULL,
  cell_x integer NOT NULL,
  cell_y integer NOT NULL,
  row_count integer NOT NULL,
  lng_sum bigint NOT NULL,
  lat_sum bigint NOT NULL,
  PRIMARY KEY (species_key, cell_x, cell_y)
) WITH (fillfactor = 90, autovacuum_vacuum_scale_factor = 0.02);

INSERT INTO species_cell_counts
SELECT species_key, public_lng_e6 >> 20, public_lat_e6 >> 20,
       count(*), sum(public_lng_e6), sum(public_lat_e6)
FROM observations WHERE is_public AND species_key IS NOT NULL GROUP BY 1, 2, 3 ORDER BY 1, 2, 3;

ALTER TYPE cell_count_change ADD ATTRIBUTE species_key integer;

CREATE OR REPLACE FUNCTION update_cell_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes cell_count_change[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    changes := ARRAY(
      SELECT (group_id, observed_month, public_lng_e6, public_lat_e6, 1,
              species_key)::cell_count_change
      FROM new_rows WHERE is_public);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    changes := changes || ARRAY(
      SELECT (group_id, observed_month, public_lng_e6, public_lat_e6, -1,
              species_key)::cell_count_change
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
      (18, coalesce(change.group_id, -1), change.observed_month),
      (19, 0, change.observed_month)
    ) AS level (cell_shift, group_id, observed_month)
  GROUP BY 1, 2, 3, 4, 5
  HAVING sum(weight) <> 0 OR sum(weight * lng_e6) <> 0 OR sum(weight * lat_e6) <> 0
  -- Concurrent writers lock rows in the same order, so they cannot deadlock.
  ORDER BY 1, 2, 3, 4, 5
  ON CONFLICT (cell_shift, group_id, observed_month, cell_x, cell_y) DO UPDATE
  SET row_count = stored.row_count + excluded.row_count,
      lng_sum = stored.lng_sum + excluded.lng_sum,
      lat_sum = stored.lat_sum + excluded.lat_sum;

  INSERT INTO species_cell_counts AS stored
  SELECT species_key, lng_e6 >> 20, lat_e6 >> 20,
         sum(weight), sum(weight * lng_e6), sum(weight * lat_e6)
  FROM unnest(changes) WHERE species_key IS NOT NULL
  GROUP BY 1, 2, 3
  HAVING sum(weight) <> 0 OR sum(weight * lng_e6) <> 0 OR sum(weight * lat_e6) <> 0
  ORDER BY 1, 2, 3
  ON CONFLICT (species_key, cell_x, cell_y) DO UPDATE
  SET row_count = stored.row_count + excluded.row_count,
      lng_sum = stored.lng_sum + excluded.lng_sum,
      lat_sum = stored.lat_sum + excluded.lat_sum;
  RETURN NULL;
END $$;

-- A species page looks for the few records with local knowledge among all of the species' records.
CREATE INDEX observations_with_local_knowledge ON observations (species_key, observed_on)
  WHERE is_public AND local_knowledge IS NOT NULL;
