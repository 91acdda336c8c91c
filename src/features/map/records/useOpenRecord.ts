import { useNavigation } from '@react-navigation/native';

import { getOfflineObservation } from '~/db/offlineAreaData';
import { getObservationQueryKey } from '~/services/observationCache';
import { useServices } from '~/services/useServices';

/** Opens Observation Detail, after seeding an empty query cache with an offline area's copy. */
export function useOpenRecord(): (observationId: string) => Promise<void> {
  const navigation = useNavigation();
  const { database, queryClient, session } = useServices();

  return async (observationId) => {
    const queryKey = getObservationQueryKey(observationId);
    const stored = await getOfflineObservation(
      database,
      session.store.getState().accountId,
      observationId,
    );
    if (stored && queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, stored.observation, { updatedAt: stored.downloadedAt });
    }
    navigation.navigate('ObservationDetail', { observationId });
  };
}
