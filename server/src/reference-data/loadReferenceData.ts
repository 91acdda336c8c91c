import type pg from 'pg';
import { loadReferenceGeography } from './loadReferenceGeography.js';
import { loadReferenceSpecies } from './species/loadReferenceSpecies.js';

/** Loads `species/` and `geo/` of `directory`. A second run changes nothing. */
export async function loadReferenceData(
  transaction: pg.PoolClient,
  directory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  await loadReferenceSpecies(transaction, directory, onProgress);
  await loadReferenceGeography(transaction, directory, onProgress);
  await transaction.query('ANALYZE areas, species_ranges');
}
