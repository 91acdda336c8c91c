import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { List } from '~/components/lists/List';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryContent } from '~/components/states/QueryContent';
import { useOwnProjectsQuery } from '~/features/sharing/useOwnProjects';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';

import { useInvitations } from '../projectQueries';
import { InvitationCard } from './InvitationCard';
import { ProjectCard } from './ProjectCard';

/** The user's invitations, then their projects. */
export function ProjectList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useOwnProjectsQuery();
  const invitations = useInvitations();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([projects.refetch(), invitations.refetch()]),
  );

  return (
    <QueryContent query={projects}>
      {({ items }) => (
        <>
          <List
            hasCards
            data={[...(invitations.data?.items ?? []), ...items]}
            keyExtractor={({ id }) => id}
            {...refreshProps}
            renderItem={({ item }) =>
              'leadName' in item ? (
                <InvitationCard invitation={item} />
              ) : (
                <ProjectCard project={item} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={t('projects.emptyTitle')}
                message={t('projects.emptyMessage')}
              />
            }
          />
          <BottomBar>
            <Button
              icon="add"
              variant={invitations.data?.items.length ? 'tonal' : 'primary'}
              label={t('projects.form.newTitle')}
              onPress={() => navigation.navigate('ProjectForm')}
            />
          </BottomBar>
        </>
      )}
    </QueryContent>
  );
}
