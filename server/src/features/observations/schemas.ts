import { z } from 'zod';
import { createCursorSchema } from '../../http/paging.js';
import {
  boundingBoxSchema,
  daySchema,
  latitudeSchema,
  longitudeSchema,
  pageLimitSchema,
  seasonSchema,
  sharingSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { getIndiaDayStart } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import { editFields } from '../../records/edits.js';
import { ownReviewSchema } from '../../records/reviewOutcome.js';
import { redListStatusSchema, kingdomSchema, taxonGroupSchema } from '../species/schemas.js';

const MAX_REVALIDATED_ID_COUNT = 5000;

export const lifeStageSchema = z
  .enum([
    'new_leaves',
    'flowering',
    'fruiting',
    'leaf_fall',
    'nesting',
    'young',
    'arrival',
    'departure',
  ])
  .meta({ id: 'LifeStage' });
export type LifeStage = z.infer<typeof lifeStageSchema>;

/** Missing, null and blank all parse to null. */
function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .nullish()
    .transform((text) => (text?.trim() ? text : null));
}

export const observationInputSchema = z
  .object({
    ...editFields,
    speciesId: createOptionalTextSchema(200),
    freeTextName: createOptionalTextSchema(200),
    count: z.int().min(1).max(100_000),
    observedAt: timestampSchema.refine(
      (timestamp) =>
        Date.parse(timestamp) >= Date.parse(getIndiaDayStart(limits.earliestObservationDay)),
      `must not be before ${limits.earliestObservationDay}`,
    ),
    isDateOnly: z.boolean().default(false),
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().min(-1).default(-1).meta({ description: '-1 when placed by hand.' }),
    lifeStage: z.union([lifeStageSchema, z.null()]).default(null),
    notes: z.string().max(2000).default(''),
    localKnowledge: createOptionalTextSchema(2000),
    photoKeys: z.array(uuidSchema).max(5).default([]),
    projectId: uuidSchema.nullable().default(null),
    sharing: sharingSchema,
    blurLocation: z.boolean().default(false),
    identificationCount: z.int32().min(0).optional().meta({
      description:
        'The value in the copy that was edited; 0 if omitted. A species that a later identification replaced is not restored.',
    }),
    deleted: z.literal(false, 'must be false; use DELETE to delete a record').optional(),
  })
  .refine((input) => input.speciesId !== null || input.freeTextName !== null, {
    path: ['speciesId'],
    error: 'speciesId or freeTextName is required',
  })
  .refine((input) => input.lat !== 0 || input.lng !== 0, {
    path: ['lat'],
    error: 'lat and lng must not both be 0',
  })
  .meta({
    id: 'ObservationInput',
    description: 'The server derives id, userId, season, status and source, and ignores them here.',
  });
export type ObservationInput = z.infer<typeof observationInputSchema>;

export const observedSpeciesSchema = z
  .object({
    id: z.string(),
    scientificName: z.string(),
    kingdom: kingdomSchema,
    group: taxonGroupSchema,
    status: redListStatusSchema,
    isSensitive: z.boolean(),
    localNames: z
      .record(z.string(), z.string())
      .meta({ description: 'Preferred name by language.' }),
  })
  .meta({ id: 'ObservedSpecies' });

const sourceDatasetSchema = z
  .object({
    name: z.string().nullable(),
    url: z.string().nullable(),
    credit: z.string().nullable(),
  })
  .meta({ id: 'SourceDataset' });

const photoCreditSchema = z
  .object({ key: uuidSchema, credit: z.string(), licence: z.string().nullable() })
  .meta({ id: 'PhotoCredit' });

const observationFields = {
  id: uuidSchema,
  isOwner: z.boolean(),
  isObscured: z.boolean().meta({
    description: 'Whether viewers other than the owner get the position rounded to 0.1 degrees.',
  }),
  isSample: z.boolean(),
  speciesId: z.string().nullable(),
  species: z.union([observedSpeciesSchema, z.null()]),
  freeTextName: z.string().nullable(),
  count: z.int(),
  observedOn: daySchema.meta({ description: 'The day in India.' }),
  observedAt: timestampSchema.meta({ description: 'The start of observedOn if isDateOnly.' }),
  isDateOnly: z.boolean().meta({ description: 'The time of day is unknown or withheld.' }),
  season: seasonSchema,
  lifeStage: z.union([lifeStageSchema, z.null()]),
  lat: z.number(),
  lng: z.number(),
  photoKeys: z.array(uuidSchema),
  photoCredits: z.array(photoCreditSchema),
  sharing: sharingSchema,
  status: z.enum(['synced', 'flagged', 'hidden']).meta({ id: 'RecordStatus' }),
  licence: z.string().nullable().meta({ description: 'Such as `CC-BY-4.0`; null if none.' }),
  sourceDataset: z.union([sourceDatasetSchema, z.null()]),
  localKnowledge: z.string().nullable(),
  communityName: z.string().nullable().meta({ description: 'The credit for localKnowledge.' }),
  projectId: uuidSchema.nullable(),
  projectName: z.string().nullable(),
  userId: uuidSchema.nullable().meta({ description: 'null if withheld or a former contributor.' }),
  observerName: z.string().nullable(),
  accuracyM: z.number().nullable(),
  notes: z.string().nullable(),
  blurLocation: z.boolean().nullable(),
  source: z.enum(['field', 'import']).nullable(),
  updatedAt: timestampSchema.nullable(),
};

export const observationSchema = z.object(observationFields).meta({
  id: 'Observation',
  description: 'An observation as one viewer may see it. A withheld field is null.',
});
export type Observation = z.infer<typeof observationSchema>;

export const ownObservationSchema = z
  .object({
    ...observationFields,
    accuracyM: z.number(),
    notes: z.string(),
    blurLocation: z.boolean(),
    source: z.enum(['field', 'import']),
    updatedAt: timestampSchema,
    changeVersion: z.int(),
    review: ownReviewSchema,
    identificationCount: z.int().meta({ description: 'How many suggestions were accepted.' }),
  })
  .meta({ id: 'OwnObservation', description: "The owner's complete copy." });
export type OwnObservation = z.infer<typeof ownObservationSchema>;

export const observationFilterSchema = z.object({
  bbox: boundingBoxSchema.optional(),
  from: daySchema.optional().meta({ description: 'The first day, in India.' }),
  to: daySchema.optional().meta({ description: 'The last day, in India.' }),
  taxon: z.string().min(1).max(200).optional().meta({ description: 'A group or a species id.' }),
  season: seasonSchema.optional(),
  projectId: uuidSchema.optional(),
});
export type ObservationFilter = z.infer<typeof observationFilterSchema>;

export const observationListQuerySchema = observationFilterSchema.extend({
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ observedOn: daySchema, id: uuidSchema })).optional(),
});
export type ObservationListQuery = z.infer<typeof observationListQuerySchema>;

export const revalidationInputSchema = z
  .object({ ids: z.array(uuidSchema).max(MAX_REVALIDATED_ID_COUNT) })
  .meta({ id: 'RevalidationInput' });

export const observationStateSchema = z
  .object(observationFields)
  .pick({
    id: true,
    isObscured: true,
    speciesId: true,
    localKnowledge: true,
    projectId: true,
    userId: true,
    updatedAt: true,
  })
  .meta({
    id: 'ObservationState',
    description: 'Fields of Observation. A cached copy that differs in one of them is outdated.',
  });

export const revalidationSchema = z
  .object({ items: z.array(observationStateSchema) })
  .meta({ id: 'Revalidation' });
