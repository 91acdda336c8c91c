import {
  fitCamera,
  getVisibleBounds,
  projectToScreen,
  unprojectFromScreen,
  type MapCamera,
} from './mercator';

const SIZE = { width: 400, height: 600 };

test('the world is 512 points wide at zoom 0', () => {
  expect(projectToScreen([180, 0], { center: [0, 0], zoom: 0 }, SIZE)).toEqual({ x: 456, y: 300 });
});

test('unprojecting reverses projecting', () => {
  const camera: MapCamera = { center: [78, 22], zoom: 5 };
  const position = unprojectFromScreen(projectToScreen([93.17, 26.58], camera, SIZE), camera, SIZE);
  expect(position).toEqual([expect.closeTo(93.17, 8), expect.closeTo(26.58, 8)]);
});

test('a fitted camera shows wide bounds from edge to edge', () => {
  const camera = fitCamera([70, 20, 90, 22], SIZE, { padding: 0, maxZoom: 14 });
  const [west, , east] = getVisibleBounds(camera, SIZE);
  expect([west, east]).toEqual([expect.closeTo(70), expect.closeTo(90)]);
});

test('the bounds of a single point are fitted at maxZoom', () => {
  expect(fitCamera([77, 10, 77, 10], SIZE, { padding: 20, maxZoom: 14 }).zoom).toBe(14);
});
