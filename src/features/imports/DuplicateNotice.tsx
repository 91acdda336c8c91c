import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { IMPORT_TABLES, listOwnImports } from '~/db/imports';
import { useFormat } from '~/hooks/useFormat';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

type Props = { fileFingerprint: string; className?: string };

/** Renders nothing for a file that the account has not imported. */
export function DuplicateNotice({ fileFingerprint, className }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { data: imports } = useDatabaseQuery({
    queryKey: ['imports'],
    tables: IMPORT_TABLES,
    queryFn: listOwnImports,
  });
  const earlierImport = imports?.find((entry) => entry.fileFingerprint === fileFingerprint);
  if (!earlierImport) return null;

  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      className={className}
      message={t('imports.duplicate', { date: formatDate(earlierImport.createdAt, 'longDay') })}
    />
  );
}
