import { z } from 'zod';
import {
  CoordinateSystemError,
  GeoJsonError,
  readFeatures,
  type Feature,
} from '../../../geometry/parseFeatures.js';
import { ApiError } from '../../../http/problems.js';

const MIN_CLOSED_RING_LENGTH = 4;

const ringSchema = z.array(z.array(z.number()));
type Ring = z.infer<typeof ringSchema>;

const geometrySchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  geometries: z.array(z.unknown()).optional(),
});

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown(),
});

const documentSchema = z.object({
  type: z.string().optional(),
  crs: z.unknown().optional(),
  features: z.array(featureSchema.partial()).optional(),
});

function isClosed(ring: Ring): boolean {
  return String(ring.at(0)?.slice(0, 2)) === String(ring.at(-1)?.slice(0, 2));
}

function closeRing(ring: Ring): Ring {
  return isClosed(ring) ? ring : [...ring, ...ring.slice(0, 1)];
}

function parseRings(coordinates: unknown): Ring[] {
  return z.array(ringSchema).parse(coordinates);
}

/** A path that ends where it starts is how CAD exports and walked boundaries store an outline. */
function listClosedPaths(paths: Ring[]): Ring[][] {
  return paths
    .filter((path) => path.length >= MIN_CLOSED_RING_LENGTH && isClosed(path))
    .map((path) => [path]);
}

/** Lists a geometry's polygons. Label points and open paths yield none. */
function listPolygons(geometry: unknown): Ring[][] {
  if (!geometry) return [];
  const { type, coordinates, geometries = [] } = geometrySchema.parse(geometry);
  switch (type) {
    case 'Polygon':
      return [parseRings(coordinates).map(closeRing)];
    case 'MultiPolygon':
      return z
        .array(z.unknown())
        .parse(coordinates)
        .map((rings) => parseRings(rings).map(closeRing));
    case 'LineString':
      return listClosedPaths([ringSchema.parse(coordinates)]);
    case 'MultiLineString':
      return listClosedPaths(parseRings(coordinates));
    default:
      return geometries.flatMap(listPolygons);
  }
}

function readOutlines(document: unknown): Feature[] {
  const { type, crs, features } = documentSchema.parse(document);
  const soleFeature = type === 'Feature' ? document : { geometry: type && document };
  const outlines = (features ?? [featureSchema.parse(soleFeature)]).flatMap((feature) => {
    const coordinates = listPolygons(feature.geometry);
    const geometry = { type: 'MultiPolygon', coordinates };
    return coordinates.length > 0 ? [{ ...feature, type: 'Feature', geometry }] : [];
  });
  if (outlines.length === 0) {
    throw new ApiError('missing_outline', 'file must hold a polygon or a closed path');
  }
  return readFeatures({ crs, features: outlines });
}

/** Returns one MultiPolygon feature for each feature of `document` that encloses an area. */
export function extractOutlines(document: unknown): Feature[] {
  try {
    return readOutlines(document);
  } catch (error) {
    if (error instanceof CoordinateSystemError) {
      throw new ApiError('wrong_coordinate_system', error.message);
    }
    if (error instanceof GeoJsonError) throw new ApiError('invalid_geometry', error.message);
    if (error instanceof z.ZodError) {
      throw new ApiError('invalid_geometry', `GeoJSON is malformed: ${error.issues[0]?.message}`);
    }
    throw error;
  }
}
