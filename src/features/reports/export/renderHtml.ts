import { clsx } from 'clsx';

import { RED_LIST_COLORS } from '~/theme/redListColors';

import { getTintOpacity } from '../document/chartScales';
import type {
  Block,
  CalendarRow,
  Cell,
  DocumentLocale,
  DocumentSection,
  Figure,
  ReportDocument,
  Table,
} from '../document/types';
import { markup, type Markup } from './markup';
import { PRINT_COLORS, PRINT_STYLES } from './printStyles';
import { renderLineChart, renderMonthChart } from './renderCharts';
import { renderOutlineMap } from './renderOutlineMap';

/** A section with more table rows may continue on the next page. */
const MAX_UNBROKEN_ROW_COUNT = 12;
const MAX_NARROW_COLUMN_COUNT = 5;

function renderCell({ text, isItalic, status }: Cell, isNumeric?: boolean, style = ''): Markup {
  const dot =
    status &&
    markup`<span class="status" style="background: ${RED_LIST_COLORS[status].fill}"></span>`;
  return markup`<td class="${clsx({ numeric: isNumeric, italic: isItalic })}" style="${style}">${dot}${text}</td>`;
}

function renderTable(
  { caption, columns, rows }: Table,
  className: string,
  getCellStyle?: (rowIndex: number, columnIndex: number) => string,
): Markup {
  const headers = columns.map(
    ({ label, isNumeric }) => markup`<th class="${clsx({ numeric: isNumeric })}">${label}</th>`,
  );
  const body = rows.map(
    (cells, rowIndex) =>
      markup`<tr>${cells.map((cell, index) => renderCell(cell, columns[index]?.isNumeric, getCellStyle?.(rowIndex, index)))}</tr>`,
  );
  return markup`${caption && markup`<h3>${caption}</h3>`}
    <table class="${className}"><thead><tr>${headers}</tr></thead><tbody>${body}</tbody></table>`;
}

function renderCalendar(table: Table, rows: CalendarRow[]): Markup {
  return renderTable(table, 'calendar', (rowIndex, columnIndex) => {
    const values = rows[rowIndex]?.values ?? [];
    const alpha = Math.round(255 * getTintOpacity(values[columnIndex - 1] ?? 0, values));
    return `background: ${PRINT_COLORS.brand}${alpha.toString(16).padStart(2, '0')}`;
  });
}

function renderFigure({ label, text, hint }: Figure): Markup {
  return markup`<div><strong>${text}</strong>${label}${hint && markup`<div class="hint">${hint}</div>`}</div>`;
}

function renderBlock(block: Block, locale: DocumentLocale): Markup {
  switch (block.kind) {
    case 'text':
      return markup`<p>${block.text}</p>`;
    case 'warning':
      return markup`<p class="warning">${block.title && markup`<strong>${block.title}</strong><br>`}${block.text}</p>`;
    case 'tiles':
    case 'figures':
      return markup`<div class="${clsx('tiles', { primary: block.isPrimary })}">${block.figures.map(renderFigure)}</div>`;
    case 'table':
      return renderTable(
        block.table,
        clsx({ wide: block.table.columns.length > MAX_NARROW_COLUMN_COUNT }),
      );
    case 'species':
      return renderTable(block.table, 'species');
    case 'calendar':
      return renderCalendar(block.table, block.rows);
    case 'months':
      return renderMonthChart(block.row, locale);
    case 'line':
      return renderLineChart(block.chart, locale);
  }
}

function renderSection({ title, blocks, note }: DocumentSection, locale: DocumentLocale): Markup {
  const rows = blocks.flatMap((block) =>
    block.kind === 'table' || block.kind === 'species' ? block.table.rows : [],
  );
  // A long note by the author must not leave the first page empty.
  const isShort =
    rows.length <= MAX_UNBROKEN_ROW_COUNT && !blocks.every((block) => block.kind === 'text');
  return markup`<section class="${clsx({ short: isShort })}">
    ${title && markup`<h2>${title}</h2>`}
    ${blocks.map((block) => renderBlock(block, locale))}
    ${note && markup`<p class="note">${note}</p>`}
  </section>`;
}

/** A self-contained A4 page for the print adapter. It loads nothing and runs no script. */
export function renderHtml(
  { title, facts, outline, sections }: ReportDocument,
  locale: DocumentLocale,
): string {
  return markup`<!doctype html>
<html lang="${locale.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${PRINT_STYLES}</style>
</head>
<body>
  <header>
    <div class="heading">
      <div class="brand">${locale.t('common.appName')}</div>
      <h1>${title}</h1>
      ${facts.map(({ label, text }) => markup`<div class="fact"><span>${label}</span><span>${text}</span></div>`)}
    </div>
    ${outline && markup`<div class="map">${renderOutlineMap(outline)}</div>`}
  </header>
  ${sections.map((section) => renderSection(section, locale))}
</body>
</html>`.source;
}
