import { z } from 'zod';
import { kingdomSchema, redListStatusSchema, taxonGroupSchema } from '../schemas.js';

export const requiredTextSchema = z.string().min(1, 'must not be empty').max(200);

/** An absent column and an empty cell are both null. */
export const optionalTextSchema = z
  .string()
  .max(200)
  .optional()
  .transform((text) => text || null);

export const booleanSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });

export const binomialSchema = requiredTextSchema.regex(
  /^[A-Z][\p{Ll}-]+ (× ?)?[a-z][\p{Ll}-]+$/u,
  'must be a genus and an epithet, without author',
);

/** The columns that every file of species has. */
export const speciesColumnSchemas = {
  scientific_name: binomialSchema,
  kingdom: kingdomSchema,
  group: taxonGroupSchema,
  family: optionalTextSchema,
  iucn_status: z.preprocess((value) => (value === '' ? 'NE' : value), redListStatusSchema),
};

export function toSpeciesFields(row: z.infer<z.ZodObject<typeof speciesColumnSchemas>>) {
  const { scientific_name: scientificName, kingdom, group, family, iucn_status: status } = row;
  return { scientificName, kingdom, group, family, status };
}
