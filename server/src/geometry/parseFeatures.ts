import { z } from 'zod';
import { listPositions } from './listPositions.js';
import { areaGeometrySchema, type AreaGeometry } from './schemas.js';

export interface Feature {
  properties: Record<string, unknown>;
  geometry: AreaGeometry;
}

export class GeoJsonError extends Error {
  /** `featureIndex` is zero-based; the message counts from one. */
  constructor(message: string, featureIndex?: number) {
    super(featureIndex === undefined ? message : `feature ${featureIndex + 1}: ${message}`);
  }
}

/** The positions are projected, in another datum, or in latitude, longitude order. */
export class CoordinateSystemError extends GeoJsonError {}

const CONVERSION_HINT = 'convert it with: ogr2ogr -t_srs EPSG:4326 output.geojson INPUT';
const WGS84_NAME_PATTERN = /(CRS:?84|\b4326|\b4979)$/i;

const rawFeatureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});

const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });
const collectionSchema = z.object({ features: z.array(z.unknown()) });

function parseJson(text: string, featureIndex?: number): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new GeoJsonError(`not valid JSON (${String(error)})`, featureIndex);
  }
}

/** In one JSON document, a line that ends an object is never followed by one that starts another. */
export function parseGeoJsonDocument(fileText: string): unknown {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  const isLineDelimited = /\}[ \r]*\n\s*\{/.test(text);
  return isLineDelimited ? { features: text.split(/\n\s*/).map(parseJson) } : parseJson(text);
}

function removeAltitudes(coordinates: unknown): unknown {
  if (!Array.isArray(coordinates)) return coordinates;
  return typeof coordinates[0] === 'number'
    ? coordinates.slice(0, 2)
    : coordinates.map(removeAltitudes);
}

function parseFeature(value: unknown, index: number): Feature {
  const feature = rawFeatureSchema.safeParse(value).data;
  if (!feature) throw new GeoJsonError('not a GeoJSON Feature', index);
  if (!feature.geometry) throw new GeoJsonError('geometry is missing', index);

  const { type, coordinates } = feature.geometry;
  const result = areaGeometrySchema.safeParse({ type, coordinates: removeAltitudes(coordinates) });
  if (!result.success) {
    const [issue] = result.error.issues;
    const message = `${type} is invalid: ${issue?.message}`;
    const isOutOfRange = issue?.code === 'custom' && issue.params?.isOutOfRange === true;
    throw isOutOfRange
      ? new CoordinateSystemError(message, index)
      : new GeoJsonError(message, index);
  }
  return { properties: feature.properties ?? {}, geometry: result.data };
}

/** India spans longitudes 68-98 and latitudes 6-38, so swapped axes put it in the Arctic. */
function hasSwappedAxes({ geometry }: Feature): boolean {
  return listPositions(geometry).every(([x = 0, y = 0]) => x >= 6 && x <= 38 && y >= 68);
}

/** Parses a FeatureCollection, a Feature, or one Feature per line. Throws `GeoJsonError`. */
export function parseFeatures(text: string): Feature[] {
  return readFeatures(parseGeoJsonDocument(text));
}

/** Validates a parsed FeatureCollection or Feature. Throws `GeoJsonError`. */
export function readFeatures(document: unknown): Feature[] {
  const crsName = crsSchema.safeParse(document).data?.crs.properties.name;
  if (crsName && !WGS84_NAME_PATTERN.test(crsName)) {
    throw new CoordinateSystemError(
      `coordinate system must be WGS 84, received ${crsName}; ${CONVERSION_HINT}`,
    );
  }

  const isSingleFeature = rawFeatureSchema.safeParse(document).success;
  const values = isSingleFeature ? [document] : collectionSchema.safeParse(document).data?.features;
  if (!values?.length) throw new GeoJsonError('expected a GeoJSON FeatureCollection with features');

  const features = values.map(parseFeature);
  if (features.every(hasSwappedAxes)) {
    throw new CoordinateSystemError(
      'positions must be longitude, latitude; received latitude, longitude',
    );
  }
  return features;
}
