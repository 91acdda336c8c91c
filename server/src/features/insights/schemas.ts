import { z } from 'zod';
import { multiPolygonSchema, polygonSchema } from '../../geometry/schemas.js';
import { daySchema, seasonSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { areaKindSchema } from '../areas/schemas.js';
import { lifeStageSchema } from '../observations/schemas.js';
import { speciesSchema, taxonGroupSchema } from '../species/schemas.js';

/** Bounds the length of the monthly trend. */
const LATEST_DAY = '2100-12-31';

const periodDaySchema = daySchema.refine(
  (day) => day >= limits.earliestObservationDay && day <= LATEST_DAY,
  `must be from ${limits.earliestObservationDay} to ${LATEST_DAY}`,
);

export const insightsInputSchema = z
  .object({
    areaId: z.string().min(1).max(200).optional(),
    areaGeo: z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]).optional(),
    projectId: uuidSchema.optional().meta({ description: "Selects the project's area." }),
    from: periodDaySchema,
    to: periodDaySchema,
    taxon: taxonGroupSchema.optional(),
  })
  .refine(
    ({ areaId, areaGeo, projectId }) => [areaId, areaGeo, projectId].filter(Boolean).length === 1,
    'exactly one of areaId, areaGeo and projectId is required',
  )
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before from' })
  .meta({ id: 'InsightsInput', description: 'Both days are included, as they fall in India.' });
export type InsightsInput = z.infer<typeof insightsInputSchema>;

export const insightsAreaSchema = z
  .object({
    kind: z.enum([...areaKindSchema.options, 'project', 'drawn']),
    name: z.string().nullable(),
    localNames: z.record(z.string(), z.string()),
    stateName: z.string().nullable(),
    areaKm2: z.number(),
    outline: multiPolygonSchema.meta({ description: 'Simplified for a small map.' }),
    source: z.string().nullable(),
    licence: z.string().nullable(),
    isSample: z.boolean(),
  })
  .meta({ id: 'InsightsArea' });
export type InsightsArea = z.infer<typeof insightsAreaSchema>;

const speciesCountSchema = z
  .object({ species: speciesSchema, recordCount: z.int() })
  .meta({ id: 'SpeciesCount' });
export type SpeciesCount = z.infer<typeof speciesCountSchema>;

const totalFields = { recordCount: z.int(), richness: z.int() };

export const insightsSchema = z
  .object({
    area: insightsAreaSchema,
    from: daySchema,
    to: daySchema,
    taxon: z.union([taxonGroupSchema, z.null()]),
    computedAt: timestampSchema,
    ...totalFields,
    hasEnoughData: z.boolean().meta({ description: 'False under 10 records: show no trend.' }),
    seasons: z.array(
      z.object({ season: seasonSchema, ...totalFields, threatenedRichness: z.int() }),
    ),
    threatened: z.array(speciesCountSchema),
    trend: z
      .array(z.object({ month: z.string(), recordCount: z.int() }))
      .meta({ description: 'Every month of the period, as YYYY-MM.' }),
  })
  .meta({ id: 'Insights' });
export type Insights = z.infer<typeof insightsSchema>;

const speciesChangeSchema = z.object({
  speciesCount: z.int(),
  items: z.array(speciesCountSchema).meta({ description: 'The 25 with the most records.' }),
});

export const insightDetailsSchema = z
  .object({
    effort: z.object({
      observerCount: z.int().meta({ description: 'Of records that are not obscured.' }),
      surveyDayCount: z.int(),
      unidentifiedCount: z.int(),
    }),
    nearbyThreatened: z.array(speciesCountSchema),
    diversity: z
      .object({
        shannon: z.number(),
        simpson: z.number(),
        chao1: z.number(),
        rarefaction: z.array(z.object({ recordCount: z.int(), richness: z.number() })),
      })
      .nullable()
      .meta({ description: 'null under 10 identified records.' }),
    seasonYears: z.array(
      z.object({ year: z.int(), season: seasonSchema, ...totalFields, isPartial: z.boolean() }),
    ),
    previousPeriod: z.object({
      from: daySchema,
      to: daySchema,
      ...totalFields,
      newlyRecorded: speciesChangeSchema,
      notRecordedAgain: speciesChangeSchema,
    }),
    calendar: z.array(
      z.object({
        lifeStage: lifeStageSchema,
        monthCounts: z.array(z.int()).meta({ description: 'Twelve counts, January first.' }),
      }),
    ),
    threatAnnotationCount: z.int(),
    sources: z.array(
      z.object({
        name: z.string().nullable(),
        licence: z.string().nullable(),
        recordCount: z.int(),
      }),
    ),
    hasSamples: z.boolean(),
  })
  .meta({ id: 'InsightDetails' });
export type InsightDetails = z.infer<typeof insightDetailsSchema>;

export const speciesRegisterSchema = z
  .object({
    projectName: z.string(),
    communityName: z.string().nullable(),
    area: z.union([insightsAreaSchema, z.null()]),
    computedAt: timestampSchema,
    unidentifiedCount: z.int(),
    entries: z.array(
      z.object({
        species: speciesSchema,
        recordCount: z.int(),
        seasons: z.array(seasonSchema),
        firstObservedOn: daySchema,
        lastObservedOn: daySchema,
      }),
    ),
  })
  .meta({ id: 'SpeciesRegister' });
export type SpeciesRegister = z.infer<typeof speciesRegisterSchema>;
