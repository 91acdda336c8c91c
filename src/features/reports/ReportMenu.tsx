import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { IconButton } from '~/components/IconButton';
import { ActionSheet, type Action } from '~/components/overlays/ActionSheet';
import { useAdapters } from '~/hooks/useAdapters';
import { useErrorToast } from '~/hooks/useErrorToast';
import { useScreenExit } from '~/hooks/useScreenExit';

import { useChangeReport, useDeleteReport } from './reportQueries';

/** The owner's actions. */
export function ReportMenu({ report }: { report: Schemas['Report'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { dialogs } = useAdapters();
  const showError = useErrorToast();
  const change = useChangeReport(report.id);
  const deletion = useDeleteReport(report.id);
  const [isOpen, setIsOpen] = useState(false);

  async function publishReport() {
    const isConfirmed = await dialogs.confirm({
      title: report.title,
      message: t('reports.publishMessage'),
      confirmLabel: t('reports.publish'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) change.mutate({ isPublished: true }, { onError: showError });
  }

  async function deleteReport() {
    const isConfirmed = await dialogs.confirm({
      title: t('reports.deleteTitle'),
      message: t('reports.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onError: showError, onSuccess: closeScreen });
  }

  const publication: Action = report.isPublished
    ? {
        label: t('reports.unpublish'),
        icon: 'eye-off-outline',
        onPress: () => change.mutate({ isPublished: false }, { onError: showError }),
      }
    : { label: t('reports.publish'), icon: 'earth-outline', onPress: publishReport };
  const actions: Action[] = [
    {
      label: t('reports.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditReport', { reportId: report.id }),
    },
    ...(report.isOpenData && !report.isWithdrawn ? [publication] : []),
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteReport,
    },
  ];

  return (
    <>
      <IconButton
        variant="filled"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        isDisabled={change.isPending || deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('common.more')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}
