import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/pool.js';
import { queryRow } from '../../../db/queries.js';
import { assertNoDefect, assertVertexLimit } from '../../../geometry/assertValidGeometry.js';
import type { Feature } from '../../../geometry/parseFeatures.js';
import { limits } from '../../../limits.js';
import { assertZoneExtent } from './assertZoneExtent.js';
import { extractOutlines } from './extractOutlines.js';
import { readZoneDocument } from './readZoneDocument.js';
import { MAX_ZONE_NAME_LENGTH, type Outline, type ZonePreview } from './schemas.js';

/** A file with more outlines is offered only as their union. */
const MAX_PART_COUNT = 50;

/** Matches `name`, `Name`, `NAME` and publishers' variants such as `PA_NAME`. */
const NAME_PROPERTY_PATTERNS = [/^name$/i, /^name.en$|name$|^title$/i];

function getFeatureName({ properties }: Feature): string | null {
  const names = NAME_PROPERTY_PATTERNS.flatMap((pattern) =>
    Object.entries(properties).flatMap(([key, value]) =>
      pattern.test(key) && typeof value === 'string' ? [value.trim()] : [],
    ),
  );
  return names.find(Boolean)?.slice(0, MAX_ZONE_NAME_LENGTH).toWellFormed() ?? null;
}

/** The union also joins adjacent polygons, which would be an invalid MultiPolygon. */
function mergePolygons(database: Queryable, features: Feature[]) {
  const geometries = features.map(({ geometry }) => JSON.stringify(geometry));
  return queryRow<Omit<Outline, 'name'>>(
    database,
    sql`SELECT ST_AsGeoJSON(merged, 15)::json AS geometry,
               ST_Area(merged::geography) / 1e6 AS "areaKm2"
        FROM (
          SELECT ST_Union(polygon.geom) AS merged
          FROM unnest(${geometries}::text[]) AS geojson, ST_Dump(ST_GeomFromGeoJSON(geojson)) AS polygon
        ) AS outline`,
  );
}

function splitPolygons({ geometry }: Feature) {
  if (geometry.type !== 'MultiPolygon') return [geometry];
  return geometry.coordinates.map((coordinates) => ({ type: 'Polygon' as const, coordinates }));
}

/** Reads and validates an uploaded file. It stores nothing. */
export async function previewZoneFile(database: Queryable, file: Uint8Array): Promise<ZonePreview> {
  const features = extractOutlines(readZoneDocument(file));
  const polygons = features.flatMap(splitPolygons);
  assertVertexLimit(polygons, limits.zoneVertices);
  assertZoneExtent(polygons);
  await assertNoDefect(database, polygons);

  const parts: Outline[] = [];
  if (features.length > 1 && features.length <= MAX_PART_COUNT) {
    for (const feature of features) {
      parts.push({ name: getFeatureName(feature), ...(await mergePolygons(database, [feature])) });
    }
  }
  const names = [...new Set(features.map(getFeatureName))];
  const name = names.length === 1 ? (names[0] ?? null) : null;
  return { whole: { name, ...(await mergePolygons(database, features)) }, parts };
}
