import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { IconButton } from '~/components/IconButton';
import { useAdapters } from '~/hooks/useAdapters';
import { useErrorToast } from '~/hooks/useErrorToast';
import { useScreenExit } from '~/hooks/useScreenExit';

import { useWithdrawReport } from './reportQueries';

/** A curator's action on another account's published report. */
export function WithdrawReportButton({ report }: { report: Schemas['Report'] }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { dialogs } = useAdapters();
  const showError = useErrorToast();
  const withdrawal = useWithdrawReport(report.id);

  async function withdrawReport() {
    const isConfirmed = await dialogs.confirm({
      title: report.title,
      message: t('reports.withdrawMessage'),
      confirmLabel: t('reports.unpublish'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    withdrawal.mutate(undefined, { onError: showError, onSuccess: closeScreen });
  }

  return (
    <IconButton
      variant="filled"
      icon="eye-off-outline"
      label={t('reports.unpublish')}
      isDisabled={withdrawal.isPending}
      onPress={() => void withdrawReport()}
    />
  );
}
