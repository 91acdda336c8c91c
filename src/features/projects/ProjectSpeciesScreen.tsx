import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { SpeciesCountRow } from '~/features/species/SpeciesCountRow';

import { PagedProjectList } from './detail/PagedProjectList';
import { useProjectSpecies } from './projectQueries';

export function ProjectSpeciesScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const list = useProjectSpecies(route.params.projectId);
  return (
    <Screen title={t('projects.species')}>
      <PagedProjectList
        list={list}
        renderRow={(species) => (
          <SpeciesCountRow species={species} recordCount={species.recordCount} />
        )}
      />
    </Screen>
  );
}
