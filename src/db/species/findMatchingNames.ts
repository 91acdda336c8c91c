import type { TaxonGroup } from '~/lib/taxonGroups';

import type { SqlExecutor } from '../connection';
import type { SpeciesRecord } from './queries';
import { MATCH_SCORES, NAME_SCORES } from './ranking';

/** A word of the query. It matches words that start with `text` or equal one of `corrections`. */
export interface SearchTerm {
  text: string;
  corrections: string[];
}

export interface MatchingName extends SpeciesRecord {
  synonymsJson: string;
  /** The species' best matching name, as `species_words` holds it. */
  name: string;
}

/** Sorts after every character of a word, so `prefix + MAX_CHARACTER` ends the prefix's range. */
const MAX_CHARACTER = '\uFFFD';

/** A shorter query would match thousands of synonyms and rank none of them usefully. */
const MIN_SYNONYM_QUERY_LENGTH = 4;

function createMatchScore(terms: SearchTerm[], phrase: string) {
  if (terms.some((term) => term.corrections.length > 0)) {
    // A correction is a guess, so a name that has no further words is only a little better.
    return {
      sql: `iif(length(name) - length(replace(name, ' ', '')) - 1 = ?,
                ${MATCH_SCORES.wholeWords}, ${MATCH_SCORES.nameStart})`,
      parameters: [terms.length],
    };
  }
  return {
    sql: `CASE WHEN name = ? THEN ${MATCH_SCORES.wholeName}
               WHEN instr(name, ?) THEN ${MATCH_SCORES.wholeWords}
               WHEN instr(name, ?) = 1 THEN ${MATCH_SCORES.nameStart}
               ELSE ${MATCH_SCORES.wordStart} END`,
    parameters: [` ${phrase} `, ` ${phrase} `, ` ${phrase}`],
  };
}

function createTermFilter({ text, corrections }: SearchTerm) {
  const parameters = [` ${text}`, ...corrections.map((word) => ` ${word} `)];
  return { sql: `AND (${parameters.map(() => 'instr(name, ?)').join(' OR ')})`, parameters };
}

/** The first term reads ranges of the word index. The others filter the names found there. */
export async function findMatchingNames(
  db: SqlExecutor,
  terms: SearchTerm[],
  group: TaxonGroup | null,
  limit: number,
): Promise<MatchingName[]> {
  const [firstTerm, ...otherTerms] = terms;
  if (!firstTerm) return [];
  const wordRanges = [
    [firstTerm.text, firstTerm.text + MAX_CHARACTER],
    ...firstTerm.corrections.map((word) => [word, word]),
  ];
  const phrase = terms.map((term) => term.text).join(' ');
  const matchScore = createMatchScore(terms, phrase);
  const filters = otherTerms.map(createTermFilter);

  // Beside max(), SQLite takes the bare column `name` from the row that has the maximum.
  // CROSS JOIN fixes the join order.
  return db.getAll<MatchingName>(
    `SELECT species_json AS speciesJson, synonyms_json AS synonymsJson, name
     FROM (
       SELECT species_key, name, max(${matchScore.sql} + name_score) AS match_score
       FROM json_each(?) AS word_range
       CROSS JOIN species_words ON word BETWEEN word_range.value ->> 0 AND word_range.value ->> 1
       WHERE name_score >= ? ${filters.map((filter) => filter.sql).join(' ')}
       GROUP BY species_key
     ) CROSS JOIN species USING (species_key)
     WHERE taxon_group = coalesce(?, taxon_group)
     ORDER BY match_score + popularity DESC, scientific_name
     LIMIT ?`,
    [
      ...matchScore.parameters,
      JSON.stringify(wordRanges),
      phrase.length < MIN_SYNONYM_QUERY_LENGTH ? NAME_SCORES.other : NAME_SCORES.synonym,
      ...filters.flatMap((filter) => filter.parameters),
      group,
      limit,
    ],
  );
}
