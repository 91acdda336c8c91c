import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';

import { MemberList } from './detail/MemberList';
import { ProjectContent } from './ProjectContent';

export function ProjectMembersScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('projects.members')}>
      <ProjectContent projectId={route.params.projectId}>
        {(project) => <MemberList project={project} />}
      </ProjectContent>
    </Screen>
  );
}
