import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import type { ObservationView } from '~/features/observations/detail/observationView';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { isObscuredSpecies } from '~/lib/species';
import { useOwnObservation } from '~/services/useOwnObservation';
import { useServices } from '~/services/useServices';

/** Asks before accepting, and warns an owner whose record would stop being obscured. */
export function useSuggestionAcceptance(
  { id, species }: Schemas['Suggestion'],
  observation: Pick<ObservationView, 'id' | 'isOwner'>,
) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { api, queryClient, syncEngine } = useServices();
  const runAction = useReportedAction();
  const name = useSpeciesName(species);
  // The server acts on its own copy, whatever an unsent edit says.
  const serverCopy = useOwnObservation(observation.id).data?.serverCopy;
  const isObscuredBySpecies = serverCopy
    ? serverCopy.isObscured && !serverCopy.blurLocation && serverCopy.sharing !== 'private'
    : observation.isOwner;
  const becomesExact = isObscuredBySpecies && !isObscuredSpecies(species);

  const acceptance = useMutation({
    async mutationFn() {
      await api.request((client) =>
        client.POST('/suggestions/{id}/accept', { params: { path: { id } } }),
      );
      await Promise.all([syncEngine.pullChanges(), queryClient.invalidateQueries()]);
    },
  });

  async function acceptSuggestion() {
    const isConfirmed = await dialogs.confirm({
      title: t('identification.acceptTitle', { name }),
      message: t(`identification.${becomesExact ? 'acceptExactMessage' : 'acceptMessage'}`),
      confirmLabel: t('identification.accept'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await runAction(acceptance.mutateAsync);
  }

  return { acceptSuggestion, isAccepting: acceptance.isPending };
}
