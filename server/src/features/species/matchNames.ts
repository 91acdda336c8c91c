import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { parseBinomial } from './parseBinomial.js';
import { speciesColumns } from './queries.js';
import type { NameMatch, Species } from './schemas.js';

const MAX_CANDIDATE_COUNT = 10;

/**
 * Matches each name against scientific names, then synonyms, then local names. The first of these
 * steps that finds any species decides. Returns one result for each name, in the same order.
 */
export async function matchSpeciesNames(
  database: Queryable,
  names: string[],
): Promise<NameMatch[]> {
  const distinctNames = [...new Set(names)];
  const rows = await queryRows<Species & { name: string }>(
    database,
    sql`SELECT input.name, ${speciesColumns}
        FROM unnest(${distinctNames}::text[], ${distinctNames.map(parseBinomial)}::text[])
          AS input (name, binomial)
        CROSS JOIN LATERAL (
          SELECT species_id, bool_or(is_preferred) AS is_preferred
          FROM (
            SELECT 1 AS step, id AS species_id, true AS is_preferred FROM species
            WHERE scientific_name = binomial
            UNION ALL
            SELECT 2, species_id, true FROM species_synonyms WHERE synonym = binomial
            UNION ALL
            SELECT 3, species_id, is_preferred FROM species_names
            WHERE normalized_name = normalize_species_name(input.name)
          ) AS hits
          GROUP BY step, species_id
          ORDER BY step FETCH FIRST 1 ROW WITH TIES
        ) AS matches
        JOIN species ON species.id = matches.species_id
        ORDER BY matches.is_preferred DESC, is_seed DESC, species.id`,
  );

  const candidatesByName = new Map<string, Species[]>(distinctNames.map((name) => [name, []]));
  for (const { name, ...species } of rows) candidatesByName.get(name)?.push(species);

  return names.map((name) => {
    const candidates = candidatesByName.get(name)?.slice(0, MAX_CANDIDATE_COUNT) ?? [];
    return { name, outcome: getOutcome(candidates.length), candidates };
  });
}

function getOutcome(candidateCount: number): NameMatch['outcome'] {
  if (candidateCount === 0) return 'unmatched';
  return candidateCount === 1 ? 'matched' : 'ambiguous';
}
