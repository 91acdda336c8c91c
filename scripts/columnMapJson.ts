import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import type { ColumnMap, ImportField } from '~/features/imports/parser/types';

const columnSchema = z.string().nullish();

const columnMapJsonSchema = z.strictObject({
  name: columnSchema,
  date: z.union([columnSchema, z.array(z.string()).min(1).max(3)]).optional(),
  year: columnSchema,
  month: columnSchema,
  day: columnSchema,
  lat: columnSchema,
  lng: columnSchema,
  count: columnSchema,
  time: columnSchema,
  notes: columnSchema,
  lifeStage: columnSchema,
  licence: columnSchema,
  credit: columnSchema,
} satisfies Record<ImportField, z.ZodType>);

/** In JSON an unmapped field may be null, and `date` may list the year, month and day columns. */
export function parseColumnMapJson(json: unknown): ColumnMap {
  const result = columnMapJsonSchema.safeParse(json);
  if (!result.success) {
    const fields = Object.keys(columnMapJsonSchema.shape).join(', ');
    throw new Error(`COLUMN_MAP_JSON must map only these fields to column names: ${fields}`);
  }
  const { date } = result.data;
  const [year, month, day] = Array.isArray(date) ? date : [];
  const columns = { year, month, day, ...result.data };
  return pickBy(columns, (column): column is string => typeof column === 'string');
}

export function formatColumnMapJson({
  name,
  date,
  year,
  month,
  day,
  lat,
  lng,
  ...rest
}: ColumnMap) {
  const dateColumns = date ?? [year, month, day].filter(Boolean);
  return { name, date: dateColumns, lat, lng, count: null, ...rest };
}
