import type { Species } from '~/lib/species';
import type { TaxonGroup } from '~/lib/taxonGroups';

import type { SqlExecutor } from '../connection';

export interface SpeciesRecord {
  speciesJson: string;
}

export function parseSpecies({ speciesJson }: SpeciesRecord): Species {
  return JSON.parse(speciesJson);
}

export async function getSpecies(db: SqlExecutor, id: string): Promise<Species | null> {
  const row = await db.getFirst<SpeciesRecord>(
    'SELECT species_json AS speciesJson FROM species WHERE id = ?',
    [id],
  );
  return row && parseSpecies(row);
}

/** Lists commonly recorded and widely known species first. */
export async function listSpecies(
  db: SqlExecutor,
  { group, limit }: { group?: TaxonGroup | null; limit: number },
): Promise<Species[]> {
  const rows = await db.getAll<SpeciesRecord>(
    `SELECT species_json AS speciesJson FROM species ${group ? 'WHERE taxon_group = ?' : ''}
     ORDER BY popularity DESC, scientific_name LIMIT ?`,
    group ? [group, limit] : [limit],
  );
  return rows.map(parseSpecies);
}

/** The species of an account's own records, the last saved first. */
export async function listRecentSpecies(
  db: SqlExecutor,
  accountId: string,
  limit: number,
): Promise<Species[]> {
  const rows = await db.getAll<SpeciesRecord>(
    `SELECT species_json AS speciesJson
     FROM own_records JOIN species ON species.id = own_records.species_id
     WHERE account_id = ? AND NOT is_deleted
     GROUP BY species.id ORDER BY max(updated_at) DESC LIMIT ?`,
    [accountId, limit],
  );
  return rows.map(parseSpecies);
}

export async function countSpeciesByGroup(
  db: SqlExecutor,
): Promise<Partial<Record<TaxonGroup, number>>> {
  const rows = await db.getAll<{ taxonGroup: TaxonGroup; speciesCount: number }>(
    'SELECT taxon_group AS taxonGroup, count(*) AS speciesCount FROM species GROUP BY taxon_group',
  );
  return Object.fromEntries(rows.map((row) => [row.taxonGroup, row.speciesCount]));
}
