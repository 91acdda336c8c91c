import { listPositions } from '../../../geometry/listPositions.js';
import type { Geometry } from '../../../geometry/schemas.js';
import { ApiError } from '../../../http/problems.js';

/** PostGIS cannot measure an outline with an edge that reaches halfway around the globe. */
const MAX_EXTENT_DEGREES = 90;

function measureExtent(positions: number[][], axisIndex: number): number {
  const values = positions.map((position) => position[axisIndex] ?? 0);
  // Spreading 100,000 values into Math.max could overflow the stack.
  return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
}

export function assertZoneExtent(geometries: Geometry[]): void {
  const positions = geometries.flatMap(listPositions);
  const extent = Math.max(measureExtent(positions, 0), measureExtent(positions, 1));
  if (extent > MAX_EXTENT_DEGREES) {
    throw new ApiError(
      'invalid_geometry',
      `geometry must span at most ${MAX_EXTENT_DEGREES} degrees, received ${extent}`,
    );
  }
}
