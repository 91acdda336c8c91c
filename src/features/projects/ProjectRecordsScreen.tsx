import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';

import { PagedProjectList } from './detail/PagedProjectList';
import { ProjectRecordRow } from './detail/ProjectRecordRow';
import { useProjectRecords } from './projectQueries';

export function ProjectRecordsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const list = useProjectRecords(route.params.projectId);
  return (
    <Screen title={t('projects.records')}>
      <PagedProjectList
        list={list}
        renderRow={(observation) => <ProjectRecordRow observation={observation} />}
      />
    </Screen>
  );
}
