import { resolvePeriod } from './selection';

test.each([
  { preset: 'last12Months', today: '2025-07-15', from: '2024-07-16', to: '2025-07-15' },
  { preset: 'last12Months', today: '2024-02-29', from: '2023-03-01', to: '2024-02-29' },
  { preset: 'last5Years', today: '2025-12-31', from: '2021-01-01', to: '2025-12-31' },
  { preset: 'lastYear', today: '2025-01-01', from: '2024-01-01', to: '2024-12-31' },
] as const)('$preset on $today runs from $from to $to', ({ preset, today, from, to }) => {
  expect(resolvePeriod(preset, today)).toEqual({ from, to });
});
