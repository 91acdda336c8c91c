import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';

export function ReportBadge({
  isPublished,
  isOpenData,
}: Pick<Schemas['Report'], 'isPublished' | 'isOpenData'>) {
  const { t } = useTranslation();
  if (isPublished) return <Badge tone="success" icon="earth" label={t('reports.published')} />;
  return !isOpenData && <Badge icon="lock-closed" label={t('reports.projectData')} />;
}
