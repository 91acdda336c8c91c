import type { Schemas } from '~/api/schemas';
import { formatLicence } from '~/lib/licences';

import { buildNumberCell } from './cells';
import type { Block, DocumentLocale, DocumentSection } from './types';

export function buildMethodSection({ t }: DocumentLocale): DocumentSection {
  return {
    title: t('insights.method.title'),
    blocks: [
      { kind: 'text', text: t('insights.method.counting') },
      { kind: 'text', text: t('insights.method.positions') },
    ],
  };
}

export function buildCreditsSection(
  { source, licence }: Schemas['InsightsArea'],
  { sources }: Schemas['InsightDetails'],
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const blocks: Block[] = [];
  if (sources.length > 0) {
    const columns = [
      { label: t('insights.credits.source') },
      { label: t('map.licence') },
      { label: t('insights.records'), isNumeric: true },
    ];
    const rows = sources.map((entry) => [
      { text: entry.name ?? t('insights.credits.contributors') },
      { text: entry.licence ? formatLicence(entry.licence) : t('insights.credits.projectOnly') },
      buildNumberCell(entry.recordCount, locale),
    ]);
    blocks.push({ kind: 'table', table: { columns, rows } });
  }
  if (source) {
    blocks.push({ kind: 'text', text: t('insights.credits.outline', { source, licence }) });
  }
  return { title: t('insights.credits.title'), blocks, note: t('map.boundaryHint') };
}
