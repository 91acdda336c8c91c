import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '~/db/outbox';

import { FileHeading } from './FileHeading';
import { useOwnImport } from './useOwnImport';

/** Describes an import, or its undo, in the Sync Queue. */
export function ImportQueueSummary({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const ownImport = useOwnImport(item.targetId).data;
  if (!ownImport) return null;
  const operation = item.kind === 'import' ? t('imports.detailTitle') : t('imports.undo.action');
  const rowCount = t('imports.rowCount', { count: ownImport.rowsAccepted });
  return <FileHeading fileName={ownImport.fileName} detail={`${operation} · ${rowCount}`} />;
}
