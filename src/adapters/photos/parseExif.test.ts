import { parseExifDate, parseExifPosition } from './parseExif';

describe('parseExifPosition', () => {
  test.each([
    ['iOS', 10.34, 76.97],
    ['Android', -10.34, -76.97],
  ])('a south-western position from %s is negative', (_platform, GPSLatitude, GPSLongitude) => {
    const tags = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

    expect(parseExifPosition(tags)).toEqual({ lat: -10.34, lng: -76.97 });
  });

  test.each([
    {},
    { GPSLatitude: 10.34 },
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: 91, GPSLongitude: 76.97 },
    { GPSLatitude: NaN, GPSLongitude: 76.97 },
  ])('%p is no position', (tags) => {
    expect(parseExifPosition(tags)).toBeNull();
  });
});

describe('parseExifDate', () => {
  test('a time without an offset is India time', () => {
    const date = parseExifDate({ DateTimeOriginal: '2024:07:15 05:00:00' });

    expect(date).toEqual(new Date('2024-07-14T23:30:00Z'));
  });

  test('a recorded offset is applied', () => {
    const tags = { DateTimeOriginal: '2024:07:15 05:00:00', OffsetTimeOriginal: '+01:00' };

    expect(parseExifDate(tags)).toEqual(new Date('2024-07-15T04:00:00Z'));
  });

  test.each([undefined, '', '0000:00:00 00:00:00', '2024:02:30 10:00:00'])(
    '%p is no date',
    (DateTimeOriginal) => {
      expect(parseExifDate({ DateTimeOriginal })).toBeNull();
    },
  );
});
