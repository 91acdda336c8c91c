import { matchesFilters, type MapFilters } from './mapFilters';

const RECORD = { speciesId: 'pavo-cristatus', group: 'birds', day: '2024-07-15' } as const;

test.each<MapFilters>([
  {},
  { group: 'birds' },
  { speciesId: 'pavo-cristatus' },
  { from: '2024-07-15', to: '2024-07-15' },
  { season: 'monsoon' },
])('a peafowl of 15 July matches %j', (filters) =>
  expect(matchesFilters(RECORD, filters)).toBe(true),
);

test.each<MapFilters>([
  { group: 'plants' },
  { speciesId: 'panthera-tigris' },
  { from: '2024-07-16' },
  { to: '2024-07-14' },
  { season: 'winter' },
])('a peafowl of 15 July does not match %j', (filters) =>
  expect(matchesFilters(RECORD, filters)).toBe(false),
);
