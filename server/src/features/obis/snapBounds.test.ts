import { describe, expect, it } from 'vitest';
import { snapBounds } from './snapBounds.js';

describe('snapBounds', () => {
  it('expands nearby viewports to one box', () => {
    expect(snapBounds([72.1, 10.2, 74.3, 13.4])).toEqual([72, 10, 75, 14]);
    expect(snapBounds([72.4, 10.5, 74.6, 13.7])).toEqual([72, 10, 75, 14]);
  });

  it('gives a point an area', () => {
    expect(snapBounds([72, 10, 72, 10])).toEqual([72, 10, 72.125, 10.125]);
  });

  it('stays inside the valid coordinates', () => {
    expect(snapBounds([-180, -90, 180, 90])).toEqual([-180, -90, 180, 90]);
    expect(snapBounds([180, 90, 180, 90])).toEqual([179.875, 89.875, 180, 90]);
  });
});
