import type { NameLanguage, Species } from '../schemas.js';

interface Provenance {
  source: string;
  licence: string | null;
}

export interface IncomingSpecies
  extends Provenance, Pick<Species, 'scientificName' | 'kingdom' | 'group' | 'family' | 'status'> {
  statusSource: string | null;
  isSensitive: boolean;
}

export interface IncomingName extends Provenance {
  scientificName: string;
  language: NameLanguage;
  name: string;
  isPreferred: boolean;
}

export interface IncomingSynonym extends Provenance {
  synonym: string;
  scientificName: string;
}

/** Species ids by scientific name. */
export type SpeciesIds = ReadonlyMap<string, string>;
