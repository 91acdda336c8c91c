import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/layout/Screen';

import { ProjectOverview } from './detail/ProjectOverview';
import { ProjectContent } from './ProjectContent';
import { useProject } from './projectQueries';

export function ProjectDetailScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLead = useProject(projectId).data?.isLead;

  return (
    <Screen
      title={t('observations.sharing.projectLabel')}
      actions={
        isLead && (
          <IconButton
            variant="filled"
            icon="create-outline"
            label={t('projects.form.editTitle')}
            onPress={() => navigation.navigate('ProjectForm', { projectId })}
          />
        )
      }
    >
      <ProjectContent projectId={projectId}>
        {(project) => <ProjectOverview project={project} />}
      </ProjectContent>
    </Screen>
  );
}
