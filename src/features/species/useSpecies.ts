import { getSpecies } from '~/db/species/queries';
import type { Species } from '~/lib/species';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

import { useSpeciesDetail } from './useSpeciesDetail';

/**
 * Reads a species from SQLite, or from the server while the phone's catalogue lacks it.
 * Returns undefined while loading, and null without `id` or when neither has the species.
 */
export function useSpecies(id: string | null | undefined): Species | null | undefined {
  const storedQuery = useDatabaseQuery({
    queryKey: ['species', id],
    tables: ['species'],
    queryFn: (db) => getSpecies(db, id ?? ''),
    enabled: Boolean(id),
  });
  const isMissing = storedQuery.data === null || storedQuery.isError;
  const serverQuery = useSpeciesDetail(id ?? '', isMissing);

  if (!id) return null;
  if (!isMissing) return storedQuery.data;
  return serverQuery.data ?? (serverQuery.isError ? null : undefined);
}
