import type { SqlExecutor } from '../connection';
import { getProminenceScore, NAME_SCORES } from './ranking';
import { splitSearchWords } from './splitSearchWords';

/** A species of the catalogue or of the bundled seed list. */
export interface SpeciesInput {
  id: string;
  scientificName: string;
  localNames: Partial<Record<string, string>>;
  otherNames: Partial<Record<string, string[]>>;
  synonyms: string[];
  isSeed: boolean;
}

function listWordRows(species: SpeciesInput) {
  function createRows(names: (string | undefined)[], nameScore: number, maxWordCount?: number) {
    return names.flatMap((name = '') => {
      const words = splitSearchWords(name);
      const normalizedName = ` ${words.join(' ')} `;
      return words.slice(0, maxWordCount).map((word) => [word, normalizedName, nameScore]);
    });
  }
  const displayedNames = [species.scientificName, ...Object.values(species.localNames)];
  return [
    ...createRows(displayedNames, NAME_SCORES.displayed),
    ...createRows(Object.values(species.otherNames).flat(), NAME_SCORES.other),
    // Synonyms outnumber all other names, so they are found from their genus only.
    ...createRows(species.synonyms, NAME_SCORES.synonym, 1),
  ];
}

/** Deletes the species of a page, and those in `ids` whatever their page. */
export async function deleteSpecies(
  transaction: SqlExecutor,
  pageIndex: number,
  ids: string[] = [],
): Promise<void> {
  const rows = await transaction.getAll<{ key: number }>(
    `SELECT species_key AS key FROM species
     WHERE page_index = ? OR id IN (SELECT value FROM json_each(?))`,
    [pageIndex, JSON.stringify(ids)],
  );
  if (rows.length === 0) return;

  // species_words is scanned: an index for this rare statement would double the table's size.
  const keysJson = JSON.stringify(rows.map((row) => row.key));
  for (const table of ['species_words', 'species']) {
    await transaction.run(
      `DELETE FROM ${table} WHERE species_key IN (SELECT value FROM json_each(?))`,
      [keysJson],
    );
  }
}

/** Replaces the species of a page. All rows are bound as one JSON parameter. */
export async function saveSpecies(
  transaction: SqlExecutor,
  pageIndex: number,
  speciesList: SpeciesInput[],
): Promise<void> {
  const ids = speciesList.map((species) => species.id);
  await deleteSpecies(transaction, pageIndex, ids);

  const speciesRows = speciesList.map(({ synonyms, isSeed, ...species }) => [
    getProminenceScore(isSeed, Object.keys(species.localNames).length),
    species,
    synonyms,
  ]);
  await transaction.run(
    `INSERT INTO species (page_index, id, scientific_name, taxon_group, prominence_score,
                          species_json, synonyms_json)
     SELECT ?, value ->> '$[1].id', value ->> '$[1].scientificName', value ->> '$[1].group',
            value ->> 0, value -> 1, value -> 2
     FROM json_each(?)`,
    [pageIndex, JSON.stringify(speciesRows)],
  );

  const wordRows = Object.fromEntries(
    speciesList.map((species) => [species.id, listWordRows(species)]),
  );
  await transaction.run(
    `INSERT OR IGNORE INTO species_words (word, species_key, name, name_score)
     SELECT word_row.value ->> 0, species_key, word_row.value ->> 1, word_row.value ->> 2
     FROM json_each(?) AS entry
     CROSS JOIN species ON species.id = entry.key
     CROSS JOIN json_each(entry.value) AS word_row`,
    [JSON.stringify(wordRows)],
  );
}
