import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

import { NOTIFICATIONS_QUERY_KEY } from '../queryKeys';

export function useMarkRead() {
  const { api, queryClient } = useServices();
  const runAction = useReportedAction();

  async function sendReadMark(body: { ids?: string[] }) {
    await api.request((client) => client.POST('/notifications/read', { body }));
    await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  }

  return {
    /** After a failure the row stays unread, and the screen that the tap opened shows the error. */
    markRead: (id: string) => void sendReadMark({ ids: [id] }).catch(() => undefined),
    markAllRead: () => runAction(() => sendReadMark({})),
  };
}
