import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues, fieldLimits } from '~/api/generated/limits';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { Section } from '~/components/layout/Section';
import { TaxonSilhouette } from '~/components/TaxonSilhouette';
import { TAXON_GROUPS, type TaxonGroup } from '~/lib/taxonGroups';

import { getUsualKingdom, type SpeciesValues } from './speciesValues';

export function ClassificationSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<SpeciesValues>();
  const { field: group } = useController({ control, name: 'group' });
  const { field: kingdom } = useController({ control, name: 'kingdom' });

  function changeGroup(nextGroup: TaxonGroup) {
    group.onChange(nextGroup);
    kingdom.onChange(getUsualKingdom(nextGroup));
  }

  return (
    <Section title={t('species.classification')}>
      <ControlledTextField
        control={control}
        name="scientificName"
        label={t('curation.species.scientificName')}
        hint={t('curation.species.nameHint')}
        autoCorrect={false}
        maxLength={fieldLimits.SpeciesInput.scientificName.maxLength}
      />
      <View className="flex-row flex-wrap gap-3">
        <ChoiceField
          label={t('curation.species.group')}
          choices={TAXON_GROUPS.map((value) => ({
            value,
            label: t(`common.groups.${value}`),
            leading: <TaxonSilhouette group={value} size={24} />,
          }))}
          value={group.value}
          onChange={changeGroup}
          className="grow"
        />
        <ChoiceField
          label={t('species.kingdom')}
          choices={enumValues.Kingdom.map((value) => ({
            value,
            label: t(`species.kingdoms.${value}`),
          }))}
          value={kingdom.value}
          onChange={kingdom.onChange}
          className="grow"
        />
      </View>
      <ControlledTextField
        control={control}
        name="family"
        label={t('species.family')}
        autoCorrect={false}
        maxLength={fieldLimits.SpeciesInput.family.maxLength}
      />
    </Section>
  );
}
