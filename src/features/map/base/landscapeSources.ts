import type { Feature } from 'geojson';

import type { MapSource } from '~/adapters/map/types';
import { toCollection, toFeature } from '~/lib/geoJson';
import type { LngLat } from '~/lib/mercator';
import type { MapColors } from '~/theme/mapColors';

interface Landscape {
  color: 'mountains' | 'desert' | 'forest';
  radiusDegrees: number;
  lines: LngLat[][];
}

/** Model-drawn centre lines of the largest landscapes. They tint the map and are not data. */
// prettier-ignore
const LANDSCAPES: Record<string, Landscape> = {
  // The Hindu Kush, Karakoram and Himalaya, and the Tibetan plateau.
  highlands: {
    color: 'mountains',
    radiusDegrees: 3,
    lines: [
      [[67, 34.8], [73, 36.6], [77, 35.2], [80, 32.2], [84, 30.2], [89, 29.4], [95, 30.2], [99, 29.5]],
      [[80, 35.5], [86, 34], [92, 33.5], [99, 33.5]],
    ],
  },
  // The Thar and Balochistan.
  deserts: {
    color: 'desert',
    radiusDegrees: 2.8,
    lines: [[[70.6, 25.8], [71.6, 27.4], [73.2, 28.8]], [[60, 29], [65.5, 28.6]]],
  },
  // The forests of central India, and of the north-east and Myanmar.
  inlandForests: {
    color: 'forest',
    radiusDegrees: 2.2,
    lines: [
      [[77, 22], [80.6, 22.2], [81.2, 19.4], [83.6, 20.8], [85.4, 22.2]],
      [[96.6, 27], [94.6, 25.6], [93.6, 23], [94.6, 20.5]],
      [[98, 25], [98.5, 20], [102, 19]],
    ],
  },
  // The Western and Eastern Ghats, the Himalayan foothills and the Khasi hills.
  hillForests: {
    color: 'forest',
    radiusDegrees: 1.1,
    lines: [
      [[73.7, 20.8], [73.8, 17.4], [74.6, 14.8], [75.6, 12.6], [76.7, 11.2], [77.2, 9.2]],
      [[78.9, 16.2], [78.9, 13.8], [78.3, 11.9]],
      [[74.2, 33.4], [77.6, 30.6], [80.6, 28.9], [84.6, 27.6], [89, 26.9], [93, 27.3], [95.4, 28.3]],
      [[90.3, 25.5], [92.8, 25.4]],
    ],
  },
};

const POINTS_PER_DEGREE_AT_ZOOM_0 = 512 / 360;
const MAX_ZOOM = 7;

/** Places overlapping circles along `line`, which blur into one band. */
function sampleLine(line: LngLat[], spacingDegrees: number): LngLat[] {
  return line.flatMap(([lng, lat], index) => {
    const next = line[index + 1];
    if (!next) return [[lng, lat]];
    const stepCount = Math.ceil(Math.hypot(next[0] - lng, next[1] - lat) / spacingDegrees);
    return Array.from({ length: stepCount }, (_, step): LngLat => [
      lng + ((next[0] - lng) * step) / stepCount,
      lat + ((next[1] - lat) * step) / stepCount,
    ]);
  });
}

/** Soft tints for mountains, desert and forest at the scale of the country and its states. */
export function buildLandscapeSources(colors: MapColors): MapSource[] {
  return Object.entries(LANDSCAPES).map(([name, { color, radiusDegrees, lines }]) => {
    const id = `base-${name}`;
    const radius = radiusDegrees * POINTS_PER_DEGREE_AT_ZOOM_0;
    const features: Feature[] = lines
      .flatMap((line) => sampleLine(line, radiusDegrees / 3))
      .map((coordinates) => toFeature({ type: 'Point', coordinates }));
    return {
      id,
      data: toCollection(features),
      layers: [
        {
          id,
          type: 'circle',
          maxZoom: MAX_ZOOM,
          paint: {
            circleColor: colors[color],
            circleBlur: 1,
            circleRadius: [
              'interpolate',
              ['exponential', 2],
              ['zoom'],
              0,
              radius,
              MAX_ZOOM,
              radius * 2 ** MAX_ZOOM,
            ],
            circleOpacity: ['interpolate', ['exponential', 1], ['zoom'], 5, 0.3, MAX_ZOOM, 0],
          },
        },
      ],
    };
  });
}
