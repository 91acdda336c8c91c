import type { Language } from './languages';
import type { TaxonGroup } from './taxonGroups';

export type Kingdom = 'plant' | 'animal' | 'fungi' | 'other';

export type RedListStatus = 'LC' | 'NT' | 'VU' | 'EN' | 'CR' | 'DD' | 'NE';

export interface Species {
  id: string;
  scientificName: string;
  kingdom: Kingdom;
  group: TaxonGroup;
  family: string | null;
  status: RedListStatus;
  isSensitive: boolean;
  /** The one name to display in each language that has one. */
  localNames: Partial<Record<Language, string>>;
  /** Further names, which search also finds. */
  otherNames: Partial<Record<Language, string[]>>;
  /** The languages whose entry in `localNames` no source confirms. */
  modelLabelledLanguages: Language[];
}

export type NamedSpecies = Pick<Species, 'scientificName' | 'localNames'>;

/** The name in `language`, else in English, else the scientific name. */
export function getSpeciesName(species: NamedSpecies, language: Language): string {
  return species.localNames[language] ?? species.localNames.en ?? species.scientificName;
}

const THREATENED_STATUSES: RedListStatus[] = ['VU', 'EN', 'CR'];

/** Whether other people see every record of the species at a rounded position. */
export function isObscuredSpecies(species: Pick<Species, 'status' | 'isSensitive'>): boolean {
  return species.isSensitive || THREATENED_STATUSES.includes(species.status);
}
