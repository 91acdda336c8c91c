import { useEffect } from 'react';

import { deleteKnownProject, updateKnownProjects } from '~/db/knownProjects';
import { useOwnProjectsQuery } from '~/features/sharing/useOwnProjects';
import { getStorageKey } from '~/services/createQueryClient';
import type { Services } from '~/services/createServices';
import { useServices } from '~/services/useServices';

async function removeLostProjects(services: Services, currentIds: string[]): Promise<void> {
  const { database, queryClient, session } = services;
  const { accountId } = session.store.getState();
  const lostIds = await updateKnownProjects(database, accountId, currentIds);

  for (const projectId of lostIds) {
    const keys = await database.transaction((transaction) =>
      deleteKnownProject(transaction, accountId, projectId),
    );
    void queryClient.resetQueries({
      predicate: ({ queryHash }) => keys.includes(getStorageKey(queryHash)),
    });
  }
  // The revalidation removes the other members' records from species pages and offline areas.
  if (lostIds.length > 0) services.refreshServerData();
}

/**
 * Removes a project's data from the phone once it is missing from the user's list. Observing the
 * list from the app's root also keeps it saved for forms that are first opened offline.
 */
export function useLostProjectCleanup(): void {
  const services = useServices();
  const { data, dataUpdatedAt } = useOwnProjectsQuery();

  useEffect(() => {
    if (!data) return;
    const currentIds = data.items.map(({ id }) => id);
    // A failed clean-up is repeated when the list is next fetched.
    removeLostProjects(services, currentIds).catch(() => undefined);
  }, [services, data, dataUpdatedAt]);
}
