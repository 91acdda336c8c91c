import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { Row } from '~/components/lists/Row';
import type { OwnImport, SkippedRows } from '~/db/imports';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';
import { enqueueImportUndo } from '~/sync/importQueue';

import { formatSkippedCsv } from './formatSkippedCsv';

const SKIPPED_FILE_NAME = 'vanika-skipped-rows.csv';

type Props = { ownImport: OwnImport; skipped: SkippedRows | null | undefined };

export function ImportActions({ ownImport, skipped }: Props) {
  const { t } = useTranslation();
  const { dialogs, files, sharing } = useAdapters();
  const { runWrite } = useServices();
  const runAction = useReportedAction();
  const { id, fileName, rowsAccepted, state, status } = ownImport;

  async function shareSkippedRows(rows: SkippedRows) {
    const uri = await files.writeCacheFile(SKIPPED_FILE_NAME, formatSkippedCsv(rows, t));
    const dialogTitle = t('imports.summary.shareSkipped');
    await sharing.shareFile({ uri, mimeType: 'text/csv', dialogTitle });
  }

  async function undoImport() {
    const isConfirmed = await dialogs.confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { count: rowsAccepted, fileName }),
      confirmLabel: t('imports.undo.action'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await runWrite((context) => enqueueImportUndo(context, id));
  }

  return (
    <>
      {skipped && skipped.rows.length > 0 && (
        <Row
          label={t('imports.summary.shareSkipped')}
          leading={<Icon name="share-outline" size={22} tone="muted" />}
          onPress={() => void runAction(() => shareSkippedRows(skipped))}
        />
      )}
      {(state === 'queued' || status === 'synced') && (
        <Row
          label={t('imports.undo.action')}
          labelTone="danger"
          leading={<Icon name="arrow-undo-outline" size={22} tone="danger" />}
          onPress={() => void runAction(undoImport)}
        />
      )}
    </>
  );
}
