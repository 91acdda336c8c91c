/** In display order: the most recorded groups come first. */
export const TAXON_GROUPS = [
  'birds',
  'plants',
  'mammals',
  'butterflies',
  'reptiles',
  'amphibians',
  'fishes',
  'insects',
  'moths',
  'odonates',
  'arachnids',
  'fungi',
  'molluscs',
  'crustaceans',
  'cnidarians',
  'echinoderms',
  'algae',
  'other',
] as const;

export type TaxonGroup = (typeof TAXON_GROUPS)[number];
