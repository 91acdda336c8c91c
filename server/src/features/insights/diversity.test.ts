import { describe, expect, it } from 'vitest';
import {
  computeChao1,
  computeRarefactionCurve,
  computeShannonIndex,
  computeSimpsonIndex,
} from './diversity.js';

// skbio/diversity/alpha/tests/test_base.py and test_chao1.py in github.com/scikit-bio/scikit-bio
describe("scikit-bio's worked examples", () => {
  it.each([
    { counts: [5, 5], expected: 0.693147181 },
    { counts: [0, 1, 2, 3, 4], expected: 1.279854226 },
    { counts: [5], expected: 0 },
  ])('give a Shannon index of $expected for $counts', ({ counts, expected }) => {
    expect(computeShannonIndex(counts)).toBeCloseTo(expected, 8);
  });

  it.each([
    { counts: [1, 0, 2, 5, 2], expected: 0.66 },
    { counts: [5], expected: 0 },
  ])('give a Simpson index of $expected for $counts', ({ counts, expected }) => {
    expect(computeSimpsonIndex(counts)).toBeCloseTo(expected, 8);
  });

  it.each([
    { counts: [0, 1, 1, 4, 2, 5, 2, 4, 1, 2], expected: 9.75 },
    { counts: [2, 2, 4, 5], expected: 4 },
    { counts: [1, 1, 4, 5], expected: 5 },
  ])('give a Chao1 of $expected for $counts', ({ counts, expected }) => {
    expect(computeChao1(counts)).toBe(expected);
  });
});

describe('the rarefaction curve', () => {
  // tests/testthat/_snaps/rarefaction.md in github.com/tesselle/tabula, on data from Magurran 1988
  it.each([
    { recordCount: 1, expected: 1 },
    { recordCount: 2, expected: 1.818182 },
    { recordCount: 7, expected: 4.511693 },
    { recordCount: 13, expected: 6.556735 },
  ])("equals tabula's $expected species at $recordCount records", ({ recordCount, expected }) => {
    const curve = computeRarefactionCurve([9, 3, 0, 4, 2, 1, 1, 0, 1, 0, 1, 1]);
    const point = curve.find((candidate) => candidate.recordCount === recordCount);
    expect(point?.richness).toBeCloseTo(expected, 6);
  });

  it('runs from zero to the observed richness for a million records', () => {
    const curve = computeRarefactionCurve([600_000, 399_999, 1]);
    expect([curve.at(0), curve.at(-1)]).toEqual([
      { recordCount: 0, richness: 0 },
      { recordCount: 1_000_000, richness: 3 },
    ]);
  });
});
