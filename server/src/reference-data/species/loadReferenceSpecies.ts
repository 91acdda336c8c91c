import path from 'node:path';
import type pg from 'pg';
import { mergeNames } from '../../features/species/loading/mergeNames.js';
import { mergeSpecies } from '../../features/species/loading/mergeSpecies.js';
import { mergeSynonyms } from '../../features/species/loading/mergeSynonyms.js';
import { readSpeciesFiles } from './readSpeciesFiles.js';

/** Loads `directory`/species within the caller's transaction. docs/species.md gives the formats. */
export async function loadReferenceSpecies(
  transaction: pg.ClientBase,
  directory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  const files = await readSpeciesFiles(path.join(directory, 'species'));

  // A model-labelled row adds a species that no source lists. Of the others it only sets the mark.
  const sourcedNames = new Set(files.species.map((row) => row.scientificName));
  const sensitiveNames = new Set(
    [...files.sensitiveSpecies, ...files.modelSpecies].map((row) => row.scientificName),
  );
  const species = [
    ...files.species,
    ...files.modelSpecies.filter((row) => !sourcedNames.has(row.scientificName)),
  ].map((row) => ({ ...row, isSensitive: sensitiveNames.has(row.scientificName) }));

  const ids = await mergeSpecies(transaction, species, files.synonyms);
  onProgress(`Species: ${species.length}, of which ${sensitiveNames.size} marked sensitive`);

  await mergeNames(transaction, files.names, ids);
  await mergeNames(transaction, files.modelNames, ids);
  onProgress(
    `Local names: ${files.names.length} sourced, ${files.modelNames.length} model-labelled`,
  );

  await mergeSynonyms(transaction, files.synonyms, ids);
  onProgress(`Synonyms: ${files.synonyms.length}`);

  await transaction.query('ANALYZE species, species_names, species_synonyms');
}
