import type pg from 'pg';
import { withTransaction } from '../../src/db/transaction.js';
import { loadReferenceSpecies } from '../../src/reference-data/species/loadReferenceSpecies.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';

const HEADERS = {
  species: 'scientific_name,kingdom,group,family,iucn_status,source,status_source',
  vernacular_names: 'scientific_name,language,name,source,is_preferred',
  vernacular_names_model_labelled: 'scientific_name,language,name',
  synonyms: 'synonym,scientific_name,source',
  sensitive_species: 'scientific_name',
  threatened_model_labelled: 'scientific_name,kingdom,group,iucn_status,family',
};

/** The rows of each file, without its header. */
export type SpeciesFiles = Partial<Record<keyof typeof HEADERS, string[]>>;

export async function loadSpeciesFiles(database: pg.Pool, files: SpeciesFiles): Promise<void> {
  const rowsByFileName: Record<string, string[] | undefined> = files;
  const contents = Object.entries(HEADERS).flatMap(([fileName, header]) => {
    const rows = rowsByFileName[fileName];
    return rows ? [[`species/${fileName}.csv`, [header, ...rows].join('\n')] as const] : [];
  });
  const directory = await writeTemporaryFiles(Object.fromEntries(contents));
  await withTransaction(database, (transaction) =>
    loadReferenceSpecies(transaction, directory, () => undefined),
  );
}
