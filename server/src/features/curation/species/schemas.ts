import { z } from 'zod';
import { binomialSchema } from '../../species/loading/columnSchemas.js';
import {
  kingdomSchema,
  nameLanguageSchema,
  redListStatusSchema,
  speciesIdSchema,
  taxonGroupSchema,
} from '../../species/schemas.js';

const nameSchema = z.string().trim().min(1).max(200);

const changeSchema = z
  .object({
    scientificName: binomialSchema,
    kingdom: kingdomSchema,
    group: taxonGroupSchema,
    family: nameSchema.nullable(),
    status: redListStatusSchema,
    isSensitive: z.boolean(),
    localNames: z
      .partialRecord(nameLanguageSchema, nameSchema.nullable())
      .meta({ description: 'null removes a name. A language that is left out keeps its name.' }),
  })
  .partial();

export const speciesChangeSchema = changeSchema.meta({ id: 'SpeciesChangeInput' });
export type SpeciesChange = z.infer<typeof speciesChangeSchema>;

export const newSpeciesSchema = changeSchema
  .extend({ scientificName: binomialSchema, kingdom: kingdomSchema, group: taxonGroupSchema })
  .meta({ id: 'SpeciesInput' });
export type NewSpecies = z.infer<typeof newSpeciesSchema>;

export const speciesParamsSchema = z.object({ id: speciesIdSchema });
