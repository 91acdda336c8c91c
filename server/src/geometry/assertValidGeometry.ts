import type { Queryable } from '../db/pool.js';
import { ApiError } from '../http/problems.js';
import { findGeometryDefect } from './findGeometryDefect.js';
import { listPositions } from './listPositions.js';
import type { Geometry } from './schemas.js';

/** The codes that `assertValidGeometry` throws, for the `problems` of a route. */
export const GEOMETRY_PROBLEMS = [
  'invalid_geometry',
  'self_intersecting_geometry',
  'too_many_vertices',
] as const;

/** The position that closes a ring is not a vertex of its own. */
function countVertices(geometry: Geometry): number {
  const positionCount = listPositions(geometry).length;
  if (geometry.type === 'Polygon') return positionCount - geometry.coordinates.length;
  if (geometry.type === 'MultiPolygon') return positionCount - geometry.coordinates.flat().length;
  return positionCount;
}

export function assertVertexLimit(geometries: Geometry[], maxVertexCount: number): void {
  const vertexCount = geometries.reduce((sum, geometry) => sum + countVertices(geometry), 0);
  if (vertexCount > maxVertexCount) {
    throw new ApiError(
      'too_many_vertices',
      `geometry must have at most ${maxVertexCount} vertices, received ${vertexCount}`,
    );
  }
}

export async function assertNoDefect(database: Queryable, geometries: Geometry[]): Promise<void> {
  const defect = await findGeometryDefect(database, geometries);
  if (defect) {
    const code = defect.isSelfIntersection ? 'self_intersecting_geometry' : 'invalid_geometry';
    throw new ApiError(code, `geometry is invalid: ${defect.reason}`);
  }
}

/** Checks geometry that a user drew or uploaded, and throws the matching `ApiError`. */
export async function assertValidGeometry(
  database: Queryable,
  geometry: Geometry,
  maxVertexCount: number,
): Promise<void> {
  assertVertexLimit([geometry], maxVertexCount);
  await assertNoDefect(database, [geometry]);
}
