import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import { Chip } from '~/components/forms/Chip';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { ErrorAnchor } from '~/components/forms/ErrorScrollContent';
import { Field } from '~/components/forms/Field';
import { Section } from '~/components/layout/Section';
import { RowGroup } from '~/components/lists/RowGroup';
import { ProjectRow } from '~/features/sharing/ProjectRow';
import { SharingFields } from '~/features/sharing/SharingFields';

import { CATEGORY_ICONS } from '../annotationIcons';
import { applyDefaultBlur, type AnnotationValues, type Classification } from './annotationValues';

export const FIELD_ORDER = ['title', 'category', 'note'];

export function AnnotationFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<AnnotationValues>();
  const { field: category, fieldState: categoryState } = useController({
    control,
    name: 'category',
  });
  const { field: settings } = useController({ control, name: 'sharingSettings' });

  function changeClassification(changes: Partial<Classification>) {
    const previous = { category: category.value, sharingSettings: settings.value };
    const next = { ...previous, ...changes };
    category.onChange(next.category);
    settings.onChange(applyDefaultBlur(previous, next));
  }

  return (
    <>
      <Section className="gap-4">
        <ErrorAnchor name="title">
          <ControlledTextField
            control={control}
            name="title"
            label={t('annotations.titleLabel')}
            placeholder={t('annotations.titlePlaceholder')}
          />
        </ErrorAnchor>
        <ErrorAnchor name="category">
          <Field label={t('annotations.categoryLabel')} error={categoryState.error?.message}>
            <View className="flex-row flex-wrap gap-x-2">
              {enumValues.AnnotationCategory.map((value) => (
                <Chip
                  key={value}
                  icon={CATEGORY_ICONS[value]}
                  label={t(`annotations.category.${value}`)}
                  isSelected={value === category.value}
                  onPress={() => changeClassification({ category: value })}
                />
              ))}
            </View>
          </Field>
        </ErrorAnchor>
        <ErrorAnchor name="note">
          <ControlledTextField
            multiline
            control={control}
            name="note"
            label={t('annotations.noteLabel')}
            placeholder={t('annotations.notePlaceholder')}
          />
        </ErrorAnchor>
      </Section>
      <RowGroup title={t('observations.sharing.label')}>
        <ProjectRow
          settings={settings.value}
          onChange={(sharingSettings) => changeClassification({ sharingSettings })}
        />
        <SharingFields
          settings={settings.value}
          blurDescription={t('annotations.blurred')}
          onChange={(sharingSettings) => changeClassification({ sharingSettings })}
        />
      </RowGroup>
    </>
  );
}
