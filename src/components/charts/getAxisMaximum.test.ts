import { getAxisMaximum } from './getAxisMaximum';

test.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [10, 10],
  [21, 30],
  [1700, 2000],
])('a tallest bar of %i gets an axis up to %i', (value, expectedMaximum) => {
  expect(getAxisMaximum(value)).toBe(expectedMaximum);
});
