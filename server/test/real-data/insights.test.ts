import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { listRealDataSets } from '../../dev/dataSets.js';
import { loadDataSets } from '../../dev/loadDataSets.js';
import { queryRow, queryRows } from '../../src/db/queries.js';
import type { InsightsInput } from '../../src/features/insights/schemas.js';
import { buildRectangle } from '../factories/geojson.js';
import { getDetails, getInsights } from '../insights/support.js';
import { getReferenceDataDirectory } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
await loadDataSets(
  context.dependencies,
  listRealDataSets(getReferenceDataDirectory()),
  () => undefined,
);

const PERIOD = { from: '2000-01-15', to: '2026-06-15' };

// Applies the rules to the exact values, and uses none of the product's derived columns.
await database.query(`
  CREATE TABLE plain_records AS
  SELECT species.id AS species_id, status IN ('VU', 'EN', 'CR') AS is_threatened, is_rounded, day,
    CASE WHEN extract(month FROM day) IN (12, 1, 2) THEN 'winter'
         WHEN extract(month FROM day) <= 5 THEN 'summer'
         WHEN extract(month FROM day) <= 9 THEN 'monsoon' ELSE 'post_monsoon' END AS season,
    ST_Point(round(lng::numeric, digits), round(lat::numeric, digits), 4326) AS point
  FROM observations LEFT JOIN species USING (species_key),
    LATERAL (SELECT (observed_at AT TIME ZONE 'Asia/Kolkata')::date AS day,
                    blur_location OR species.id IS NULL OR is_sensitive
                      OR status IN ('VU', 'EN', 'CR') AS is_rounded) AS derived,
    LATERAL (SELECT CASE WHEN is_rounded THEN 1 ELSE 6 END AS digits) AS rounding
  WHERE sharing = 'open' AND moderation_state <> 'hidden'
    AND day BETWEEN '${PERIOD.from}' AND '${PERIOD.to}';
  CREATE INDEX ON plain_records USING gist (point)`);

function getPlainFigures({ areaId, areaGeo }: InsightsInput) {
  const geometry = areaId
    ? sql`(SELECT geometry FROM areas WHERE id = ${areaId})`
    : sql`ST_GeomFromGeoJSON(${JSON.stringify(areaGeo)})`;
  return queryRow<{ recordCount: number }>(
    database,
    sql`WITH records AS (SELECT * FROM plain_records WHERE ST_Covers(${geometry}, point))
        SELECT count(*) AS "recordCount", count(DISTINCT species_id) AS richness,
          count(DISTINCT day) AS "surveyDayCount",
          count(*) FILTER (WHERE species_id IS NULL) AS "unidentifiedCount",
          ARRAY(SELECT concat_ws(' ', season, count(*), count(DISTINCT species_id)) FROM records
                GROUP BY season ORDER BY season COLLATE "C") AS seasons,
          ARRAY(SELECT concat_ws(' ', to_char(day, 'YYYY-MM'), count(*)) FROM records
                GROUP BY to_char(day, 'YYYY-MM') ORDER BY 1) AS months,
          ARRAY(SELECT concat_ws(' ', species_id, count(*)) FROM records WHERE is_threatened
                GROUP BY species_id ORDER BY count(*) DESC, species_id) AS threatened,
          ARRAY(SELECT concat_ws(' ', species_id, count(*)) FROM plain_records
                WHERE is_threatened AND NOT ST_Covers(${geometry}, point)
                  AND ST_Intersects(${geometry}, ST_Expand(point, 0.05))
                GROUP BY species_id ORDER BY count(*) DESC, species_id) AS nearby
        FROM records`,
  );
}

async function getProductFigures(input: InsightsInput) {
  const { recordCount, richness, seasons, trend, threatened } = await getInsights(visitor, input);
  const { effort, nearbyThreatened } = await getDetails(visitor, input);
  const hasRecords = (entry: { recordCount: number }) => entry.recordCount > 0;
  const formatSpecies = (entries: typeof threatened) =>
    entries.map((entry) => `${entry.species.id} ${entry.recordCount}`);
  return {
    recordCount,
    richness,
    surveyDayCount: effort.surveyDayCount,
    unidentifiedCount: effort.unidentifiedCount,
    seasons: seasons
      .filter(hasRecords)
      .map((entry) => `${entry.season} ${entry.recordCount} ${entry.richness}`)
      .sort(),
    months: trend.filter(hasRecords).map((entry) => `${entry.month} ${entry.recordCount}`),
    threatened: formatSpecies(threatened),
    nearby: formatSpecies(nearbyThreatened),
  };
}

async function expectPlainFigures(area: Pick<InsightsInput, 'areaId' | 'areaGeo'>) {
  const input = { ...area, ...PERIOD };
  const expectedFigures = await getPlainFigures(input);
  expect(expectedFigures.recordCount).toBeGreaterThan(0);
  expect(await getProductFigures(input)).toEqual(expectedFigures);
}

describe('insights on the real occurrences equal a plain query', () => {
  it.each(['district', 'zone', 'state'])(
    'in the eight busiest areas of the kind %s',
    async (kind) => {
      const areas = await queryRows<{ areaId: string }>(
        database,
        sql`SELECT id AS "areaId" FROM areas JOIN plain_records ON ST_Intersects(geometry, point)
          WHERE kind = ${kind} AND area_km2 IS NOT NULL
          GROUP BY id ORDER BY count(*) DESC, id LIMIT 8`,
      );
      expect(areas).toHaveLength(8);
      for (const area of areas) await expectPlainFigures(area);
    },
  );

  it('in polygons whose corners and edges run through rounded points', async () => {
    const { lng, lat } = await queryRow<{ lng: number; lat: number }>(
      database,
      sql`SELECT ST_X(point) AS lng, ST_Y(point) AS lat FROM plain_records WHERE is_rounded
          GROUP BY lng, lat ORDER BY count(*) DESC, lng, lat LIMIT 1`,
    );
    const addDegrees = (value: number, offset: number) => Number((value + offset).toFixed(1));
    await expectPlainFigures({
      areaGeo: buildRectangle([lng, lat, addDegrees(lng, 1), addDegrees(lat, 1)]),
    });
    await expectPlainFigures({
      areaGeo: buildRectangle([addDegrees(lng, -1), addDegrees(lat, -1), lng, addDegrees(lat, 1)]),
    });
  });
});
