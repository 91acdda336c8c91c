import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { useToast } from '~/components/overlays/ToastProvider';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

type Decision = Schemas['ReviewDecisionInput'];

/** Sends a curator's decision and confirms it in a toast, which offers to undo a hide. */
export function useReviewDecision(reviewId: string) {
  const { t } = useTranslation();
  const { api, queryClient, syncEngine } = useServices();
  const showToast = useToast();
  const runAction = useReportedAction();

  async function sendDecision(body: Decision) {
    try {
      await api.request((client) =>
        client.POST('/reviews/{id}/decisions', { params: { path: { id: reviewId } }, body }),
      );
    } finally {
      // A refusal means that the queue is out of date too. A decision also changes maps and counts.
      void queryClient.invalidateQueries();
      void syncEngine.pullChanges();
    }
    const undo = {
      label: t('common.undo'),
      onPress: () => void runAction(() => sendDecision({ action: 'unhide' })),
    };
    showToast({
      message: t(`moderation.done.${body.action}`),
      action: body.action === 'hide' ? undo : undefined,
    });
  }

  return useMutation({ mutationFn: sendDecision });
}
