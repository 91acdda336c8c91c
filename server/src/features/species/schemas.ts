import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/paging.js';
import { pageLimitSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/languages.js';

const MAX_NAME_LENGTH = 200;

/** One import file's worth of names. */
const MAX_MATCHED_NAMES = 5000;

export const nameLanguageSchema = z.enum(languageSchema.options).meta({ id: 'NameLanguage' });

export const kingdomSchema = z.enum(['plant', 'animal', 'fungi', 'other']).meta({ id: 'Kingdom' });

export const redListStatusSchema = z
  .enum(['LC', 'NT', 'VU', 'EN', 'CR', 'DD', 'NE'])
  .meta({ id: 'RedListStatus', description: 'NE also when no source states a category.' });

export const taxonGroupSchema = z
  .enum([
    'algae',
    'amphibians',
    'arachnids',
    'birds',
    'butterflies',
    'cnidarians',
    'crustaceans',
    'echinoderms',
    'fishes',
    'fungi',
    'insects',
    'mammals',
    'molluscs',
    'moths',
    'odonates',
    'other',
    'plants',
    'reptiles',
  ])
  .meta({ id: 'TaxonGroup' });

export const speciesIdSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)+$/, 'must be a species id such as panthera-tigris');

const speciesShape = {
  id: z.string(),
  scientificName: z.string(),
  kingdom: kingdomSchema,
  group: taxonGroupSchema,
  family: z.string().nullable(),
  status: redListStatusSchema,
  isSensitive: z.boolean().meta({ description: 'Records are obscured whatever the status.' }),
  localNames: z.partialRecord(nameLanguageSchema, z.string()),
};

export const speciesSchema = z.object(speciesShape).meta({ id: 'Species' });

export const catalogueSpeciesSchema = z
  .object({
    ...speciesShape,
    otherNames: z.partialRecord(nameLanguageSchema, z.array(z.string())),
    modelLabelledLanguages: z
      .array(nameLanguageSchema)
      .meta({ description: 'The languages whose entry in localNames no source confirms.' }),
    synonyms: z.array(z.string()),
    isSeed: z.boolean().meta({ description: 'On the seed list of widely known species.' }),
  })
  .meta({ id: 'CatalogueSpecies' });

export const cataloguePageSchema = z
  .object({ index: z.int(), version: z.string(), items: z.array(catalogueSpeciesSchema) })
  .meta({ id: 'CataloguePage' });

export const catalogueManifestSchema = z
  .object({
    version: z.string(),
    speciesCount: z.int(),
    pages: z.array(z.object({ index: z.int(), version: z.string() })),
    commonSpeciesIds: z
      .array(z.string())
      .meta({ description: 'The species with the most open records, most recorded first.' }),
  })
  .meta({ id: 'CatalogueManifest' });

export const cataloguePageParamsSchema = z.object({
  index: z.coerce.number().int().min(0).max(1_000_000),
});

export const speciesListQuerySchema = z.object({
  q: z.string().trim().max(MAX_NAME_LENGTH).optional(),
  group: taxonGroupSchema.optional(),
  cursor: createCursorSchema(z.tuple([z.int32(), speciesIdSchema])).optional(),
  limit: pageLimitSchema,
});

export const speciesPageSchema = createPageSchema(speciesSchema);

export const nameMatchInputSchema = z
  .object({ names: z.array(z.string().max(MAX_NAME_LENGTH)).max(MAX_MATCHED_NAMES) })
  .meta({ id: 'SpeciesMatchInput' });

export const nameMatchSchema = z
  .object({
    name: z.string(),
    outcome: z.enum(['matched', 'ambiguous', 'unmatched']),
    candidates: z
      .array(speciesSchema)
      .meta({ description: 'One species when matched, several when ambiguous, else none.' }),
  })
  .meta({ id: 'SpeciesMatch' });

export type NameLanguage = z.infer<typeof nameLanguageSchema>;
export type Species = z.infer<typeof speciesSchema>;
export type CatalogueSpecies = z.infer<typeof catalogueSpeciesSchema>;
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
export type CatalogueManifest = z.infer<typeof catalogueManifestSchema>;
export type SpeciesListQuery = z.infer<typeof speciesListQuerySchema>;
export type NameMatch = z.infer<typeof nameMatchSchema>;
