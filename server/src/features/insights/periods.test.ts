import { describe, expect, it } from 'vitest';
import { getPreviousPeriod, listSeasonYears } from './periods.js';

describe('the previous period', () => {
  it('is the previous calendar year for a leap year', () => {
    expect(getPreviousPeriod({ from: '2024-01-01', to: '2024-12-31' })).toEqual({
      from: '2023-01-01',
      to: '2023-12-31',
    });
  });

  it('has as many days as a period of partial months', () => {
    expect(getPreviousPeriod({ from: '2024-03-05', to: '2024-03-14' })).toEqual({
      from: '2024-02-24',
      to: '2024-03-04',
    });
  });
});

describe('the seasons of a period', () => {
  it('mark a season that outlasts the period as partial', () => {
    expect(listSeasonYears({ from: '2023-12-01', to: '2024-05-30' })).toEqual([
      { year: 2024, season: 'winter', isPartial: false },
      { year: 2024, season: 'summer', isPartial: true },
    ]);
  });

  it('mark a season that ends with the period as whole', () => {
    expect(listSeasonYears({ from: '2023-12-01', to: '2024-02-29' })).toEqual([
      { year: 2024, season: 'winter', isPartial: false },
    ]);
  });
});
