import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { getOwnAnnotation } from '~/db/recordQueries';
import { useFormStart } from '~/features/drafts/useFormStart';
import { RecordUnavailableState } from '~/features/observations/detail/RecordUnavailableState';
import { useAdapters } from '~/hooks/useAdapters';
import type { MapCamera } from '~/lib/mercator';

import { AnnotationForm } from './form/AnnotationForm';
import {
  annotationValuesSchema,
  createBlankValues,
  toAnnotationValues,
} from './form/annotationValues';

export function AnnotateScreen({
  route,
}: StaticScreenProps<{ annotationId?: string; camera?: MapCamera } | undefined>) {
  const annotationId = route.params?.annotationId;
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const isEdit = annotationId !== undefined;
  const title = t(isEdit ? 'annotations.editTitle' : 'annotations.newTitle');

  const { query, restartForm } = useFormStart({
    draftKey: `annotation:${annotationId ?? 'new'}`,
    valuesSchema: annotationValuesSchema,
    async loadInitialValues(db, accountId) {
      if (!isEdit) return createBlankValues(ids.createUuid());
      const record = await getOwnAnnotation(db, accountId, annotationId);
      return record && toAnnotationValues(record);
    },
  });

  if (query.data)
    return (
      <AnnotationForm
        title={title}
        start={query.data}
        isEdit={isEdit}
        initialCamera={route.params?.camera}
        onRestart={restartForm}
      />
    );

  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<SkeletonDocument />}>
        {() => <RecordUnavailableState />}
      </QueryContent>
    </Screen>
  );
}
