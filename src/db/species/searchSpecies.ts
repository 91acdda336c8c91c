import uniqBy from 'lodash/uniqBy';

import type { Species } from '~/lib/species';
import type { TaxonGroup } from '~/lib/taxonGroups';

import type { SqlExecutor } from '../connection';
import { findMatchingNames, type MatchingName, type SearchTerm } from './findMatchingNames';
import { listSpellingVariants } from './listSpellingVariants';
import { parseSpecies } from './queries';
import { splitSearchWords } from './splitSearchWords';

export interface SpeciesMatch {
  species: Species;
  /** The name or synonym that the text matched, as it is written. */
  matchedName: string;
  /** Whether the text matches only after its spelling is corrected. */
  isApproximate: boolean;
}

const DEFAULT_LIMIT = 20;
const MAX_WORD_COUNT = 6;

async function addCorrections(db: SqlExecutor, text: string): Promise<SearchTerm> {
  const rows = await db.getAll<{ word: string }>(
    `SELECT DISTINCT value AS word FROM json_each(?)
     WHERE value <> ? AND EXISTS (SELECT 1 FROM species_words WHERE word = value)`,
    [JSON.stringify(listSpellingVariants(text)), text],
  );
  return { text, corrections: rows.map((row) => row.word) };
}

function toMatch(row: MatchingName, isApproximate: boolean): SpeciesMatch {
  const species = parseSpecies(row);
  const synonyms: string[] = JSON.parse(row.synonymsJson);
  const names = [
    species.scientificName,
    ...Object.values(species.localNames),
    ...Object.values(species.otherNames).flat(),
    ...synonyms,
  ];
  const matchedName = names.find((name) => splitSearchWords(name).join(' ') === row.name.trim());
  return { species, matchedName: matchedName ?? species.scientificName, isApproximate };
}

/**
 * Finds species that have a name in which each word of `text` starts a word. Unless some name has
 * those very words, species that match after one correction in each word follow.
 */
export async function searchSpecies(
  db: SqlExecutor,
  text: string,
  { group = null, limit = DEFAULT_LIMIT }: { group?: TaxonGroup | null; limit?: number } = {},
): Promise<SpeciesMatch[]> {
  const words = splitSearchWords(text).slice(0, MAX_WORD_COUNT);
  const findRows = (terms: SearchTerm[]) => findMatchingNames(db, terms, group, limit);

  const exactRows = await findRows(words.map((word) => ({ text: word, corrections: [] })));
  const matches = exactRows.map((row) => toMatch(row, false));
  const isSpeltCorrectly = exactRows.some((row) =>
    words.every((word) => row.name.includes(` ${word} `)),
  );
  if (isSpeltCorrectly || matches.length === limit) return matches;

  // "king fisher" and "black buck" are one word in the catalogue.
  const joinedRows =
    words.length > 1 ? await findRows([{ text: words.join(''), corrections: [] }]) : [];
  const correctedRows = await findRows(
    await Promise.all(words.map((word) => addCorrections(db, word))),
  );
  matches.push(...[...joinedRows, ...correctedRows].map((row) => toMatch(row, true)));
  return uniqBy(matches, (match) => match.species.id).slice(0, limit);
}
