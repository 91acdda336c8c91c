import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';
import { UNDO_DURATION_MS } from '~/sync/createRecordStore';

/** Returns a function that deletes an own record and offers Undo. It never rejects. */
export function useDeleteRecord(): (id: string) => Promise<void> {
  const { t } = useTranslation();
  const { records } = useServices();
  const showToast = useToast();
  const runAction = useReportedAction();

  const undoDeletion = (id: string) =>
    runAction(async () => {
      if (!(await records.undoDeletion(id))) showToast({ message: t('records.undoTooLate') });
    });

  return (id) =>
    runAction(async () => {
      await records.deleteRecord(id);
      showToast({
        message: t('records.deleted'),
        durationMs: UNDO_DURATION_MS,
        action: { label: t('common.undo'), onPress: () => void undoDeletion(id) },
      });
    });
}
