import { kinks } from '@turf/kinks';
import type { LineString, Point, Polygon, Position } from 'geojson';

import { apiLimits } from '~/api/generated/limits';

export const MAX_VERTEX_COUNT = apiLimits.drawnGeometryVertices;

export type DrawnGeometry = Point | LineString | Polygon;

export type Shape = DrawnGeometry['type'];

export interface Drawing {
  shape: Shape;
  /** A polygon's ring is open here: `toGeometry` repeats the first vertex. */
  vertices: Position[];
  /** The state that Undo returns to. */
  previous: Drawing | null;
}

/** A drawing without its undo history, as a draft stores it. */
export type UnfinishedShape = Omit<Drawing, 'previous'>;

export type DrawingAction =
  | { type: 'add'; position: Position }
  | { type: 'move'; index: number; position: Position }
  | { type: 'remove'; index: number }
  | { type: 'setShape'; shape: Shape }
  | { type: 'undo' };

const MIN_VERTEX_COUNTS: Record<Shape, number> = { Point: 1, LineString: 2, Polygon: 3 };

function listVertices(geometry: DrawnGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.coordinates[0]?.slice(0, -1) ?? [];
}

export function createDrawing(shape: Shape, geometry: DrawnGeometry | null = null): Drawing {
  if (!geometry) return { shape, vertices: [], previous: null };
  return { shape: geometry.type, vertices: listVertices(geometry), previous: null };
}

export function isAtVertexLimit({ vertices }: Drawing): boolean {
  return vertices.length >= MAX_VERTEX_COUNT;
}

function addVertex(drawing: Drawing, position: Position): Drawing {
  if (drawing.shape === 'Point') return { ...drawing, vertices: [position], previous: drawing };
  // A double tap repeats a vertex, which would count as a self-intersection.
  const isDuplicate = drawing.vertices.some(
    ([lng, lat]) => lng === position[0] && lat === position[1],
  );
  if (isDuplicate || isAtVertexLimit(drawing)) return drawing;
  return { ...drawing, vertices: [...drawing.vertices, position], previous: drawing };
}

export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { shape, vertices } = drawing;
  switch (action.type) {
    case 'add':
      return addVertex(drawing, action.position);
    case 'move':
      return {
        shape,
        vertices: vertices.map((vertex, index) =>
          index === action.index ? action.position : vertex,
        ),
        previous: drawing,
      };
    case 'remove':
      return {
        shape,
        vertices: vertices.filter((_, index) => index !== action.index),
        previous: drawing,
      };
    case 'setShape':
      if (action.shape === shape) return drawing;
      return {
        shape: action.shape,
        vertices: action.shape === 'Point' ? vertices.slice(0, 1) : vertices,
        previous: vertices.length > 0 ? drawing : drawing.previous,
      };
    case 'undo':
      return drawing.previous ?? drawing;
  }
}

/** Returns null while the drawing has too few vertices for its shape. */
export function toGeometry({ shape, vertices }: Drawing): DrawnGeometry | null {
  const [firstVertex] = vertices;
  if (!firstVertex || vertices.length < MIN_VERTEX_COUNTS[shape]) return null;
  if (shape === 'Point') return { type: shape, coordinates: firstVertex };
  if (shape === 'LineString') return { type: shape, coordinates: vertices };
  return { type: shape, coordinates: [[...vertices, firstVertex]] };
}

/** Returns what the map draws between the vertices. A polygon without a valid interior is a line. */
export function toOutline(drawing: Drawing): DrawnGeometry | null {
  if (drawing.shape === 'Point') return null;
  const geometry = toGeometry(drawing) ?? toGeometry({ ...drawing, shape: 'LineString' });
  if (geometry?.type !== 'Polygon' || !isSelfIntersecting(geometry)) return geometry;
  return { type: 'LineString', coordinates: geometry.coordinates.flat() };
}

/** A line may cross itself, as a path does. */
export function isSelfIntersecting(geometry: DrawnGeometry): boolean {
  return geometry.type === 'Polygon' && kinks(geometry).features.length > 0;
}
