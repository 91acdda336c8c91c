import type { LifeStage } from '../../src/features/observations/schemas.js';
import { winterVisitorIds } from './communities.js';
import type { SampleSpecies } from './sampleSpecies.js';

type StagesByMonth = Partial<Record<number, LifeStage>>;

/** Month numbers start at 1, and a repeated month is drawn more often. */
const ALL_YEAR = [1, 1, 2, 2, 3, 3, 4, 5, 6, 7, 8, 9, 10, 10, 11, 11, 12, 12];
const WINTER = [10, 11, 11, 12, 12, 1, 1, 1, 2, 2, 3];
const MONSOON = [6, 6, 7, 7, 7, 8, 8, 9, 10];
const AFTER_RAINS = [3, 4, 6, 7, 8, 8, 9, 9, 10, 10, 10, 11, 11, 12];
export const CALM_SEA_MONTHS = [10, 11, 12, 1, 2, 3, 4];

const monthsByGroup: Partial<Record<string, number[]>> = {
  amphibians: MONSOON,
  fungi: MONSOON,
  butterflies: AFTER_RAINS,
  moths: AFTER_RAINS,
  odonates: AFTER_RAINS,
};

const MIGRANT_STAGES: StagesByMonth = { 10: 'arrival', 11: 'arrival', 3: 'departure' };

const stagesByGroup: Partial<Record<string, StagesByMonth>> = {
  plants: {
    1: 'leaf_fall',
    2: 'new_leaves',
    3: 'flowering',
    4: 'flowering',
    5: 'fruiting',
    6: 'fruiting',
  },
  birds: { 4: 'nesting', 5: 'nesting', 6: 'nesting', 7: 'young', 8: 'young' },
  mammals: { 3: 'young', 4: 'young' },
};

export function listActiveMonths(species: SampleSpecies): number[] {
  if (winterVisitorIds.includes(species.id)) return WINTER;
  if (species.id === 'clamator-jacobinus') return MONSOON;
  return monthsByGroup[species.group] ?? ALL_YEAR;
}

export function getLifeStage(species: SampleSpecies, month: number): LifeStage | null {
  const isMigrant = winterVisitorIds.includes(species.id);
  return (isMigrant ? MIGRANT_STAGES : stagesByGroup[species.group])?.[month] ?? null;
}
