import { getAxisMaximum } from '~/components/charts/getAxisMaximum';
import { formatMonthName, getSeasonOfMonth, MONTHS_IN_SEASON_ORDER, SEASONS } from '~/lib/dates';
import { formatNumber } from '~/lib/numbers';
import { SEASON_TINTS } from '~/theme/chartColors';

import { getLineChartDomain } from '../document/chartScales';
import type { CalendarRow, DocumentLocale, LineChartData } from '../document/types';
import { markup, type Markup } from './markup';
import { PRINT_COLORS } from './printStyles';

const WIDTH = 680;
const HEIGHT = 160;
const PLOT = { left: 48, right: 676, top: 24, bottom: 136 };
const PLOT_WIDTH = PLOT.right - PLOT.left;
const LABEL_BASELINE = PLOT.bottom + 17;

const { brand, muted, outline, warning } = PRINT_COLORS;

const scaleY = (value: number, maximum: number) =>
  PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / maximum;

function renderLabel(text: string, x: number, y: number, anchor = 'middle', color = muted): Markup {
  return markup`<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="11" fill="${color}">${text}</text>`;
}

function renderGrid(maximum: number, { language }: DocumentLocale): Markup[] {
  return [0, maximum / 2, maximum].map((tick) => {
    const y = scaleY(tick, maximum);
    return markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="${outline}"/>
      ${renderLabel(formatNumber(tick, language), PLOT.left - 6, y + 4, 'end')}`;
  });
}

export function renderLineChart(chart: LineChartData, locale: DocumentLocale): Markup {
  const { xMaximum, yMaximum } = getLineChartDomain(chart);
  const scaleX = (value: number) => PLOT.left + (PLOT_WIDTH * value) / xMaximum;
  const line = chart.points
    .map(({ x, y }) => `${scaleX(x).toFixed(1)} ${scaleY(y, yMaximum).toFixed(1)}`)
    .join('L');
  const getAnchor = (x: number) => {
    if (x === 0) return 'start';
    return x === xMaximum ? 'end' : 'middle';
  };
  const referenceY = scaleY(chart.reference?.y ?? 0, yMaximum);

  return markup`<figure><svg viewBox="0 0 ${WIDTH} ${HEIGHT}">
    ${renderLabel(chart.yLabel, 1, 12, 'start')}
    ${renderGrid(yMaximum, locale)}
    <path d="M${PLOT.left} ${PLOT.bottom}L${line}V${PLOT.bottom}Z" fill="${brand}" fill-opacity="0.12"/>
    <path d="M${line}" fill="none" stroke="${brand}" stroke-width="2" stroke-linejoin="round"/>
    ${
      chart.reference &&
      markup`<path d="M${PLOT.left} ${referenceY}H${PLOT.right}" stroke="${warning}" stroke-dasharray="5 4"/>
      ${renderLabel(chart.reference.label, PLOT.right, referenceY - 6, 'end', warning)}`
    }
    ${chart.xTicks.map(({ x, label }) => renderLabel(label, scaleX(x), LABEL_BASELINE, getAnchor(x)))}
  </svg>${chart.xLabel && markup`<figcaption class="numeric">${chart.xLabel}</figcaption>`}</figure>`;
}

export function renderMonthChart({ values }: CalendarRow, locale: DocumentLocale): Markup {
  const { t, language } = locale;
  // The margin keeps a bar's value below the season's name.
  const maximum = getAxisMaximum(Math.max(...values) * 1.15);
  const columnWidth = PLOT_WIDTH / MONTHS_IN_SEASON_ORDER.length;

  // Aligned to the right, a long name of the last, narrow season extends into the chart.
  const bands = SEASONS.map((season) => {
    const isInSeason = (month: number) => getSeasonOfMonth(month) === season;
    const x = PLOT.left + MONTHS_IN_SEASON_ORDER.findIndex(isInSeason) * columnWidth;
    const width = MONTHS_IN_SEASON_ORDER.filter(isInSeason).length * columnWidth;
    return markup`<rect x="${x}" width="${width}" height="${PLOT.bottom}" fill="${SEASON_TINTS[season].light}"/>
      ${renderLabel(t(`common.seasons.${season}`), x + width - 8, 16, 'end')}`;
  });
  const columns = MONTHS_IN_SEASON_ORDER.map((month, index) => {
    const value = values[month - 1] ?? 0;
    const x = PLOT.left + (index + 0.5) * columnWidth;
    const y = scaleY(value, maximum);
    return markup`<rect x="${x - 14}" y="${y}" width="28" height="${PLOT.bottom - y}" rx="2" fill="${brand}"/>
      ${renderLabel(formatNumber(value, language), x, y - 4)}
      ${renderLabel(formatMonthName(month, language), x, LABEL_BASELINE)}`;
  });
  return markup`<figure><svg viewBox="0 0 ${WIDTH} ${HEIGHT}">${bands}${renderGrid(maximum, locale)}${columns}</svg></figure>`;
}
