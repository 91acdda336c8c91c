import uniq from 'lodash/uniq';

import type { Schemas } from '~/api/schemas';
import { SEASONS } from '~/lib/dates';

import { buildCountTable, buildNumberCell, buildSpeciesBlock } from './cells';
import { formatPeriod } from './scopeText';
import type { Block, Cell, DocumentLocale, DocumentSection } from './types';

type Details = Schemas['InsightDetails'];

export function buildYearsSection(
  { seasonYears }: Details,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const labels = [t('insights.year'), ...SEASONS.map((season) => t(`common.seasons.${season}`))];
  const years = uniq(
    seasonYears.filter((entry) => entry.recordCount > 0).map((entry) => entry.year),
  ).reverse();

  function buildTableBlock(measure: 'richness' | 'recordCount', caption: string): Block {
    const rows = years.map((year) => [
      { text: String(year) },
      ...SEASONS.map((season): Cell => {
        const entry = seasonYears.find(
          (candidate) => candidate.year === year && candidate.season === season,
        );
        if (!entry) return { text: '–', value: '' };
        const cell = buildNumberCell(entry[measure], locale);
        return entry.isPartial ? { text: `${cell.text}*`, value: `${entry[measure]}*` } : cell;
      }),
    ]);
    return { kind: 'table', table: buildCountTable(labels, rows, caption) };
  }

  return {
    title: t('insights.years.title'),
    blocks: [
      buildTableBlock('richness', t('insights.species')),
      buildTableBlock('recordCount', t('insights.records')),
    ],
    note: t('insights.years.note'),
  };
}

export function buildPreviousPeriodSection(
  insights: Schemas['Insights'],
  { previousPeriod: previous }: Details,
  locale: DocumentLocale,
): DocumentSection {
  const { t } = locale;
  const title = t('insights.previous.title');
  if (previous.recordCount === 0)
    return { title, blocks: [{ kind: 'text', text: t('insights.previous.none') }] };

  function buildRow(label: string, measure: 'richness' | 'recordCount'): Cell[] {
    const difference = insights[measure] - previous[measure];
    const change = buildNumberCell(difference, locale);
    return [
      { text: label },
      buildNumberCell(previous[measure], locale),
      buildNumberCell(insights[measure], locale),
      difference > 0 ? { ...change, text: `+${change.text}` } : change,
    ];
  }

  function listChangeBlocks(change: 'newlyRecorded' | 'notRecordedAgain'): Block[] {
    const { speciesCount, items } = previous[change];
    const caption = t(`insights.previous.${change}`, { total: speciesCount });
    if (speciesCount === 0) return [{ kind: 'text', text: caption }];
    const block = buildSpeciesBlock(items, locale, caption);
    if (speciesCount === items.length) return [block];
    return [
      block,
      { kind: 'text', text: t('insights.previous.listLimit', { total: items.length }) },
    ];
  }

  const table = buildCountTable(
    ['', t('insights.previous.before'), t('insights.previous.now'), t('insights.previous.change')],
    [buildRow(t('insights.species'), 'richness'), buildRow(t('insights.records'), 'recordCount')],
  );
  return {
    title,
    blocks: [
      {
        kind: 'text',
        text: t('insights.previous.period', { period: formatPeriod(previous, locale) }),
      },
      { kind: 'table', table },
      ...listChangeBlocks('newlyRecorded'),
      ...listChangeBlocks('notRecordedAgain'),
    ],
    note: t('insights.previous.note'),
  };
}
