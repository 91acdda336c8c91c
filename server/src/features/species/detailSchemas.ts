// Apart from schemas.ts, which the observation schemas import.
import { z } from 'zod';
import { lifeStageSchema } from '../observations/schemas.js';
import { catalogueSpeciesSchema } from './schemas.js';

const recordReferenceShape = { observationId: z.guid(), observedOn: z.iso.date() };

const monthCountSchema = z
  .object({
    month: z.int().meta({ description: '1 for January, over all years.' }),
    lifeStage: z.union([lifeStageSchema, z.null()]),
    recordCount: z.int(),
  })
  .meta({ id: 'SpeciesMonthCount' });

const photoSchema = z
  .object({
    ...recordReferenceShape,
    key: z.guid(),
    credit: z.string().nullable(),
    licence: z.string().nullable().meta({ description: "Null when it is the record's licence." }),
  })
  .meta({ id: 'SpeciesPhoto' });

const localKnowledgeSchema = z
  .object({ ...recordReferenceShape, text: z.string(), communityName: z.string().nullable() })
  .meta({ id: 'SpeciesLocalKnowledge' });

export const speciesDetailSchema = z
  .object({
    ...catalogueSpeciesSchema.shape,
    source: z.string().meta({ description: 'The credit of the checklist that lists the species.' }),
    licence: z.string().nullable(),
    monthCounts: z.array(monthCountSchema),
    recentPhotos: z.array(photoSchema),
    localKnowledge: z.array(localKnowledgeSchema),
  })
  .meta({ id: 'SpeciesDetail' });

export type SpeciesDetail = z.infer<typeof speciesDetailSchema>;
