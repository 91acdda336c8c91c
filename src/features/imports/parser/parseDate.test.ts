import fc from 'fast-check';

import { applyTimeCell, detectDateOrder, parseDate, parseDateParts } from './parseDate';

const OPTIONS = { dateOrder: 'dayFirst', today: '2025-07-15' } as const;
const PROPERTY_OPTIONS = { seed: 20240715, numRuns: 500 };

function parseDay(cell: string) {
  const result = parseDate(cell, OPTIONS);
  return typeof result === 'string' ? result : result.day;
}

test.each([
  '2021-09-01',
  '2021/9/1',
  '20210901',
  '01/09/2021',
  '1.9.21',
  '1st September 2021',
  '01-Sep-21',
  'Sept 1, 2021',
  'Wednesday, 1 September 2021',
  '०१/०९/२०२१',
  '01/09/2021 4:48 PM',
  '2021-08-31T19:13Z',
  '2021-08-31 20:00:00 UTC',
  '2021-09-01T06:00/2021-09-01T09:00',
])('%s is 1 September 2021 in India', (cell) => {
  expect(parseDay(cell)).toBe('2021-09-01');
});

test.each(['2016', '2015-06', '06/2015', 'June 2015', 'Jun-15', '2018/2019', '2023-06-01/02'])(
  '%s does not name one day',
  (cell) => expect(parseDay(cell)).toBe('date_not_one_day'),
);

test.each(['44822', '31/02/2021', '17/9/2020 2.30PM to 3PM', '14/09/2020 13:00-13:30', 'monsoon'])(
  '%s is unreadable',
  (cell) => expect(parseDay(cell)).toBe('date_unreadable'),
);

test('a two-digit year is the latest that is not in the future', () => {
  expect(['15/07/25', '16/07/25'].map(parseDay)).toEqual(['2025-07-15', '1925-07-16']);
});

test('local midnight is a date without a time', () => {
  expect(parseDate('2021-09-01 00:00:00', OPTIONS)).toEqual({ day: '2021-09-01', instant: null });
});

test.each(['07:15 AM', '0715 hrs', '2021-09-01 01:45:00 UTC'])(
  'the time cell %s is 07:15',
  (cell) => {
    const { instant } = applyTimeCell({ day: '2021-09-01', instant: null }, cell, OPTIONS);
    expect(instant).toBe(Date.parse('2021-09-01T07:15:00+05:30'));
  },
);

test('an unreadable time leaves the day', () => {
  const date = { day: '2021-09-01', instant: null };
  expect(applyTimeCell(date, 'morning', OPTIONS)).toEqual(date);
});

test('separate columns may name the month', () => {
  expect(parseDateParts(['1947', 'Mar', '6.0'], OPTIONS)).toMatchObject({ day: '1947-03-06' });
});

test('no day is invented for a year and a month', () => {
  expect(parseDateParts(['1947', '3', ''], OPTIONS)).toBe('date_not_one_day');
});

test.each([
  [['01/09/2021', '02/09/2021'], 'dayFirst'],
  [['01/09/2021', '09/25/2021'], 'monthFirst'],
  [['25/09/2021', '09/25/2021'], 'dayFirst'],
  [['2021-09-01', '1 Sep 2021'], null],
])('the order of %j is %s', (cells, expectedOrder) => {
  expect(detectDateOrder(cells)).toBe(expectedOrder);
});

describe('properties', () => {
  const instants = fc.date({
    min: new Date('1900-01-02T00:00:00Z'),
    max: new Date('2025-07-14T00:00:00Z'),
    noInvalidDate: true,
  });

  test('every spelling of a day parses to that day', () => {
    const spellings = fc.constantFrom<Intl.DateTimeFormatOptions['dateStyle']>('long', 'full');
    const property = fc.property(
      instants,
      spellings,
      fc.constantFrom('/', '-', '.'),
      (instant, dateStyle, separator) => {
        const day = instant.toISOString().slice(0, 10);
        const cells = [
          day.replaceAll('-', separator),
          day.split('-').reverse().map(Number).join(separator),
          instant.toLocaleDateString('en-GB', { dateStyle, timeZone: 'UTC' }),
          instant.toLocaleDateString('en-US', { dateStyle, timeZone: 'UTC' }),
        ];
        expect(cells.map(parseDay)).toEqual(cells.map(() => day));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a UTC timestamp keeps its instant and takes the day in India', () => {
    const property = fc.property(instants, (instant) => {
      expect(parseDate(instant.toISOString(), OPTIONS)).toEqual({
        day: new Date(instant.getTime() + 5.5 * 3_600_000).toISOString().slice(0, 10),
        instant: Math.floor(instant.getTime() / 1000) * 1000,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any numbers give an error or a day of the calendar', () => {
    const parts = fc.array(fc.oneof(fc.nat(40), fc.nat(2100)), { minLength: 1, maxLength: 4 });
    const property = fc.property(parts, fc.constantFrom('/', '-', ' '), (numbers, separator) => {
      const day = parseDay(numbers.join(separator));
      return day.startsWith('date_') || new Date(day).toISOString().startsWith(day);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
