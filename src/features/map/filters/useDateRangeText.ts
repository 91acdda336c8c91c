import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';

import type { MapFilters } from './mapFilters';

/** Undefined when neither end is set. */
export function useDateRangeText({ from, to }: MapFilters): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return t('map.filters.since', { date: formatDate(from) });
  return to && t('map.filters.until', { date: formatDate(to) });
}
