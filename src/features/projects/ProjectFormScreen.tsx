import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';

import { ProjectForm } from './form/ProjectForm';
import { ProjectContent } from './ProjectContent';

export function ProjectFormScreen({
  route,
}: StaticScreenProps<{ projectId?: string } | undefined>) {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  return (
    <Screen title={t(projectId ? 'projects.form.editTitle' : 'projects.form.newTitle')}>
      {projectId ? (
        <ProjectContent projectId={projectId}>
          {(project) => <ProjectForm project={project} />}
        </ProjectContent>
      ) : (
        <ProjectForm />
      )}
    </Screen>
  );
}
