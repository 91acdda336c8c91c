import type { TFunction } from 'i18next';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import type { Schemas } from '~/api/schemas';

import { fillLocalNames, localNamesSchema } from '../localNames';

export const ZONE_TYPES = ['protected_area', 'community_reserve', 'wetland', 'other'] as const;

export function createZoneSchema(t: TFunction) {
  const requiredText = z.string().trim().min(1, t('curation.required'));
  return z.object({
    name: requiredText,
    zoneType: z.enum(ZONE_TYPES),
    stateName: z.string().trim(),
    source: requiredText,
    licence: z.string().trim(),
    localNames: localNamesSchema,
  });
}

export type ZoneValues = z.infer<ReturnType<typeof createZoneSchema>>;

export function toZoneValues(zone: Schemas['Area'] | undefined): ZoneValues {
  return {
    name: zone?.name ?? '',
    zoneType: zone?.zoneType ?? 'protected_area',
    stateName: zone?.stateName ?? '',
    source: zone?.source ?? '',
    licence: zone?.licence ?? '',
    localNames: fillLocalNames(zone?.localNames),
  };
}

export function toZoneInput(
  values: ZoneValues,
  outline: Schemas['ZoneOutline'] | undefined,
): Schemas['ZoneInput'] {
  return {
    ...values,
    stateName: values.stateName || null,
    licence: values.licence || null,
    localNames: pickBy(values.localNames),
    geometry: outline?.geometry,
  };
}
