import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';

export function ReportBadge({ report }: { report: Schemas['Report' | 'ReportSummary'] }) {
  const { t } = useTranslation();
  const { isPublished, isWithdrawn, isOpenData } = report;
  if (isWithdrawn) return <Badge tone="warning" icon="eye-off" label={t('reports.withdrawn')} />;
  if (isPublished) return <Badge tone="success" icon="earth" label={t('reports.published')} />;
  return !isOpenData && <Badge icon="lock-closed" label={t('reports.projectData')} />;
}
