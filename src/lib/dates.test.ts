import { formatDate, getIndiaDay, getIndiaTime, getSeason, toIndiaInstant } from './dates';

test('an early morning in India belongs to the day that has not begun in UTC', () => {
  expect(getIndiaDay('2024-07-14T23:30:00Z')).toBe('2024-07-15');
});

test('a day and time in India convert to an instant and back', () => {
  const instant = toIndiaInstant('2024-07-15', '05:00');

  expect([getIndiaDay(instant), getIndiaTime(instant)]).toEqual(['2024-07-15', '05:00']);
});

test.each([
  ['2023-12-01', 'winter'],
  ['2024-02-29', 'winter'],
  ['2024-03-01', 'summer'],
  ['2024-05-31', 'summer'],
  ['2024-06-01', 'monsoon'],
  ['2024-09-30', 'monsoon'],
  ['2024-10-01', 'post_monsoon'],
  ['2024-11-30', 'post_monsoon'],
])('%s is in %s', (day, expectedSeason) => {
  expect(getSeason(day)).toBe(expectedSeason);
});

test('the season changes at midnight in India', () => {
  expect(getSeason('2024-05-31T18:30:00Z')).toBe('monsoon');
});

test('a date is formatted as the day in India, in the given language', () => {
  expect(formatDate('2024-07-14T23:30:00Z', 'hi', 'longDay')).toBe('15 जुलाई 2024');
});
