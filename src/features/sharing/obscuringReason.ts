import { isObscuredSpecies, type Species } from '~/lib/species';

export type ObscuringReason = 'threatened' | 'unidentified' | 'blurred';

/**
 * Predicts why the server will round the record's position for others, or returns null. `species`
 * is missing while it loads.
 */
export function getObscuringReason(
  record: { speciesId: string | null; blurLocation: boolean | null },
  species: Pick<Species, 'status' | 'isSensitive'> | null | undefined,
): ObscuringReason | null {
  if (record.speciesId === null) return 'unidentified';
  if (species && isObscuredSpecies(species)) return 'threatened';
  return record.blurLocation ? 'blurred' : null;
}
