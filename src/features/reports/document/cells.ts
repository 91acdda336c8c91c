import type { Schemas } from '~/api/schemas';
import { formatDate, type DateStyle } from '~/lib/dates';
import { formatNumber } from '~/lib/numbers';

import type { Block, Cell, DocumentLocale, Table } from './types';

export function buildNumberCell(
  value: number,
  { language }: DocumentLocale,
  fractionDigits = 0,
): Cell {
  const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
  return {
    text: formatNumber(value, language, options),
    value: Number(value.toFixed(fractionDigits)),
  };
}

/** `value` is YYYY-MM-DD or YYYY-MM. */
export function buildDateCell(
  value: string,
  { language }: DocumentLocale,
  style?: DateStyle,
): Cell {
  return { text: formatDate(value, language, style), value };
}

/** A table whose first column names the row and whose other columns hold numbers. */
export function buildCountTable(labels: string[], rows: Cell[][], caption?: string): Table {
  return {
    caption,
    columns: labels.map((label, index) => ({ label, isNumeric: index > 0 })),
    rows,
  };
}

export function listSpeciesColumns({ t }: DocumentLocale): Table['columns'] {
  return [t('reports.localName'), t('reports.scientificName'), t('reports.category')].map(
    (label) => ({ label }),
  );
}

export function listSpeciesCells(
  { localNames, scientificName, status }: Schemas['Species'],
  { t, language }: DocumentLocale,
): Cell[] {
  return [
    { text: localNames[language] ?? localNames.en ?? '' },
    { text: scientificName, isItalic: true },
    { text: `${t(`common.redList.${status}`)} (${status})`, status },
  ];
}

export function buildSpeciesBlock(
  entries: Schemas['SpeciesCount'][],
  locale: DocumentLocale,
  caption?: string,
): Block {
  const columns = [
    ...listSpeciesColumns(locale),
    { label: locale.t('insights.records'), isNumeric: true },
  ];
  const rows = entries.map(({ species, recordCount }) => [
    ...listSpeciesCells(species, locale),
    buildNumberCell(recordCount, locale),
  ]);
  return { kind: 'species', entries, table: { caption, columns, rows } };
}
