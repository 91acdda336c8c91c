import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

import { UNREAD_COUNT_QUERY_KEY } from './queryKeys';

/** The number of unread inbox rows: 0 while it is unknown or nobody is signed in. */
export function useUnreadAlertCount(): number {
  const { api } = useServices();
  const isSignedIn = useSession().status === 'signedIn';
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/notifications/unread-count'), { signal }),
    enabled: isSignedIn,
  });
  return isSignedIn ? (data?.unreadCount ?? 0) : 0;
}
