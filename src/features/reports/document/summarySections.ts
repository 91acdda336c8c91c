import dropWhile from 'lodash/dropWhile';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Schemas } from '~/api/schemas';
import { formatDate, formatMonthName } from '~/lib/dates';

import { buildCountTable, buildDateCell, buildNumberCell, buildSpeciesBlock } from './cells';
import { isOpenEnded } from './scopeText';
import type { Block, DocumentLocale, DocumentSection } from './types';

type Insights = Schemas['Insights'];

export const MONTH_NUMBERS = range(1, 13);

export function buildTotalsSection(
  insights: Insights,
  details: Schemas['InsightDetails'] | undefined,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const buildFigure = (label: string, value: number) => ({
    label,
    ...buildNumberCell(value, locale),
  });
  const totals = [
    buildFigure(t('insights.species'), insights.richness),
    buildFigure(t('insights.records'), insights.recordCount),
    buildFigure(t('insights.threatenedSpecies'), insights.threatened.length),
  ];
  const blocks: Block[] = [{ kind: 'tiles', figures: totals, isPrimary: true }];
  if (details) {
    const { observerCount, surveyDayCount, unidentifiedCount } = details.effort;
    const figures = [
      buildFigure(t('insights.effort.observers'), observerCount),
      buildFigure(t('insights.effort.surveyDays'), surveyDayCount),
      buildFigure(t('insights.effort.unidentified'), unidentifiedCount),
    ];
    blocks.push({ kind: 'tiles', figures });
  }
  if (!insights.hasEnoughData) {
    blocks.unshift({
      kind: 'warning',
      title: t('insights.tooLittleData'),
      text: t('insights.tooLittleDataHint'),
    });
  }
  if (insights.area.isSample || details?.hasSamples) {
    blocks.push({ kind: 'warning', text: t('insights.method.samples') });
  }
  return { blocks, note: t('insights.effort.note') };
}

export function buildMonthsSection({ trend }: Insights, locale: DocumentLocale): DocumentSection {
  const { t, language } = locale;
  const values = MONTH_NUMBERS.map((monthNumber) =>
    sumBy(trend, ({ month, recordCount }) =>
      Number(month.slice(5)) === monthNumber ? recordCount : 0,
    ),
  );
  const table = buildCountTable(
    [t('insights.month'), t('insights.records')],
    values.map((value, index) => [
      { text: formatMonthName(index + 1, language, 'longMonth') },
      buildNumberCell(value, locale),
    ]),
  );
  return {
    title: t('insights.bySeason.title'),
    blocks: [{ kind: 'months', table, row: { label: t('insights.records'), values } }],
    note: t('insights.bySeason.note'),
  };
}

export function buildSeasonsSection(
  { seasons }: Insights,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const table = buildCountTable(
    [
      t('insights.season'),
      t('insights.records'),
      t('insights.species'),
      t('insights.threatenedSpecies'),
    ],
    seasons.map(({ season, recordCount, richness, threatenedRichness }) => [
      { text: t(`common.seasons.${season}`) },
      ...[recordCount, richness, threatenedRichness].map((value) => buildNumberCell(value, locale)),
    ]),
  );
  return {
    title: t('insights.seasons.title'),
    blocks: [{ kind: 'table', table }],
    note: t('insights.seasons.note'),
  };
}

export function buildTrendSection(insights: Insights, locale: DocumentLocale): DocumentSection {
  const { t, language } = locale;
  const months = isOpenEnded(insights)
    ? dropWhile(insights.trend, ({ recordCount }) => recordCount === 0)
    : insights.trend;
  const lastIndex = months.length - 1;
  const chart = {
    points: months.map(({ recordCount }, x) => ({ x, y: recordCount })),
    xTicks: uniq([0, Math.floor(lastIndex / 2), lastIndex]).map((x) => ({
      x,
      label: formatDate(months[x]?.month ?? insights.to, language, 'monthAndYear'),
    })),
    yLabel: t('insights.records'),
  };
  const table = buildCountTable(
    [t('insights.month'), t('insights.records')],
    months.map(({ month, recordCount }) => [
      buildDateCell(month, locale, 'monthAndYear'),
      buildNumberCell(recordCount, locale),
    ]),
  );
  // One month makes no line.
  const block: Block =
    months.length > 1 ? { kind: 'line', chart, table } : { kind: 'table', table };
  return { title: t('insights.trend.title'), blocks: [block], note: t('insights.trend.note') };
}

export function buildThreatenedSection(
  { threatened }: Insights,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  return {
    title: t('insights.threatened.title'),
    blocks: [
      threatened.length > 0
        ? buildSpeciesBlock(threatened, locale)
        : { kind: 'text', text: t('insights.threatened.none') },
    ],
    note: t('insights.threatened.note'),
  };
}
