import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { withTransaction } from '../../src/db/transaction.js';
import { loadReferenceSpecies } from '../../src/reference-data/species/loadReferenceSpecies.js';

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
  const directory = await mkdtemp(path.join(tmpdir(), 'vanika-species-'));
  const rowsByFileName: Record<string, string[] | undefined> = files;
  try {
    await mkdir(path.join(directory, 'species'));
    for (const [fileName, header] of Object.entries(HEADERS)) {
      const rows = rowsByFileName[fileName];
      if (!rows) continue;
      await writeFile(
        path.join(directory, 'species', `${fileName}.csv`),
        [header, ...rows].join('\n'),
      );
    }
    await withTransaction(database, (transaction) =>
      loadReferenceSpecies(transaction, directory, () => undefined),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}
