import { listRecentSpecies } from '~/db/species/queries';
import type { Species } from '~/lib/species';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

const RECENT_SPECIES_COUNT = 8;

/** The species of the current account's last saved records, the latest first. */
export function useRecentSpecies(): Species[] {
  const { data } = useDatabaseQuery({
    queryKey: ['recent-species'],
    tables: ['own_records', 'species'],
    queryFn: (db, accountId) => listRecentSpecies(db, accountId, RECENT_SPECIES_COUNT),
  });
  return data ?? [];
}
