import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { OwnerActions } from '~/features/observations/detail/OwnerActions';
import { ServerRecordContent } from '~/features/observations/detail/ServerRecordContent';
import { useOwnAnnotation } from '~/services/useOwnAnnotation';
import { useServices } from '~/services/useServices';

import { AnnotationContent } from './detail/AnnotationContent';

export function AnnotationDetailScreen({ route }: StaticScreenProps<{ annotationId: string }>) {
  const { annotationId } = route.params;
  const { t } = useTranslation();
  const ownQuery = useOwnAnnotation(annotationId);

  return (
    <Screen
      title={t('annotations.detailTitle')}
      actions={ownQuery.data && <OwnerActions record={ownQuery.data} />}
    >
      <QueryContent query={ownQuery} skeleton={<SkeletonDocument />}>
        {(record) =>
          record ? (
            <AnnotationContent annotation={record} />
          ) : (
            <ServerAnnotationDetail id={annotationId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ServerAnnotationDetail({ id }: { id: string }) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['annotation', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/annotations/{id}', { params: { path: { id } } }), {
        signal,
      }),
    // A copy that outlived this screen could also outlive its owner blurring or unsharing it.
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return (
    <ServerRecordContent query={query}>
      {(annotation) => <AnnotationContent annotation={annotation} />}
    </ServerRecordContent>
  );
}
