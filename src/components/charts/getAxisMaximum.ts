const ROUND_MULTIPLES = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round number that is at least `value` and whose half is a whole number too. */
export function getAxisMaximum(value: number): number {
  const half = Math.max(1, value / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const roundHalves = ROUND_MULTIPLES.map((multiple) => multiple * magnitude);
  return 2 * (roundHalves.find((step) => step >= half && Number.isInteger(step)) ?? half);
}
