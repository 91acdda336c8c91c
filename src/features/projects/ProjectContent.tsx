import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '~/api/errors';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { SignedOutState } from '~/components/states/SignedOutState';
import { SkeletonDocument } from '~/components/states/Skeleton';
import { useSession } from '~/services/useSession';

import { useProject, type Project } from './projectQueries';

type Props = { projectId: string; children: (project: Project) => ReactNode };

/** Loads a project, and shows every state in which there is none to show. */
export function ProjectContent({ projectId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSession();
  const query = useProject(projectId);

  if (status !== 'signedIn') {
    return <SignedOutState icon="people-outline" message={t('projects.signedOut')} />;
  }
  if (hasStatus(query.error, 404)) {
    return (
      <EmptyState
        icon="people-outline"
        tone="neutral"
        title={t('projects.goneTitle')}
        message={t('projects.goneMessage')}
        action={{
          label: t('projects.title'),
          onPress: () => navigation.dispatch(StackActions.popTo('Projects')),
        }}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<SkeletonDocument />}>
      {children}
    </QueryContent>
  );
}
