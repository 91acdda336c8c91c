import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '~/hooks/useLanguage';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

const REFRESH_INTERVAL_MS = 10 * 60_000;

/**
 * Tells the server the interface language, which emails and pushes are written in, and keeps the
 * phone's copy of the account (name, curator role) current.
 */
export function useAccountSync(): void {
  const { api, session } = useServices();
  const { status } = useSession();
  const language = useLanguage();

  useQuery({
    queryKey: ['account', language],
    enabled: status === 'signedIn',
    staleTime: REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { isPersisted: false },
    async queryFn({ signal }) {
      const body = { language };
      const user = await api.request((client) => client.PATCH('/me', { body }), { signal });
      await session.updateUser(user);
      return user;
    },
  });
}
