import { z } from 'zod';
import { daySchema, uuidSchema } from '../../http/schemas.js';
import {
  observationListQuerySchema,
  observationSchema,
  observedSpeciesSchema,
} from '../observations/schemas.js';

export const suggestionInputSchema = z
  .object({
    speciesId: z.string().min(1).max(200),
    note: z.string().trim().max(500).default(''),
  })
  .meta({ id: 'SuggestionInput' });
export type SuggestionInput = z.infer<typeof suggestionInputSchema>;

const acceptanceSchema = z
  .object({
    role: z.enum(['owner', 'curator']),
    day: daySchema,
    replacedScientificName: z.string().nullable(),
  })
  .meta({ id: 'SuggestionAcceptance' });

const suggestionSchema = z
  .object({
    id: uuidSchema,
    species: observedSpeciesSchema,
    isOwn: z.boolean(),
    authorName: z.string().nullable().meta({ description: 'null if unset or withheld.' }),
    note: z.string(),
    day: daySchema,
    acceptances: z.array(acceptanceSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionListSchema = z.object({ items: z.array(suggestionSchema) });

export const unidentifiedListQuerySchema = observationListQuerySchema
  .pick({ limit: true, cursor: true })
  .extend({ photos: z.enum(['required', 'optional']).default('optional') });
export type UnidentifiedListQuery = z.infer<typeof unidentifiedListQuerySchema>;

export const unidentifiedObservationSchema = z
  .object({ observation: observationSchema, suggestionCount: z.int() })
  .meta({ id: 'UnidentifiedObservation' });
