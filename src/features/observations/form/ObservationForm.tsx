import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RestoredDraftNotice } from '~/features/drafts/RestoredDraftNotice';
import { useFormDraft } from '~/features/drafts/useFormDraft';
import type { FormStart } from '~/features/drafts/useFormStart';
import { useRecordSaving } from '~/features/drafts/useRecordSaving';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import { ObservationFields } from './ObservationFields';
import { createObservationSchema, type ObservationOutput } from './observationSchema';
import { hasUserInput, listPhotoPaths, type ObservationValues } from './observationValues';

type Props = { start: FormStart<ObservationValues>; isEdit: boolean; onRestart: () => void };

export function ObservationForm({ start, isEdit, onRestart }: Props) {
  const { t } = useTranslation();
  const { clock, device } = useAdapters();
  const { records } = useServices();
  const form = useForm<ObservationValues, unknown, ObservationOutput>({
    defaultValues: start.draftValues ?? start.initialValues,
    resolver: zodResolver(createObservationSchema(t, clock)),
  });
  const draft = useFormDraft({ form, start, hasUserInput, listPhotoPaths });
  const saveRecord = useRecordSaving(draft, isEdit);

  const submitForm = form.handleSubmit(
    (observation) =>
      saveRecord(() => records.saveObservation(observation), {
        name: 'ObservationDetail',
        params: { observationId: observation.id },
      }),
    () => device.playHaptic('error'),
  );

  return (
    <FormProvider {...form}>
      <ObservationFields
        draft={draft}
        header={start.draftValues && <RestoredDraftNotice draft={draft} onRestart={onRestart} />}
        onSave={submitForm}
      />
    </FormProvider>
  );
}
