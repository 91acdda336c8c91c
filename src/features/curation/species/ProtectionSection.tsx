import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { enumValues } from '~/api/generated/limits';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { Card } from '~/components/layout/Card';
import { Section } from '~/components/layout/Section';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { Notice } from '~/components/Notice';
import { isObscuredSpecies } from '~/lib/species';

import type { SpeciesValues } from './speciesValues';

export function ProtectionSection({ wasObscured }: { wasObscured: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<SpeciesValues>();
  const { field: status } = useController({ control, name: 'status' });
  const { field: isSensitive } = useController({ control, name: 'isSensitive' });
  const isObscured = isObscuredSpecies({ status: status.value, isSensitive: isSensitive.value });

  return (
    <Section title={t('curation.species.protection')}>
      <ChoiceField
        label={t('curation.species.category')}
        choices={enumValues.RedListStatus.map((value) => ({
          value,
          label: `${value} · ${t(`common.redList.${value}`)}`,
        }))}
        value={status.value}
        onChange={status.onChange}
      />
      <Card>
        <SwitchRow
          label={t('curation.species.sensitive')}
          description={t('curation.species.sensitiveHint')}
          value={isSensitive.value}
          onChange={isSensitive.onChange}
        />
      </Card>
      {isObscured && (
        <Notice
          tone="success"
          icon="shield-checkmark-outline"
          message={t('curation.species.obscuredNotice')}
        />
      )}
      {wasObscured && !isObscured && (
        <Notice tone="warning" message={t('curation.species.exposedNotice')} />
      )}
    </Section>
  );
}
