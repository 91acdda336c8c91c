import { bbox } from '@turf/bbox';

import type { Schemas } from '~/api/schemas';
import { fitCamera, projectToScreen, toLngLat, type Size } from '~/lib/mercator';

const MAX_ZOOM = 22;

/** Fits the outline into `size`, and returns its SVG path data with the camera that shows it. */
export function projectOutline(outline: Schemas['MultiPolygon'], size: Size, padding: number) {
  const [west, south, east, north] = bbox(outline);
  const camera = fitCamera([west, south, east, north], size, { padding, maxZoom: MAX_ZOOM });
  const rings = outline.coordinates.flat().map((ring) => {
    const points = ring.map((position) => projectToScreen(toLngLat(position), camera, size));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
  });
  return { path: rings.join(''), camera };
}
