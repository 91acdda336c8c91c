import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { Spinner } from '~/components/Spinner';
import { Text } from '~/components/Text';
import type { ObservationView } from '~/features/observations/detail/observationView';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import { SuggestionCard } from './SuggestionCard';

/** The suggestions for a record that the server holds. Its owner edits it instead of suggesting. */
export function IdentificationSection({ observation }: { observation: ObservationView }) {
  const { id, isOwner, speciesId } = observation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['suggestions', id],
    queryFn: ({ signal }) =>
      api.request(
        (client) => client.GET('/observations/{id}/suggestions', { params: { path: { id } } }),
        { signal },
      ),
    staleTime: 0,
  });
  const isAwaitingName = speciesId === null && observation.sharing !== 'private';
  if (isOwner && !isAwaitingName && !data?.items.length) return null;

  return (
    <Section title={t('identification.section')}>
      {!data && !error && <Spinner tone="muted" />}
      {!data && error && (
        <Notice message={isOnline ? getErrorMessage(error, t) : t('common.offlineMessage')}>
          {isOnline && (
            <Button isCompact variant="outline" label={t('common.retry')} onPress={refetch} />
          )}
        </Notice>
      )}
      {data?.items.length === 0 && isAwaitingName && (
        <Text variant="small" tone="muted">
          {t('identification.noSuggestions')}
        </Text>
      )}
      {data?.items.map((suggestion) => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} observation={observation} />
      ))}
      {!isOwner && (
        <Button
          variant={isAwaitingName ? 'primary' : 'tonal'}
          icon="bulb-outline"
          label={t('identification.suggest')}
          onPress={() =>
            navigation.navigate('SuggestSpecies', {
              observationId: id,
              photoKey: observation.photos[0]?.key ?? undefined,
            })
          }
        />
      )}
    </Section>
  );
}
