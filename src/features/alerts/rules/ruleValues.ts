import type { Schemas } from '~/api/schemas';

export type RuleValues = Required<Schemas['AlertRuleInput']>;

export const EMPTY_RULE: RuleValues = {
  kind: 'species',
  speciesId: null,
  areaId: null,
  areaGeo: null,
  topic: null,
  active: true,
};

export function toRuleValues(rule: Schemas['AlertRule']): RuleValues {
  const { kind, species, area, areaGeo, topic, active } = rule;
  return { kind, speciesId: species?.id ?? null, areaId: area?.id ?? null, areaGeo, topic, active };
}

/** The form keeps what was chosen for another kind, in case the user switches back to it. */
export function clearUnusedValues(values: RuleValues): RuleValues {
  const { kind, topic, active } = values;
  if (kind === 'news') return { ...EMPTY_RULE, kind, topic, active };
  return { ...values, topic: null, speciesId: kind === 'species' ? values.speciesId : null };
}

/** Each kind has one required choice. `areaId` also stands for a drawn area. */
export function findMissingField({ kind, speciesId, areaId, areaGeo, topic }: RuleValues) {
  if (kind === 'species' && !speciesId) return 'speciesId';
  if (kind === 'area' && !areaId && !areaGeo) return 'areaId';
  if (kind === 'news' && !topic) return 'topic';
  return undefined;
}
