import type { TFunction } from 'i18next';
import { z } from 'zod';

import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { LANGUAGES } from '~/lib/languages';
import type { Kingdom } from '~/lib/species';
import { TAXON_GROUPS, type TaxonGroup } from '~/lib/taxonGroups';

import { fillLocalNames, localNamesSchema, type LocalNames } from '../localNames';

const BINOMIAL_PATTERN = /^[A-Z][\p{Ll}-]+ (× ?)?[a-z][\p{Ll}-]+$/u;

const GROUP_KINGDOMS: Partial<Record<TaxonGroup, Kingdom>> = {
  plants: 'plant',
  algae: 'plant',
  fungi: 'fungi',
  other: 'other',
};

export function getUsualKingdom(group: TaxonGroup): Kingdom {
  return GROUP_KINGDOMS[group] ?? 'animal';
}

export function createSpeciesSchema(t: TFunction) {
  return z.object({
    scientificName: z.string().trim().regex(BINOMIAL_PATTERN, t('curation.species.nameHint')),
    group: z.enum(TAXON_GROUPS),
    kingdom: z.enum(enumValues.Kingdom),
    family: z.string().trim(),
    status: z.enum(enumValues.RedListStatus),
    isSensitive: z.boolean(),
    localNames: localNamesSchema,
  });
}

export type SpeciesValues = z.infer<ReturnType<typeof createSpeciesSchema>>;

export function toSpeciesValues(species: Schemas['Species'] | undefined): SpeciesValues {
  return {
    scientificName: species?.scientificName ?? '',
    group: species?.group ?? 'other',
    kingdom: species?.kingdom ?? 'other',
    family: species?.family ?? '',
    status: species?.status ?? 'NE',
    isSensitive: species?.isSensitive ?? false,
    localNames: fillLocalNames(species?.localNames),
  };
}

function listNameChanges(names: LocalNames, initialNames: LocalNames) {
  const changedLanguages = LANGUAGES.filter(
    (language) => names[language] !== initialNames[language],
  );
  return Object.fromEntries(
    changedLanguages.map((language) => [language, names[language] || null]),
  );
}

/** Holds only what the curator changed, so that it cannot undo another curator's recent edit. */
export function buildSpeciesChange(
  values: SpeciesValues,
  initialValues: SpeciesValues,
): Schemas['SpeciesChangeInput'] {
  const getChange = <Name extends keyof SpeciesValues>(name: Name) =>
    values[name] === initialValues[name] ? undefined : values[name];
  const family = getChange('family');
  return {
    scientificName: getChange('scientificName'),
    group: getChange('group'),
    kingdom: getChange('kingdom'),
    family: family === '' ? null : family,
    status: getChange('status'),
    isSensitive: getChange('isSensitive'),
    localNames: listNameChanges(values.localNames, initialValues.localNames),
  };
}

export function buildNewSpecies(values: SpeciesValues): Schemas['SpeciesInput'] {
  const { scientificName, group, kingdom } = values;
  const change = buildSpeciesChange(values, toSpeciesValues(undefined));
  return { ...change, scientificName, group, kingdom };
}
