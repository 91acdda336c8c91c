import seedSpecies from '../../../assets/species/seed.json';
import type { SqlExecutor } from '../connection';
import { saveSpecies } from './saveSpecies';

/** The server has no such page, so a finished download removes what is left of the seed list. */
const SEED_PAGE_INDEX = -1;

/** Stores the bundled seed list, so that a first launch without a signal can search. */
export function saveSeedSpecies(transaction: SqlExecutor): Promise<void> {
  const speciesList = seedSpecies.map((species) => ({
    ...species,
    modelLabelledLanguages: Object.keys(species.localNames),
    synonyms: [],
    isSeed: true,
  }));
  return saveSpecies(transaction, SEED_PAGE_INDEX, speciesList);
}
