import { listSpecies } from '~/db/species/queries';
import { searchSpecies, type SpeciesMatch } from '~/db/species/searchSpecies';
import type { TaxonGroup } from '~/lib/taxonGroups';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

/** A search match, or just a species when nothing is typed. */
export type SpeciesResult = Pick<SpeciesMatch, 'species'> & Partial<SpeciesMatch>;

/** Searches for `text`, or lists the most popular species when it is blank. */
export function useSpeciesResults(text: string, group: TaxonGroup | null, limit: number) {
  const searchText = text.trim();
  return useDatabaseQuery<SpeciesResult[]>({
    queryKey: ['species-results', searchText, group, limit],
    tables: ['species'],
    async queryFn(db) {
      if (searchText) return searchSpecies(db, searchText, { group, limit });
      return (await listSpecies(db, { group, limit })).map((species) => ({ species }));
    },
    keepsPreviousData: true,
  });
}
