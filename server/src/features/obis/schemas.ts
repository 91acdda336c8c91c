import { z } from 'zod';
import { boundsSchema } from '../../geometry/schemas.js';
import { boundingBoxSchema, timestampSchema } from '../../http/schemas.js';

export const obisQuerySchema = z.object({ bbox: boundingBoxSchema });

const obisOccurrenceSchema = z
  .object({
    id: z.string(),
    scientificName: z.string(),
    lat: z.number(),
    lng: z.number(),
    eventDate: z
      .string()
      .nullable()
      .meta({ description: 'Free text: a year, a month, a day, a timestamp or an interval.' }),
    datasetId: z.string().nullable(),
    datasetName: z.string().nullable(),
    licence: z.string().nullable(),
  })
  .meta({ id: 'ObisOccurrence' });

export const obisSampleSchema = z
  .object({
    items: z.array(obisOccurrenceSchema).meta({ description: 'At most 100 of `total`.' }),
    total: z.int(),
    bbox: boundsSchema.meta({ description: 'The requested box, expanded to the cache grid.' }),
    accessedAt: timestampSchema,
    credit: z.string(),
  })
  .meta({ id: 'ObisSample' });
export type ObisSample = z.infer<typeof obisSampleSchema>;
