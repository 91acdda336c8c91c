import type { IncomingSynonym, SpeciesIds } from './types.js';

export function createSpeciesId(scientificName: string): string {
  const words = scientificName
    .normalize('NFD')
    .replaceAll(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

/**
 * Gives each of `scientificNames` the id of the stored species that it denotes, or else a new id.
 * A stored species keeps its id when it has been renamed since, or when `synonyms` renames it now.
 */
export function assignSpeciesIds(
  scientificNames: string[],
  storedIds: SpeciesIds,
  synonyms: Pick<IncomingSynonym, 'synonym' | 'scientificName'>[] = [],
): SpeciesIds {
  const ids = new Map<string, string>();
  const assignedIds = new Set<string>();

  function assignId(scientificName: string, id: string | undefined): void {
    if (id === undefined || ids.has(scientificName) || assignedIds.has(id)) return;
    ids.set(scientificName, id);
    assignedIds.add(id);
  }

  for (const name of scientificNames) assignId(name, storedIds.get(name));
  for (const { synonym, scientificName } of synonyms) {
    assignId(scientificName, storedIds.get(synonym));
  }
  for (const name of scientificNames) {
    assignId(name, createSpeciesId(name));
    for (let suffix = 2; !ids.has(name); suffix++) {
      assignId(name, `${createSpeciesId(name)}-${suffix}`);
    }
  }
  return ids;
}
