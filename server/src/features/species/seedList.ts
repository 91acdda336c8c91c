import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { readCsvFile } from '../../lib/readCsvFile.js';
import { booleanSchema, speciesColumnSchemas, toSpeciesFields } from './loading/columnSchemas.js';
import type { IncomingName, IncomingSpecies } from './loading/types.js';
import { nameLanguageSchema } from './schemas.js';
import { MODEL_SOURCE } from './sources.js';

const SEED_LIST_PATH = fileURLToPath(new URL('../../../data/seed_species.csv', import.meta.url));

/** Each language has a column of names, separated by `|`, with the preferred one first. */
const seedRowSchema = z
  .object({ ...speciesColumnSchemas, is_sensitive: booleanSchema })
  .catchall(z.string());

export async function readSeedList(): Promise<{
  species: IncomingSpecies[];
  names: IncomingName[];
}> {
  const rows = await readCsvFile(SEED_LIST_PATH, seedRowSchema);
  const provenance = { source: MODEL_SOURCE, licence: null };
  return {
    species: rows.map((row) => ({
      ...toSpeciesFields(row),
      ...provenance,
      statusSource: MODEL_SOURCE,
      isSensitive: row.is_sensitive,
    })),
    names: rows.flatMap((row) =>
      nameLanguageSchema.options.flatMap((language) =>
        (row[language]?.match(/[^|]+/g) ?? []).map((name, index) => ({
          scientificName: row.scientific_name,
          language,
          name,
          isPreferred: index === 0,
          ...provenance,
        })),
      ),
    ),
  };
}
