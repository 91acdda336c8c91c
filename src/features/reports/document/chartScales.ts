import { getAxisMaximum } from '~/components/charts/getAxisMaximum';

import type { LineChartData } from './types';

const MIN_TINT_OPACITY = 0.12;
const MAX_TINT_OPACITY = 0.45;

/** Both axes start at zero. */
export function getLineChartDomain({ points, reference }: LineChartData) {
  return {
    xMaximum: points.at(-1)?.x ?? 1,
    yMaximum: getAxisMaximum(Math.max(reference?.y ?? 0, ...points.map(({ y }) => y))),
  };
}

/** A calendar cell's tint, relative to its row. It stays pale enough for text. */
export function getTintOpacity(value: number, rowValues: number[]): number {
  if (value === 0) return 0;
  return (
    MIN_TINT_OPACITY + ((MAX_TINT_OPACITY - MIN_TINT_OPACITY) * value) / Math.max(...rowValues)
  );
}
