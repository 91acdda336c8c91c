import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { Text } from '~/components/Text';
import { SpeciesRow } from '~/features/species/SpeciesRow';

import { PagedProjectList } from './detail/PagedProjectList';
import { useProjectSpecies } from './projectQueries';

export function ProjectSpeciesScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useProjectSpecies(route.params.projectId);
  return (
    <Screen title={t('projects.species')}>
      <PagedProjectList
        list={list}
        renderRow={(species) => (
          <SpeciesRow
            species={species}
            trailing={
              <Text variant="caption" tone="muted" className="max-w-20 text-right">
                {t('projects.recordCount', { count: species.recordCount })}
              </Text>
            }
            onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
          />
        )}
      />
    </Screen>
  );
}
