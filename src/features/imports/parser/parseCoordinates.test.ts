import fc from 'fast-check';

import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';

const PROPERTY_OPTIONS = { seed: 20240715, numRuns: 500 };

test.each([
  '12.5',
  '12,5',
  '+12.5°',
  '1.25E+01',
  '１２.５',
  '12.5 N',
  'N12.5',
  '१२.५',
  `12°30'00"N`,
  '12° 30′',
  '12 30 0',
])('the latitude %s is 12.5', (cell) => expect(parseCoordinate(cell, 'lat')).toBe(12.5));

test.each(['12.5 E', '-12.5 N', `12°75'`, '12.5.3', '550m', '12.5 to 12.6'])(
  'the latitude %s is unreadable',
  (cell) => expect(parseCoordinate(cell, 'lat')).toBeNull(),
);

test.each([
  '12.5,77.25',
  '(12.5, 77.25)',
  '12,5; 77,25',
  '12,5 77,25',
  '12.5°N, 77.25°E',
  'N 12.5 E 77.25',
  '77.25E 12.5N',
  `12°30'00"N 77°15'00"E`,
  '12.5 77.25 920.5 4.8',
  'POINT(77.25 12.5)',
])('the cell %s holds 12.5, 77.25', (cell) => {
  expect(parseCoordinatePair(cell)).toEqual({ lat: 12.5, lng: 77.25 });
});

test.each([
  '12,97',
  '12.5',
  '12.5N 77.25N',
  '12.5, 77.2, 12.6',
  '28.59,77.24 to 28.60,77.25',
  'N 41.120, E 18.455',
  'near the temple',
])('the cell %s is not one position', (cell) => expect(parseCoordinatePair(cell)).toBeNull());

describe('properties', () => {
  const createDegrees = (max: number) =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

  function formatDms(degrees: number, hemispheres: string): string {
    const hundredths = Math.round(Math.abs(degrees) * 360_000);
    const minutes = Math.floor(hundredths / 6000);
    const hemisphere = hemispheres.charAt(degrees < 0 ? 1 : 0);
    return `${Math.floor(minutes / 60)}°${minutes % 60}'${(hundredths % 6000) / 100}"${hemisphere}`;
  }

  test('a decimal pair parses exactly with either decimal mark', () => {
    const marks = fc.constantFrom('.', ',');
    const separators = fc.constantFrom(' ', ', ', ';', ',');
    const property = fc.property(
      createDegrees(90),
      createDegrees(180),
      marks,
      separators,
      (lat, lng, mark, separator) => {
        const cell = [lat, lng].map((value) => value.toFixed(5).replace('.', mark)).join(separator);
        expect(parseCoordinatePair(cell)).toEqual({ lat, lng });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('degrees, minutes and seconds parse to within a metre', () => {
    const property = fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
      expect(parseCoordinatePair(`${formatDms(lat, 'NS')} ${formatDms(lng, 'EW')}`)).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any text gives null or finite numbers', () => {
    const unit = fc.constantFrom(...`0123456789.,- °'"NE`);
    const property = fc.property(fc.string({ unit, maxLength: 14 }), (cell) => {
      const position = parseCoordinatePair(cell);
      return position === null || Number.isFinite(position.lat + position.lng);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
