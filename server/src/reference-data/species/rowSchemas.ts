import { z } from 'zod';
import {
  binomialSchema,
  booleanSchema,
  optionalTextSchema,
  requiredTextSchema,
  speciesColumnSchemas,
  toSpeciesFields,
} from '../../features/species/loading/columnSchemas.js';
import type {
  IncomingName,
  IncomingSpecies,
  IncomingSynonym,
} from '../../features/species/loading/types.js';
import { nameLanguageSchema } from '../../features/species/schemas.js';
import { getSourceLicence, MODEL_SOURCE } from '../../features/species/sources.js';

const provenanceColumnSchemas = { source: requiredTextSchema, licence: optionalTextSchema };

const nameColumnSchemas = {
  scientific_name: binomialSchema,
  language: nameLanguageSchema,
  name: requiredTextSchema,
};

const MODEL_PROVENANCE = { source: MODEL_SOURCE, licence: null };

function toProvenance({ source, licence }: { source: string; licence: string | null }) {
  return { source, licence: licence ?? getSourceLicence(source) };
}

function toNameFields(row: z.infer<z.ZodObject<typeof nameColumnSchemas>>) {
  return { scientificName: row.scientific_name, language: row.language, name: row.name };
}

export const speciesRowSchema = z
  .object({
    ...speciesColumnSchemas,
    ...provenanceColumnSchemas,
    status_source: optionalTextSchema,
  })
  .transform((row): IncomingSpecies => ({
    ...toSpeciesFields(row),
    ...toProvenance(row),
    statusSource: row.status_source,
    isSensitive: false,
  }));

export const modelSpeciesRowSchema = z
  .object(speciesColumnSchemas)
  .transform((row): IncomingSpecies => ({
    ...toSpeciesFields(row),
    ...MODEL_PROVENANCE,
    statusSource: MODEL_SOURCE,
    isSensitive: true,
  }));

export const sensitiveRowSchema = z
  .object({ scientific_name: binomialSchema })
  .transform((row) => ({ scientificName: row.scientific_name }));

export const nameRowSchema = z
  .object({ ...nameColumnSchemas, ...provenanceColumnSchemas, is_preferred: booleanSchema })
  .transform((row): IncomingName => ({
    ...toNameFields(row),
    ...toProvenance(row),
    isPreferred: row.is_preferred,
  }));

export const modelNameRowSchema = z.object(nameColumnSchemas).transform((row): IncomingName => ({
  ...toNameFields(row),
  ...MODEL_PROVENANCE,
  isPreferred: true,
}));

export const synonymRowSchema = z
  .object({
    synonym: requiredTextSchema,
    scientific_name: binomialSchema,
    ...provenanceColumnSchemas,
  })
  .transform((row): IncomingSynonym => ({
    synonym: row.synonym,
    scientificName: row.scientific_name,
    ...toProvenance(row),
  }));
