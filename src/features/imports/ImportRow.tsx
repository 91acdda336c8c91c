import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/layout/Card';
import type { OwnImport } from '~/db/imports';
import { RecordStatusBadge } from '~/features/records/RecordStatusBadge';
import { useFormat } from '~/hooks/useFormat';

import { FileHeading } from './FileHeading';
import { hasQueuedUndo } from './hasQueuedUndo';

/** An import in My Records. */
export function ImportRow({ ownImport }: { ownImport: OwnImport }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { id, fileName, rowsAccepted, createdAt, status } = ownImport;
  const detail = hasQueuedUndo(ownImport)
    ? t('imports.summary.undoing')
    : `${t('imports.rowCount', { count: rowsAccepted })} · ${formatDate(createdAt)}`;

  return (
    <Card
      onPress={() => navigation.navigate('ImportDetail', { importId: id })}
      className="flex-row p-2.5"
    >
      <FileHeading
        fileName={fileName}
        detail={detail}
        trailing={<RecordStatusBadge status={status} />}
      />
    </Card>
  );
}
