import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';
import { useFormat } from '~/hooks/useFormat';
import { getIndiaDay } from '~/lib/dates';

import { ListHeading } from './ListHeading';

export function DayHeading({ day }: { day: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useAdapters().clock.now();

  if (day === getIndiaDay(now)) return <ListHeading title={t('common.today')} />;
  if (day === getIndiaDay(subDays(now, 1))) return <ListHeading title={t('common.yesterday')} />;
  return <ListHeading title={formatDate(day)} />;
}
