import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorScrollContent } from '~/components/forms/ErrorScrollContent';
import { Screen } from '~/components/layout/Screen';
import { RestoredDraftNotice } from '~/features/drafts/RestoredDraftNotice';
import { useFormDraft } from '~/features/drafts/useFormDraft';
import type { FormStart } from '~/features/drafts/useFormStart';
import { useRecordSaving } from '~/features/drafts/useRecordSaving';
import { SaveBar } from '~/features/sharing/SaveBar';
import type { MapCamera } from '~/lib/mercator';
import { useServices } from '~/services/useServices';

import { DrawingEditor } from '../drawing/DrawingEditor';
import { AnnotationFields, FIELD_ORDER } from './AnnotationFields';
import {
  createAnnotationSchema,
  type AnnotationOutput,
  type AnnotationValues,
} from './annotationValues';
import { GeometryPreview } from './GeometryPreview';

type Props = {
  title: string;
  start: FormStart<AnnotationValues>;
  isEdit: boolean;
  initialCamera?: MapCamera;
  onRestart: () => void;
};

/** Shows the drawing map until there is a shape, and then the fields that describe it. */
export function AnnotationForm({ title, start, isEdit, initialCamera, onRestart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useServices();
  const form = useForm<AnnotationValues, unknown, AnnotationOutput>({
    defaultValues: start.draftValues ?? start.initialValues,
    resolver: zodResolver(createAnnotationSchema(t)),
  });
  const draft = useFormDraft({
    form,
    start,
    hasUserInput: (values, initial) => !isEqual(values, initial),
  });
  const saveRecord = useRecordSaving(draft, isEdit);
  const geometry = useWatch({ control: form.control, name: 'geometry' });
  const { sharing, blurLocation } = useWatch({ control: form.control, name: 'sharingSettings' });
  const [isRedrawing, setIsRedrawing] = useState(Boolean(start.draftValues?.unfinishedShape));

  function closeDrawing() {
    form.setValue('unfinishedShape', null);
    setIsRedrawing(false);
  }

  const submitForm = form.handleSubmit((annotation) =>
    saveRecord(() => records.saveAnnotation(annotation), {
      name: 'AnnotationDetail',
      params: { annotationId: annotation.id },
    }),
  );

  if (!geometry || isRedrawing) {
    return (
      <DrawingEditor
        startsAtUserPosition
        initialCamera={initialCamera}
        shapes={['Point', 'LineString', 'Polygon']}
        initialGeometry={geometry}
        restoredShape={form.getValues('unfinishedShape')}
        onChange={(shape) => form.setValue('unfinishedShape', shape)}
        onDone={(drawnGeometry) => {
          form.setValue('geometry', drawnGeometry);
          closeDrawing();
        }}
        onCancel={() => {
          closeDrawing();
          if (!geometry) navigation.goBack();
        }}
      />
    );
  }

  return (
    <Screen title={title}>
      <FormProvider {...form}>
        <ErrorScrollContent fieldOrder={FIELD_ORDER}>
          {start.draftValues && <RestoredDraftNotice draft={draft} onRestart={onRestart} />}
          <GeometryPreview geometry={geometry} onEdit={() => setIsRedrawing(true)} />
          <AnnotationFields />
        </ErrorScrollContent>
      </FormProvider>
      <SaveBar
        sharing={sharing}
        isObscured={blurLocation}
        isBusy={form.formState.isSubmitting}
        onSave={submitForm}
      />
    </Screen>
  );
}
