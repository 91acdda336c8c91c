import compact from 'lodash/compact';

import type { Schemas } from '~/api/schemas';

import { buildPreviousPeriodSection, buildYearsSection } from './comparisonSections';
import {
  buildCalendarSection,
  buildCompletenessSection,
  buildDiversitySection,
  buildNearbySection,
  buildThreatsSection,
} from './detailSections';
import { buildCreditsSection, buildMethodSection } from './methodSections';
import { isOpenEnded } from './scopeText';
import {
  buildMonthsSection,
  buildSeasonsSection,
  buildThreatenedSection,
  buildTotalsSection,
  buildTrendSection,
} from './summarySections';
import type { DocumentLocale, DocumentSection } from './types';

function listDetailSections(
  insights: Schemas['Insights'],
  details: Schemas['InsightDetails'],
  locale: DocumentLocale,
) {
  const { hasEnoughData, recordCount, richness, area } = insights;
  return [
    details.nearbyThreatened.length > 0 && buildNearbySection(details, locale),
    details.diversity && buildDiversitySection(details.diversity, locale),
    details.diversity && buildCompletenessSection(details.diversity, richness, locale),
    hasEnoughData && buildYearsSection(details, locale),
    hasEnoughData &&
      !isOpenEnded(insights) &&
      buildPreviousPeriodSection(insights, details, locale),
    recordCount > 0 && buildCalendarSection(details, locale),
    buildThreatsSection(details, locale),
    buildMethodSection(locale),
    (recordCount > 0 || area.source !== null) && buildCreditsSection(area, details, locale),
  ];
}

/** `details` is undefined while it loads. Its sections follow the others, so nothing moves far. */
export function listInsightSections(
  insights: Schemas['Insights'],
  details: Schemas['InsightDetails'] | undefined,
  locale: DocumentLocale,
): DocumentSection[] {
  const { hasEnoughData, recordCount } = insights;
  return compact([
    buildTotalsSection(insights, details, locale),
    hasEnoughData && buildTrendSection(insights, locale),
    hasEnoughData && buildMonthsSection(insights, locale),
    recordCount > 0 && buildSeasonsSection(insights, locale),
    recordCount > 0 && buildThreatenedSection(insights, locale),
    ...(details ? listDetailSections(insights, details, locale) : []),
  ]);
}
