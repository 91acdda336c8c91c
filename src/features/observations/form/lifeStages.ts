import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import type { Kingdom } from '~/lib/species';

type LifeStage = Schemas['LifeStage'];

const LIFE_STAGES: Record<Kingdom, LifeStage[]> = {
  plant: ['new_leaves', 'flowering', 'fruiting', 'leaf_fall'],
  animal: ['nesting', 'young', 'arrival', 'departure'],
  fungi: ['fruiting'],
  other: [],
};

/** Without a kingdom, every stage is possible. */
export function listLifeStages(kingdom: Kingdom | undefined): readonly LifeStage[] {
  return kingdom ? LIFE_STAGES[kingdom] : enumValues.LifeStage;
}
