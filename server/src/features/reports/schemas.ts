import { z } from 'zod';
import { createCursorSchema, cursorTimeSchema } from '../../http/paging.js';
import { daySchema, pageLimitSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import {
  insightDetailsSchema,
  insightsAreaSchema,
  insightsInputSchema,
  insightsSchema,
} from '../insights/schemas.js';

const titleSchema = z.string().trim().min(1).max(120);
const notesSchema = z.string().trim().max(4000);

export const reportInputSchema = z
  .object({
    id: uuidSchema.optional().meta({ description: 'With it, a retry creates no second report.' }),
    title: titleSchema,
    notes: notesSchema.default(''),
    selection: insightsInputSchema,
    includesProjectRecords: z.boolean().default(false),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportChangeSchema = z
  .object({ title: titleSchema, notes: notesSchema, isPublished: z.boolean() })
  .partial()
  .meta({ id: 'ReportChangeInput' });
export type ReportChange = z.infer<typeof reportChangeSchema>;

const commonFields = {
  id: uuidSchema,
  title: z.string(),
  authorName: z.string().nullable(),
  isOwner: z.boolean(),
  isOpenData: z.boolean(),
  isPublished: z.boolean(),
  isWithdrawn: z.boolean().meta({ description: 'By a curator. It cannot be published again.' }),
  createdAt: timestampSchema,
};

export const reportSummarySchema = z
  .object({
    ...commonFields,
    area: insightsAreaSchema,
    from: daySchema,
    to: daySchema,
    recordCount: z.int(),
    richness: z.int(),
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = z
  .object({
    ...commonFields,
    notes: z.string(),
    insights: insightsSchema,
    details: insightDetailsSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

export const reportListQuerySchema = z.object({
  scope: z.enum(['published', 'own']).default('published'),
  cursor: createCursorSchema(z.tuple([cursorTimeSchema, uuidSchema])).optional(),
  limit: pageLimitSchema,
});
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;
