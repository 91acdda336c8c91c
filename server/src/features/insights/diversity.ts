// Each function takes the number of records of every species. docs/insights.md has the sources.

const RAREFACTION_STEP_COUNT = 24;

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function listProportions(counts: number[]): number[] {
  const total = sum(counts);
  return counts.filter((count) => count > 0).map((count) => count / total);
}

/** H' = -Σ p ln p */
export function computeShannonIndex(counts: number[]): number {
  return sum(listProportions(counts).map((proportion) => -proportion * Math.log(proportion)));
}

/** 1 - Σ p² */
export function computeSimpsonIndex(counts: number[]): number {
  return 1 - sum(listProportions(counts).map((proportion) => proportion ** 2));
}

/** The bias-corrected form, S + F1 (F1 - 1) / (2 (F2 + 1)), which is defined without doubletons. */
export function computeChao1(counts: number[]): number {
  const richness = counts.filter((count) => count > 0).length;
  const singletonCount = counts.filter((count) => count === 1).length;
  const doubletonCount = counts.filter((count) => count === 2).length;
  return richness + (singletonCount * (singletonCount - 1)) / (2 * (doubletonCount + 1));
}

/** Returns ln C(n, k) for n up to `maximum`. The coefficients themselves overflow from n = 1030. */
function createLogBinomial(maximum: number) {
  const logFactorials = new Float64Array(maximum + 1);
  const getLogFactorial = (n: number) => logFactorials[n] ?? NaN;
  for (let n = 2; n <= maximum; n++) logFactorials[n] = getLogFactorial(n - 1) + Math.log(n);
  return (n: number, k: number) =>
    k > n ? -Infinity : getLogFactorial(n) - getLogFactorial(k) - getLogFactorial(n - k);
}

/**
 * Hurlbert's expected richness among n of the N records, Σ (1 - C(N - Nᵢ, n) / C(N, n)), at evenly
 * spaced n from 0 to N.
 */
export function computeRarefactionCurve(counts: number[]) {
  const total = sum(counts);
  const getLogBinomial = createLogBinomial(total);
  const stepCount = Math.min(total, RAREFACTION_STEP_COUNT);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const recordCount = Math.round((total * step) / stepCount);
    const logSampleCount = getLogBinomial(total, recordCount);
    const presenceProbabilities = counts.map(
      (count) => 1 - Math.exp(getLogBinomial(total - count, recordCount) - logSampleCount),
    );
    return { recordCount, richness: sum(presenceProbabilities) };
  });
}
