import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSpecies } from '~/features/species/useSpecies';
import type { Species } from '~/lib/species';

import { listLifeStages } from './lifeStages';
import { useObservationField } from './useObservationField';

/** The form's species or free-text name, and the search that chooses between them. */
export function useSpeciesField() {
  const speciesId = useObservationField('speciesId');
  const freeTextName = useObservationField('freeTextName');
  const lifeStage = useObservationField('lifeStage');
  const species = useSpecies(speciesId.value);
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function selectSpecies({ id, kingdom }: Species) {
    speciesId.setValue(id);
    freeTextName.setValue(null);
    if (lifeStage.value && !listLifeStages(kingdom).includes(lifeStage.value))
      lifeStage.setValue(null);
    closeSearch();
  }

  function selectFreeText(text: string) {
    speciesId.setValue(null);
    freeTextName.setValue(text);
    closeSearch();
  }

  return {
    speciesId: speciesId.value,
    species,
    hasName: speciesId.value !== null || freeTextName.value !== null,
    isSearching,
    openSearch: () => setIsSearching(true),
    closeSearch,
    selectSpecies,
    selectFreeText,
  };
}
