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

export function isTaxonGroup(value: string): value is TaxonGroup {
  return TAXON_GROUPS.some((group) => group === value);
}
