import { expect, it } from 'vitest';
import { lineStringSchema } from './schemas.js';

it('reports only the first of many invalid positions', () => {
  const coordinates = [[76, 10], ...Array.from({ length: 1000 }, () => null)];

  const { error } = lineStringSchema.safeParse({ type: 'LineString', coordinates });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['coordinates', 1]]);
});
