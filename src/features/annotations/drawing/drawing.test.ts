import type { Position } from 'geojson';

import {
  createDrawing,
  isSelfIntersecting,
  MAX_VERTEX_COUNT,
  reduceDrawing,
  toGeometry,
  toOutline,
  type Drawing,
  type Shape,
} from './drawing';

const SOUTH_WEST = [77, 12];
const SOUTH_EAST = [78, 12];
const NORTH_EAST = [78, 13];
const NORTH_WEST = [77, 13];

function drawShape(shape: Shape, positions: Position[]): Drawing {
  return positions.reduce(
    (drawing, position) => reduceDrawing(drawing, { type: 'add', position }),
    createDrawing(shape),
  );
}

test('a second tap moves a point', () => {
  const drawing = drawShape('Point', [SOUTH_WEST, NORTH_EAST]);

  expect(toGeometry(drawing)).toEqual({ type: 'Point', coordinates: NORTH_EAST });
});

test('a polygon closes its ring', () => {
  const drawing = drawShape('Polygon', [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);

  expect(toGeometry(drawing)?.coordinates).toEqual([
    [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, SOUTH_WEST],
  ]);
});

test('a polygon with two vertices is incomplete and shows as a line', () => {
  const drawing = drawShape('Polygon', [SOUTH_WEST, SOUTH_EAST]);

  expect(toGeometry(drawing)).toBeNull();
  expect(toOutline(drawing)?.type).toBe('LineString');
});

test('a saved polygon opens with the vertices that were drawn', () => {
  const vertices = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST];
  const geometry = toGeometry(drawShape('Polygon', vertices));

  expect(createDrawing('Point', geometry)).toEqual({ shape: 'Polygon', vertices, previous: null });
});

test('a double tap adds one vertex', () => {
  expect(drawShape('LineString', [SOUTH_WEST, SOUTH_WEST]).vertices).toEqual([SOUTH_WEST]);
});

test('moving a vertex leaves the others', () => {
  const drawing = drawShape('LineString', [SOUTH_WEST, SOUTH_EAST]);

  const moved = reduceDrawing(drawing, { type: 'move', index: 0, position: NORTH_WEST });

  expect(moved.vertices).toEqual([NORTH_WEST, SOUTH_EAST]);
});

test('undo restores a removed vertex at its index', () => {
  const drawing = drawShape('LineString', [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  const shortened = reduceDrawing(drawing, { type: 'remove', index: 1 });

  expect(shortened.vertices).toEqual([SOUTH_WEST, NORTH_EAST]);
  expect(reduceDrawing(shortened, { type: 'undo' })).toEqual(drawing);
});

test('undo restores the vertices that a switch to a point dropped', () => {
  const drawing = drawShape('Polygon', [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  const point = reduceDrawing(drawing, { type: 'setShape', shape: 'Point' });

  expect(reduceDrawing(point, { type: 'undo' })).toEqual(drawing);
});

test('a drawing at the vertex limit takes no further vertex', () => {
  const coordinates = Array.from({ length: MAX_VERTEX_COUNT }, (_, index) => [80, index / 100]);
  const drawing = createDrawing('LineString', { type: 'LineString', coordinates });

  expect(reduceDrawing(drawing, { type: 'add', position: SOUTH_WEST })).toBe(drawing);
});

describe('isSelfIntersecting', () => {
  const crossingPath = [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST];

  test('is true for a polygon whose edges cross', () => {
    const coordinates = [[...crossingPath, SOUTH_WEST]];

    expect(isSelfIntersecting({ type: 'Polygon', coordinates })).toBe(true);
  });

  test('is false for a square', () => {
    const coordinates = [[SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST, SOUTH_WEST]];

    expect(isSelfIntersecting({ type: 'Polygon', coordinates })).toBe(false);
  });

  test('is false for a line that crosses itself', () => {
    expect(isSelfIntersecting({ type: 'LineString', coordinates: crossingPath })).toBe(false);
  });
});
