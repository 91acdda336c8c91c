import { apiLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { formatDate } from '~/lib/dates';
import { roundMeasure } from '~/lib/numbers';
import { getStateName } from '~/lib/stateNames';

import type { DocumentLocale } from './types';

type Area = Schemas['InsightsArea'];

export function getAreaName({ name, localNames }: Area, { t, language }: DocumentLocale): string {
  return localNames[language] ?? name ?? t('insights.drawnArea');
}

/** The area's kind, state and size. */
export function describeArea(
  { kind, stateName, areaKm2 }: Area,
  { t, language }: DocumentLocale,
): string {
  const kindName =
    kind !== 'drawn' && t(kind === 'project' ? 'insights.projectArea' : `map.kinds.${kind}`);
  const size = t('map.squareKilometres', { value: roundMeasure(areaKm2) });
  return [kindName, stateName && getStateName(stateName, language), size]
    .filter(Boolean)
    .join(' · ');
}

/** "All years" is sent as the earliest day that a record can have. */
export function isOpenEnded({ from }: { from: string }): boolean {
  return from <= apiLimits.earliestObservationDay;
}

export function formatPeriod(
  period: { from: string; to: string },
  { t, language }: DocumentLocale,
): string {
  const lastDay = formatDate(period.to, language);
  return isOpenEnded(period)
    ? t('map.filters.until', { date: lastDay })
    : `${formatDate(period.from, language)} – ${lastDay}`;
}
