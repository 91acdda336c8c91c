import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fieldLimits } from '~/api/generated/limits';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { Section } from '~/components/layout/Section';
import { DEFAULT_LANGUAGE, LANGUAGES } from '~/lib/languages';

import { LocalNameFields } from '../LocalNameFields';
import { ZONE_TYPES, type ZoneValues } from './zoneValues';

const LIMITS = fieldLimits.ZoneInput;
const OTHER_LANGUAGES = LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE);

export function ZoneFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ZoneValues>();
  const { field: zoneType } = useController({ control, name: 'zoneType' });
  const typeChoices = ZONE_TYPES.map((value) => ({
    value,
    label: t(`map.kinds.${value === 'other' ? 'zone' : value}`),
  }));

  const renderTextField = (name: 'name' | 'stateName' | 'source' | 'licence', label: string) => (
    <ControlledTextField
      control={control}
      name={name}
      label={label}
      maxLength={LIMITS[name].maxLength}
    />
  );

  return (
    <>
      <Section>
        {renderTextField('name', t('curation.zones.name'))}
        <ChoiceField
          label={t('curation.zones.type')}
          choices={typeChoices}
          value={zoneType.value}
          onChange={zoneType.onChange}
        />
        {renderTextField('stateName', t('map.kinds.state'))}
        {renderTextField('source', t('curation.zones.source'))}
        {renderTextField('licence', t('map.licence'))}
      </Section>
      <Section title={t('curation.localNames')}>
        <LocalNameFields languages={OTHER_LANGUAGES} maxLength={LIMITS.name.maxLength} />
      </Section>
    </>
  );
}
