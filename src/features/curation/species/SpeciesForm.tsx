import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fieldLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { LANGUAGES } from '~/lib/languages';
import { isObscuredSpecies } from '~/lib/species';
import { useServices } from '~/services/useServices';

import { LocalNameFields } from '../LocalNameFields';
import { useEditorAction } from '../useEditorAction';
import { ClassificationSection } from './ClassificationSection';
import { ProtectionSection } from './ProtectionSection';
import {
  buildNewSpecies,
  buildSpeciesChange,
  createSpeciesSchema,
  toSpeciesValues,
  type SpeciesValues,
} from './speciesValues';

export function SpeciesForm({ title, species }: { title: string; species?: Schemas['Species'] }) {
  const { t } = useTranslation();
  const { api, catalogueUpdater } = useServices();
  const initialValues = toSpeciesValues(species);
  const form = useForm({
    resolver: zodResolver(createSpeciesSchema(t)),
    defaultValues: initialValues,
  });
  const editor = useEditorAction({ hasUnsavedChanges: form.formState.isDirty });

  async function sendSpecies(values: SpeciesValues) {
    if (species) {
      const params = { path: { id: species.id } };
      const body = buildSpeciesChange(values, initialValues);
      await api.request((client) => client.PATCH('/species/{id}', { params, body }));
    } else {
      await api.request((client) => client.POST('/species', { body: buildNewSpecies(values) }));
    }
    void catalogueUpdater.updateNow();
  }

  const saveSpecies = form.handleSubmit((values) =>
    editor.runAction({ run: () => sendSpecies(values), successMessage: t('curation.saved') }),
  );

  return (
    <Screen title={title}>
      <ScrollContent>
        <FormProvider {...form}>
          <ClassificationSection />
          <ProtectionSection wasObscured={isObscuredSpecies(initialValues)} />
          <Section title={t('curation.localNames')}>
            <LocalNameFields
              languages={LANGUAGES}
              maxLength={fieldLimits.SpeciesInput.scientificName.maxLength}
            />
          </Section>
        </FormProvider>
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={editor.error} />
        <Button label={t('common.save')} isLoading={editor.isPending} onPress={saveSpecies} />
      </BottomBar>
    </Screen>
  );
}
