// Writes the app's bundled copy of data/seed_species.csv. A test fails while the copy is stale.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../src/cli/runCommand.js';
import { createSpeciesId } from '../src/features/species/loading/assignSpeciesIds.js';
import type { IncomingName, IncomingSpecies } from '../src/features/species/loading/types.js';
import type { CatalogueSpecies } from '../src/features/species/schemas.js';
import { readSeedList } from '../src/features/species/seedList.js';

const ASSET_PATH = path.resolve(import.meta.dirname, '../../assets/species/seed.json');

/** Leaves out the fields that are the same for every seed species or follow from the others. */
function toAssetEntry(species: IncomingSpecies, names: IncomingName[]) {
  const localNames: CatalogueSpecies['localNames'] = {};
  const otherNames: CatalogueSpecies['otherNames'] = {};
  for (const { language, name, isPreferred } of names) {
    if (isPreferred) localNames[language] = name;
    else otherNames[language] = [...(otherNames[language] ?? []), name].sort();
  }
  const { scientificName, kingdom, group, family, status, isSensitive } = species;
  const id = createSpeciesId(scientificName);
  return {
    id,
    scientificName,
    kingdom,
    group,
    family,
    status,
    isSensitive,
    localNames,
    otherNames,
  };
}

await runCommand(async () => {
  const { species, names } = await readSeedList();
  const lines = species.map((row) => {
    const ownNames = names.filter((name) => name.scientificName === row.scientificName);
    return JSON.stringify(toAssetEntry(row, ownNames));
  });
  await mkdir(path.dirname(ASSET_PATH), { recursive: true });
  await writeFile(ASSET_PATH, `[\n${lines.join(',\n')}\n]\n`);
});
