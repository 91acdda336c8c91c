import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { isInsideIndia } from '~/features/observations/location/coordinates';

import { DuplicateNotice } from '../DuplicateNotice';
import type { Preview } from './usePreview';

type Props = { preview: Preview; fileFingerprint: string };

export function PreviewNotices({ preview: { rows, results }, fileFingerprint }: Props) {
  const { t } = useTranslation();
  const outsideCount = rows.filter((row) => !isInsideIndia(row)).length;
  const shortenedCount = results.filter(
    (result) => 'row' in result && result.warnings.includes('text_shortened'),
  ).length;

  return (
    <>
      {rows.length === 0 && <Notice tone="danger" message={t('imports.preview.nothingToImport')} />}
      <DuplicateNotice fileFingerprint={fileFingerprint} />
      {outsideCount > 0 && (
        <Notice
          tone="info"
          icon="earth-outline"
          message={t('imports.preview.outsideIndia', { count: outsideCount })}
        />
      )}
      {shortenedCount > 0 && (
        <Notice
          tone="warning"
          icon="cut-outline"
          title={t('imports.warnings.text_shortened')}
          message={t('imports.rowCount', { count: shortenedCount })}
        />
      )}
    </>
  );
}
