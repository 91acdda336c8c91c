import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/lists/LinkRow';
import { Row } from '~/components/lists/Row';
import { RowGroup } from '~/components/lists/RowGroup';

import { useProjectRecords } from '../projectQueries';
import { ProjectRecordRow } from './ProjectRecordRow';

const ROW_COUNT = 3;

export function LatestRecords({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const observations = useProjectRecords(projectId).query.data?.pages[0]?.items;
  if (!observations) return null;

  return (
    <RowGroup title={t('projects.latestRecords')}>
      {observations.length === 0 && (
        <Row label={t('projects.noRecordsTitle')} description={t('projects.noRecordsMessage')} />
      )}
      {observations.slice(0, ROW_COUNT).map((observation) => (
        <ProjectRecordRow key={observation.id} observation={observation} />
      ))}
      {observations.length > ROW_COUNT && (
        <LinkRow
          label={t('projects.allRecords')}
          onPress={() => navigation.navigate('ProjectRecords', { projectId })}
        />
      )}
    </RowGroup>
  );
}
