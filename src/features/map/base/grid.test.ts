import { getGeometryBounds } from '~/lib/geoJson';

import { buildGrid, getScale } from './grid';

test('the grid reaches beyond the view on every side', () => {
  const [grid] = buildGrid([76, 11, 77, 13]).features;

  const [west, south, east, north] = grid ? getGeometryBounds(grid.geometry) : [];

  expect(west).toBeLessThan(75.5);
  expect(south).toBeLessThan(10);
  expect(east).toBeGreaterThan(77.5);
  expect(north).toBeGreaterThan(14);
});

test('the scale shortens a degree of longitude away from the equator', () => {
  const { distanceKm, widthFraction } = getScale([76, 29.5, 77, 30.5]);

  expect(distanceKm).toBe(20);
  expect(widthFraction).toBeCloseTo(20 / 96.4, 3);
});
