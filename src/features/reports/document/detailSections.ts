import type { Schemas } from '~/api/schemas';
import { formatMonthName } from '~/lib/dates';
import { formatNumber } from '~/lib/numbers';

import { buildCountTable, buildNumberCell, buildSpeciesBlock } from './cells';
import { MONTH_NUMBERS } from './summarySections';
import type { DocumentLocale, DocumentSection } from './types';

type Details = Schemas['InsightDetails'];
type Diversity = NonNullable<Details['diversity']>;

export function buildNearbySection(
  { nearbyThreatened }: Details,
  locale: DocumentLocale,
): DocumentSection {
  return {
    title: locale.t('insights.nearby.title'),
    blocks: [buildSpeciesBlock(nearbyThreatened, locale)],
    note: locale.t('insights.nearby.note'),
  };
}

export function buildDiversitySection(
  diversity: Diversity,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const figures = (['shannon', 'simpson'] as const).map((index) => ({
    label: t(`insights.diversity.${index}`),
    hint: t(`insights.diversity.${index}Hint`),
    ...buildNumberCell(diversity[index], locale, 2),
  }));
  return { title: t('insights.diversity.title'), blocks: [{ kind: 'figures', figures }] };
}

export function buildCompletenessSection(
  { chao1, rarefaction }: Diversity,
  richness: number,
  locale: DocumentLocale,
): DocumentSection {
  const { t, language } = locale;
  const estimateLabel = t('insights.completeness.chao1');
  const figures = [
    {
      label: estimateLabel,
      hint: t('insights.completeness.chao1Hint'),
      ...buildNumberCell(chao1, locale),
    },
    {
      label: t('insights.completeness.share'),
      hint: t('insights.completeness.shareHint'),
      text: formatNumber(richness / chao1, language, { style: 'percent' }),
      value: `${Math.round((100 * richness) / chao1)}%`,
    },
  ];
  const total = rarefaction.at(-1)?.recordCount ?? 0;
  const chart = {
    points: rarefaction.map((point) => ({ x: point.recordCount, y: point.richness })),
    xTicks: [0, Math.round(total / 2), total].map((x) => ({ x, label: formatNumber(x, language) })),
    xLabel: t('insights.records'),
    yLabel: t('insights.species'),
    reference: { y: chao1, label: estimateLabel },
  };
  const table = buildCountTable(
    [chart.xLabel, chart.yLabel],
    chart.points.map(({ x, y }) => [buildNumberCell(x, locale), buildNumberCell(y, locale, 1)]),
  );
  return {
    title: t('insights.completeness.title'),
    blocks: [
      { kind: 'figures', figures },
      { kind: 'line', chart, table },
    ],
    note: t('insights.completeness.note'),
  };
}

export function buildCalendarSection(
  { calendar }: Details,
  locale: DocumentLocale,
): DocumentSection {
  const { t, language } = locale;
  const title = t('insights.calendar.title');
  if (calendar.length === 0)
    return { title, blocks: [{ kind: 'text', text: t('insights.calendar.none') }] };

  const rows = calendar.map(({ lifeStage, monthCounts }) => ({
    label: t(`observations.lifeStage.${lifeStage}`),
    values: monthCounts,
  }));
  const table = buildCountTable(
    ['', ...MONTH_NUMBERS.map((month) => formatMonthName(month, language))],
    rows.map(({ label, values }) => [
      { text: label },
      ...values.map((value) => buildNumberCell(value, locale)),
    ]),
  );
  return { title, blocks: [{ kind: 'calendar', rows, table }], note: t('insights.calendar.note') };
}

export function buildThreatsSection(details: Details, locale: DocumentLocale): DocumentSection {
  const { t } = locale;
  const figure = {
    label: t('insights.threats.count'),
    hint: t('insights.threats.hint'),
    ...buildNumberCell(details.threatAnnotationCount, locale),
  };
  return { title: t('insights.threats.title'), blocks: [{ kind: 'figures', figures: [figure] }] };
}
