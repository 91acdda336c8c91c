import compact from 'lodash/compact';

import type { Schemas } from '~/api/schemas';
import { getIndiaDay } from '~/lib/dates';

import { buildDateCell } from './cells';
import { buildPreviousPeriodSection, buildYearsSection } from './comparisonSections';
import {
  buildCalendarSection,
  buildCompletenessSection,
  buildDiversitySection,
  buildNearbySection,
  buildThreatsSection,
} from './detailSections';
import { buildCreditsSection, buildMethodSection } from './methodSections';
import { describeArea, formatPeriod, getAreaName, isOpenEnded } from './scopeText';
import {
  buildMonthsSection,
  buildSeasonsSection,
  buildThreatenedSection,
  buildTotalsSection,
  buildTrendSection,
} from './summarySections';
import type { DocumentLocale, DocumentSection, ReportDocument } from './types';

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

export function buildReportDocument(
  report: Schemas['Report'],
  locale: DocumentLocale,
): ReportDocument {
  const { t } = locale;
  const { insights, details, notes, authorName } = report;
  const { area, taxon } = insights;
  return {
    title: report.title,
    outline: area.outline,
    facts: compact([
      {
        label: t('insights.method.area'),
        text: `${getAreaName(area, locale)}\n${describeArea(area, locale)}`,
      },
      { label: t('insights.period'), text: formatPeriod(insights, locale) },
      {
        label: t('insights.method.group'),
        text: t(taxon ? `common.groups.${taxon}` : 'map.filters.allTaxa'),
      },
      {
        label: t('insights.records'),
        text: t(report.isOpenData ? 'reports.openData' : 'reports.projectData'),
      },
      authorName && { label: t('reports.author'), text: authorName },
      {
        label: t('insights.method.computedOn'),
        ...buildDateCell(getIndiaDay(insights.computedAt), locale),
      },
    ]),
    sections: compact<DocumentSection>([
      notes && { title: t('reports.notes'), blocks: [{ kind: 'text', text: notes }] },
      ...listInsightSections(insights, details, locale),
    ]),
  };
}
