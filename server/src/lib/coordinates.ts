/** West, south, east, north, in degrees. Every edge is inclusive. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

export function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * 1e6);
}

export function toDegrees(microdegrees: number): number {
  return microdegrees / 1e6;
}
