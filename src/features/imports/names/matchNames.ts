import type { Api } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import type { SqlExecutor } from '~/db/connection';
import { parseSpecies, type SpeciesRecord } from '~/db/species/queries';
import { NAME_SCORES } from '~/db/species/ranking';
import { splitSearchWords } from '~/db/species/splitSearchWords';

export type NameMatch = Schemas['SpeciesMatch'];
export type MatchedSpecies = Schemas['Species'];

const SERVER_TIMEOUT_MS = 10_000;

const UNCERTAIN_NAME = /[/?×]|\b(sp|spp|cf|aff|x|or)\b/;

/** The keys of a name in the search index: whole, and as a binomial if it could be one. */
function listSearchKeys(name: string) {
  const words = splitSearchWords(name);
  const binomialWords = splitSearchWords(name.replace(/\(.*?\)/g, ' ')).slice(0, 2);
  const binomial = UNCERTAIN_NAME.test(name) ? '' : binomialWords.join(' ');
  return [words[0] ?? '', ` ${words.join(' ')} `, binomial];
}

/** Approximates the server's matcher with the species on the phone, which may be only the seed. */
export async function matchNamesOnPhone(db: SqlExecutor, names: string[]): Promise<NameMatch[]> {
  const rows = await db.getAll<SpeciesRecord & { nameIndex: number }>(
    `SELECT DISTINCT input.key AS nameIndex, species_json AS speciesJson
     FROM json_each(?) AS input
     CROSS JOIN species_words ON word = input.value ->> 0
     CROSS JOIN species USING (species_key)
     WHERE name = input.value ->> 1 OR (name = ' ' || (input.value ->> 2) || ' '
       AND (name_score = ? OR lower(scientific_name) = input.value ->> 2))`,
    [JSON.stringify(names.map(listSearchKeys)), NAME_SCORES.synonym],
  );
  const candidateLists = names.map((): MatchedSpecies[] => []);
  for (const row of rows) candidateLists[row.nameIndex]?.push(parseSpecies(row));

  return names.map((name, index) => {
    const candidates = candidateLists[index] ?? [];
    if (candidates.length === 0) return { name, outcome: 'unmatched', candidates };
    return { name, outcome: candidates.length === 1 ? 'matched' : 'ambiguous', candidates };
  });
}

/** The result is only shown: the server matches every name again when it stores the rows. */
export async function matchNames(api: Api, db: SqlExecutor, names: string[]) {
  try {
    const { items } = await api.request(
      (client) => client.POST('/species/matches', { body: { names } }),
      { timeoutMs: SERVER_TIMEOUT_MS },
    );
    return { matches: items, isFromServer: true };
  } catch {
    return { matches: await matchNamesOnPhone(db, names), isFromServer: false };
  }
}
