import { formatCsv } from '~/lib/csv';

import type { Block, Cell, Figure, ReportDocument } from '../document/types';

type Row = (string | number)[];

const getCellValue = ({ value, text }: Cell) => value ?? text;
const toFigureRow = (figure: Figure): Row => [
  figure.label,
  getCellValue(figure),
  ...(figure.hint ? [figure.hint] : []),
];
const listTextRows = (...texts: (string | undefined)[]): Row[] =>
  texts.flatMap((text) => (text ? [[text]] : []));

function listBlockRows(block: Block): Row[] {
  if (block.kind === 'text') return listTextRows(block.text);
  if (block.kind === 'warning') return listTextRows(block.title, block.text);
  if ('figures' in block) return block.figures.map(toFigureRow);
  const { caption, columns, rows } = block.table;
  return [
    ...listTextRows(caption),
    columns.map(({ label }) => label),
    ...rows.map((cells) => cells.map(getCellValue)),
  ];
}

/** The sections follow one another, each after an empty row. A chart becomes its table. */
export function renderCsv({ title, facts, sections }: ReportDocument): string {
  return formatCsv([
    [title],
    ...facts.map(toFigureRow),
    ...sections.flatMap((section) => [
      [],
      ...listTextRows(section.title),
      ...section.blocks.flatMap(listBlockRows),
      ...listTextRows(section.note),
    ]),
  ]);
}
