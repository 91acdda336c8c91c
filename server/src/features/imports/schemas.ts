import { z } from 'zod';
import { createCursorSchema, cursorTimeSchema } from '../../http/paging.js';
import {
  daySchema,
  latitudeSchema,
  longitudeSchema,
  pageLimitSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { getIndiaDay } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import { lifeStageSchema, observationInputSchema } from '../observations/schemas.js';
import { speciesIdSchema } from '../species/schemas.js';

const MAX_ROW_COUNT = 5000;

const rowNumberSchema = z.int32().min(1).meta({ description: 'As a spreadsheet numbers it.' });
const nameSchema = z.string().trim().min(1).max(200);

const importFieldSchema = z.enum([
  'name',
  'date',
  'year',
  'month',
  'day',
  'lat',
  'lng',
  'count',
  'time',
  'notes',
  'lifeStage',
  'licence',
  'credit',
]);

const rowErrorCodeSchema = z
  .enum([
    'too_many_cells',
    'name_missing',
    'name_too_long',
    'date_missing',
    'date_unreadable',
    'date_not_one_day',
    'date_too_early',
    'date_in_future',
    'coordinates_missing',
    'coordinates_unreadable',
    'coordinates_out_of_range',
    'count_unreadable',
    'count_out_of_range',
    'absent',
  ])
  .meta({ id: 'ImportRowErrorCode' });

const rowErrorSchema = z
  .object({
    rowNumber: rowNumberSchema,
    code: rowErrorCodeSchema,
    column: z.string().max(200),
    value: z.string().max(200),
  })
  .meta({ id: 'ImportRowErrorInput' });

const importRowSchema = z
  .object({
    rowNumber: rowNumberSchema,
    name: nameSchema,
    date: daySchema
      .refine(
        (day) => day >= limits.earliestObservationDay,
        `must not be before ${limits.earliestObservationDay}`,
      )
      .meta({ description: 'The day in India.' }),
    observedAt: timestampSchema.optional().meta({ description: 'Only if the time is known.' }),
    lat: latitudeSchema,
    lng: longitudeSchema,
    count: observationInputSchema.shape.count,
    accuracyM: z.number().positive().optional(),
    isObscuredBySource: z.boolean().optional(),
    lifeStage: lifeStageSchema.optional(),
    notes: z.string().max(2000).optional(),
    licence: z.string().trim().max(500).optional().meta({ description: 'As the file states it.' }),
    credit: z.string().max(500).optional(),
    datasetName: z.string().max(500).optional(),
    sourceUrl: z
      .string()
      .max(500)
      .regex(/^https?:\/\/\S+$/)
      .optional(),
  })
  .refine((row) => row.lat !== 0 || row.lng !== 0, {
    path: ['lat'],
    error: 'lat and lng must not both be 0',
  })
  .refine((row) => !row.observedAt || getIndiaDay(new Date(row.observedAt)) === row.date, {
    path: ['observedAt'],
    error: 'must fall on date in India',
    when: ({ issues }) => issues.length === 0,
  })
  .meta({ id: 'ImportRowInput' });
export type ImportRow = z.infer<typeof importRowSchema>;

const columnMapSchema = z
  .partialRecord(importFieldSchema, z.string())
  .meta({ id: 'ImportColumnMap' });

/** The length is checked first, so that an oversized list is refused without reading its rows. */
const rowListSchema = z.preprocess((rows, context) => {
  if (Array.isArray(rows) && rows.length > MAX_ROW_COUNT) {
    context.addIssue(`must have at most ${MAX_ROW_COUNT} rows, received ${rows.length}`);
  }
  return rows;
}, z.array(importRowSchema).min(1).max(MAX_ROW_COUNT));

export const importInputSchema = z
  .object({
    id: uuidSchema,
    fileName: z.string().min(1).max(255),
    fileFingerprint: z.string().min(1).max(100).meta({ description: 'Equal for equal files.' }),
    projectId: uuidSchema.nullable().default(null),
    sharing: z
      .enum(['open', 'private'])
      .default('private')
      .meta({ description: "Applies without projectId. A project's default applies otherwise." }),
    columnMap: columnMapSchema.default({}),
    rows: rowListSchema,
    errors: z
      .array(rowErrorSchema)
      .max(MAX_ROW_COUNT)
      .default([])
      .meta({ description: 'The rows that the phone skipped.' }),
    speciesChoices: z
      .array(z.object({ name: nameSchema, speciesId: speciesIdSchema }))
      .max(MAX_ROW_COUNT)
      .default([]),
  })
  .meta({ id: 'ImportInput' });
export type ImportInput = z.infer<typeof importInputSchema>;

export const importSummarySchema = z
  .object({
    id: uuidSchema,
    state: z.enum(['done', 'undone']).meta({ description: 'An undone import has no content.' }),
    createdAt: timestampSchema,
    projectId: uuidSchema.nullable(),
    fileName: z.string(),
    fileFingerprint: z.string(),
    rowsTotal: z.int(),
    rowsAccepted: z.int(),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importJobSchema = z
  .object({
    ...importSummarySchema.shape,
    columnMap: columnMapSchema,
    errors: z.array(rowErrorSchema),
  })
  .meta({ id: 'ImportJob' });
export type ImportJob = z.infer<typeof importJobSchema>;

export const importListQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ createdAt: cursorTimeSchema, id: uuidSchema })).optional(),
});
export type ImportListQuery = z.infer<typeof importListQuerySchema>;
