import { listRecentSpecies } from '~/db/species/queries';
import type { Species } from '~/lib/species';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

/** The species of the current account's last saved records, the latest first. */
export function useRecentSpecies(limit = 8): Species[] {
  const { data } = useDatabaseQuery({
    queryKey: ['recent-species', limit],
    tables: ['own_records', 'species'],
    queryFn: (db, accountId) => listRecentSpecies(db, accountId, limit),
  });
  return data ?? [];
}
