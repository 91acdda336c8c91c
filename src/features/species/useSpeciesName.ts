import { useLanguage } from '~/hooks/useLanguage';
import { getSpeciesName, type NamedSpecies } from '~/lib/species';

/** The species' name in the interface language, else in English, else the scientific name. */
export function useSpeciesName(species: NamedSpecies): string;
export function useSpeciesName(species: NamedSpecies | null | undefined): string | undefined;
export function useSpeciesName(species: NamedSpecies | null | undefined): string | undefined {
  const language = useLanguage();
  return species ? getSpeciesName(species, language) : undefined;
}
