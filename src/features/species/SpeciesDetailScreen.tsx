import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { FactRow } from '~/components/lists/FactRow';
import { ErrorState } from '~/components/states/ErrorState';
import { SkeletonDocument } from '~/components/states/Skeleton';

import { NamesSection } from './detail/NamesSection';
import { RecordedSections } from './detail/RecordedSections';
import { SpeciesHeader } from './detail/SpeciesHeader';
import { useSpecies } from './useSpecies';
import { useSpeciesDetail } from './useSpeciesDetail';
import { useSpeciesName } from './useSpeciesName';

export function SpeciesDetailScreen({ route }: StaticScreenProps<{ speciesId: string }>) {
  const { speciesId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const species = useSpecies(speciesId);
  const detailQuery = useSpeciesDetail(speciesId);
  const title = useSpeciesName(species) ?? t('species.title');

  if (!species) {
    return (
      <Screen title={title}>
        {species === undefined ? (
          <SkeletonDocument />
        ) : (
          <ErrorState error={detailQuery.error} onRetry={detailQuery.refetch} />
        )}
      </Screen>
    );
  }

  const detail = detailQuery.data;
  const source = detail && [detail.source, detail.licence].filter(Boolean).join(' · ');
  const alertButton = (
    <IconButton
      variant="filled"
      tone="brand"
      icon="notifications-outline"
      label={t('alerts.add')}
      onPress={() => navigation.navigate('AlertRuleForm', { speciesId })}
    />
  );
  return (
    <Screen title={title} actions={alertButton}>
      <ScrollContent>
        <SpeciesHeader species={species} photo={detail?.recentPhotos[0]} />
        <RecordedSections query={detailQuery} />
        <NamesSection species={species} />
        <Section
          title={t('species.classification')}
          note={source && t('species.source', { source })}
        >
          <FactRow label={t('species.kingdom')} value={t(`species.kingdoms.${species.kingdom}`)} />
          {species.family !== null && (
            <FactRow label={t('species.family')} value={species.family} />
          )}
        </Section>
      </ScrollContent>
      <BottomBar>
        <Button
          icon="add"
          label={t('species.record')}
          onPress={() => navigation.navigate('ObservationForm', { speciesId })}
        />
      </BottomBar>
    </Screen>
  );
}
