import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues, fieldLimits } from '~/api/generated/limits';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { DateField } from '~/components/forms/DateField';
import { Icon } from '~/components/Icon';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { RowGroup } from '~/components/lists/RowGroup';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { SHARING_ICONS } from '~/features/sharing/sharingSettings';
import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay, toIndiaInstant } from '~/lib/dates';

import type { ProjectValues } from './projectValues';

const LIMITS = fieldLimits.ProjectInput;

export function TermsFields({ control }: { control: Control<ProjectValues> }) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { field: sharing } = useController({ control, name: 'defaultSharing' });
  const { field: consent } = useController({ control, name: 'allowsLocalKnowledge' });
  const { field: consentDay } = useController({ control, name: 'consentedOn' });

  return (
    <>
      <RowGroup title={t('projects.form.sharing')} note={t('projects.form.sharingHint')}>
        <View role="radiogroup" aria-label={t('projects.form.sharing')}>
          {enumValues.Sharing.map((level) => (
            <ChoiceRow
              key={level}
              label={t(`projects.form.levels.${level}`)}
              leading={
                <Icon
                  name={SHARING_ICONS[level]}
                  size={22}
                  tone={level === sharing.value ? 'link' : 'muted'}
                />
              }
              isSelected={level === sharing.value}
              onPress={() => sharing.onChange(level)}
            />
          ))}
        </View>
      </RowGroup>
      <RowGroup title={t('projects.terms.title')}>
        <ControlledTextField
          multiline
          control={control}
          name="consentNote"
          label={t('projects.consentNote')}
          hint={t('projects.form.consentHint')}
          maxLength={LIMITS.consentNote.maxLength}
          className="border-b border-divider bg-surface p-4"
        />
        <SwitchRow
          label={t('projects.form.showKnowledge')}
          description={t('projects.form.showKnowledgeHint')}
          value={consent.value}
          onChange={consent.onChange}
        />
        {consent.value && (
          <View className="gap-4 border-b border-divider bg-surface p-4">
            <ControlledTextField
              control={control}
              name="communityName"
              label={t('projects.form.community')}
              maxLength={LIMITS.communityName.maxLength}
            />
            <DateField
              label={t('projects.form.consentedOn')}
              value={toIndiaInstant(consentDay.value)}
              maximumDate={clock.now()}
              onChange={(date) => consentDay.onChange(getIndiaDay(date))}
            />
          </View>
        )}
      </RowGroup>
    </>
  );
}
