import type { BoundingBox } from '../../src/lib/coordinates.js';

function buildPolygon(...vertices: [number, number][]) {
  return { type: 'Polygon' as const, coordinates: [[...vertices, ...vertices.slice(0, 1)]] };
}

export function buildRectangle([west, south, east, north]: BoundingBox) {
  return buildPolygon([west, south], [east, south], [east, north], [west, north]);
}

export function buildSelfIntersectingPolygon([west, south, east, north]: BoundingBox) {
  return buildPolygon([west, south], [east, north], [east, south], [west, north]);
}

export function buildCircle(lng: number, lat: number, radius: number, vertexCount: number) {
  const vertices = Array.from({ length: vertexCount }, (_, index): [number, number] => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [lng + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
  return buildPolygon(...vertices);
}

export function buildFeature(properties: Record<string, unknown>, geometry: unknown) {
  return { type: 'Feature', properties, geometry };
}

export function buildCollection(features: unknown[]) {
  return { type: 'FeatureCollection', features };
}
