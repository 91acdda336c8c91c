import { getSeason, type Season } from '~/lib/dates';
import type { TaxonGroup } from '~/lib/taxonGroups';

/** `group` and `speciesId` exclude each other. Days are YYYY-MM-DD in India, both inclusive. */
export interface MapFilters {
  group?: TaxonGroup;
  speciesId?: string;
  from?: string;
  to?: string;
  season?: Season;
}

export function hasFilters(filters: MapFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function toFilterQuery({ group, speciesId, from, to, season }: MapFilters) {
  return { taxon: speciesId ?? group, from, to, season };
}

/** Applies the server's filters to a record that is stored on the phone. */
export function matchesFilters(
  record: { speciesId: string | null; group: TaxonGroup | null; day: string },
  { group, speciesId, from, to, season }: MapFilters,
): boolean {
  return (
    (!group || record.group === group) &&
    (!speciesId || record.speciesId === speciesId) &&
    (!from || record.day >= from) &&
    (!to || record.day <= to) &&
    (!season || getSeason(record.day) === season)
  );
}
