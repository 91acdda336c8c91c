import compact from 'lodash/compact';

import type { Schemas } from '~/api/schemas';
import { getIndiaDay } from '~/lib/dates';

import { buildDateCell } from './cells';
import { listInsightSections } from './listInsightSections';
import { describeArea, formatPeriod, getAreaName } from './scopeText';
import type { DocumentLocale, DocumentSection, ReportDocument } from './types';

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
