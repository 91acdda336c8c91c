import { formatCoordinates, getSwapSuggestion, isInsideIndia, parseDegrees } from './coordinates';

describe('parseDegrees', () => {
  test.each([
    ['26.58', 26.58],
    [' -8,5 ', -8.5],
    ['२६.५८', 26.58],
    ['26.58°', 26.58],
    ['90', 90],
  ])('reads "%s" as %d', (text, expectedDegrees) => {
    expect(parseDegrees(text, 90)).toBe(expectedDegrees);
  });

  test.each(['', 'north', '90.1', '-91', '1e1', '0x10', '26.58, 93.17'])('rejects "%s"', (text) => {
    expect(parseDegrees(text, 90)).toBeNull();
  });
});

describe('isInsideIndia', () => {
  test('includes the edges of the bounding box', () => {
    expect(isInsideIndia({ lat: 6, lng: 98 })).toBe(true);
  });

  test('excludes a position beyond an edge', () => {
    expect(isInsideIndia({ lat: 5.99, lng: 80 })).toBe(false);
  });
});

describe('getSwapSuggestion', () => {
  test('exchanges the axes when that lands inside India', () => {
    expect(getSwapSuggestion({ lat: 77.59, lng: 12.97 })).toEqual({ lat: 12.97, lng: 77.59 });
  });

  test('suggests nothing for a position that is abroad either way', () => {
    expect(getSwapSuggestion({ lat: 51.5, lng: -0.12 })).toBeNull();
  });
});

test('formatCoordinates shows at most five decimals', () => {
  expect(formatCoordinates({ lat: 10.339712345, lng: 76.9 })).toBe('10.33971, 76.9');
});
