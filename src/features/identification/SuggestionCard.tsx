import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { Button } from '~/components/Button';
import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import type { ObservationView } from '~/features/observations/detail/observationView';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { useFormat } from '~/hooks/useFormat';
import { useSession } from '~/services/useSession';

import { useSuggestionAcceptance } from './useSuggestionAcceptance';

type Props = { suggestion: Schemas['Suggestion']; observation: ObservationView };

function AcceptanceNote({ role, day, replacedScientificName }: Schemas['SuggestionAcceptance']) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Text variant="caption" tone="muted">
      {t(`identification.acceptedBy.${role}`, { date: formatDate(day) })}{' '}
      {replacedScientificName && t('identification.replaced', { name: replacedScientificName })}
    </Text>
  );
}

export function SuggestionCard({ suggestion, observation }: Props) {
  const { species, note, acceptances } = suggestion;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { isCurator } = useSession();
  const { acceptSuggestion, isAccepting } = useSuggestionAcceptance(suggestion, observation);
  const isCurrent = species.id === observation.speciesId;
  const mayAccept = observation.isOwner || isCurator;
  const authorName = suggestion.isOwn
    ? t('common.you')
    : (suggestion.authorName ?? t('moderation.roles.contributor'));

  return (
    <Card>
      <SpeciesRow
        isCompact
        species={species}
        onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
      />
      <View className="gap-1.5 px-4 py-2.5">
        {note !== '' && (
          <Text selectable variant="small" tone="secondary">
            {note}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" tone="muted" className="shrink">
            {authorName} · {formatDate(suggestion.day)}
          </Text>
          {isCurrent && acceptances.length > 0 && (
            <Badge tone="success" icon="checkmark-circle" label={t('identification.accepted')} />
          )}
          {!isCurrent && mayAccept && (
            <Button
              isCompact
              variant="tonal"
              icon="checkmark"
              label={t('identification.accept')}
              isLoading={isAccepting}
              onPress={() => void acceptSuggestion()}
            />
          )}
        </View>
        {acceptances.map((acceptance, index) => (
          <AcceptanceNote key={index} {...acceptance} />
        ))}
      </View>
    </Card>
  );
}
