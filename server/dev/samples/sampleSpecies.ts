import sql from 'sql-template-tag';
import type { Queryable } from '../../src/db/pool.js';
import { queryRows } from '../../src/db/queries.js';

export interface SampleSpecies {
  id: string;
  group: string;
  family: string | null;
}

export type SpeciesLookup = (id: string) => SampleSpecies;

export async function createSpeciesLookup(database: Queryable): Promise<SpeciesLookup> {
  const rows = await queryRows<SampleSpecies>(
    database,
    sql`SELECT species.id, taxon_groups.name AS "group", family
        FROM species JOIN taxon_groups ON taxon_groups.id = group_id WHERE is_seed`,
  );
  const speciesById = new Map(rows.map((species) => [species.id, species]));
  return (id) => {
    const species = speciesById.get(id);
    if (!species) throw new Error(`sample species ${id} is not in the seed list`);
    return species;
  };
}
