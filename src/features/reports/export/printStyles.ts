import { COLORS } from '~/theme/colors';

import type { Markup } from './markup';

export const PRINT_COLORS = COLORS.light;

const { brand, control, inset, muted, outline, primary, warning } = PRINT_COLORS;

const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Gujarati',
  'Oriya',
];

// One page needs several scripts, as names and notes keep their own. Without Noto, as on iOS, the
// web view falls back to the system's font for each script.
const FONT_FAMILY = [
  "'Noto Sans'",
  ...SCRIPTS.map((script) => `'Noto Sans ${script}'`),
  '-apple-system',
  'sans-serif',
].join(', ');

export const PRINT_STYLES: Markup = {
  source: `
@page { size: A4; margin: 15mm; @bottom-right { content: counter(page) ' / ' counter(pages); color: ${muted}; font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${primary}; font: 9.5pt/1.55 ${FONT_FAMILY}; overflow-wrap: break-word; }
h1 { margin: 2pt 0 10pt; font-size: 19pt; line-height: 1.4; }
h2 { margin: 0 0 7pt; padding-bottom: 3pt; border-bottom: 1px solid ${outline}; color: ${brand}; font-size: 12pt; }
h3 { margin: 10pt 0 3pt; font-size: 10pt; }
h1, h2, h3, th, strong { font-weight: 600; }
h2, h3 { break-after: avoid; }
p { margin: 0 0 5pt; white-space: pre-line; }
svg { display: block; width: 100%; font-family: ${FONT_FAMILY}; }
header { display: flex; align-items: flex-start; gap: 18pt; padding-top: 10pt; border-top: 4pt solid ${brand}; }
.heading { flex: 1; min-width: 0; }
.brand { color: ${brand}; font-weight: 600; }
.map { flex: 0 0 68mm; padding-right: 1pt; }
.fact { display: flex; gap: 8pt; margin-bottom: 3pt; white-space: pre-line; }
.fact > :first-child { flex: 0 0 34%; min-width: 0; color: ${muted}; }
.fact > :last-child { min-width: 0; }
section { margin-top: 15pt; }
section.short, tr, .tiles, figure { break-inside: avoid; }
figure { margin: 0; }
.note, .hint, figcaption { color: ${muted}; font-size: 8.5pt; }
.note { margin: 5pt 0 0; break-before: avoid; }
.tiles { display: flex; gap: 6pt; margin-bottom: 6pt; }
.tiles > div { flex: 1; min-width: 0; padding: 6pt 10pt; border-radius: 5pt; background: ${inset}; }
.tiles strong { display: block; font-size: 13pt; line-height: 1.35; }
.primary > div { background: ${PRINT_COLORS['brand-soft']}; }
.primary strong { color: ${brand}; font-size: 21pt; }
.warning { padding: 6pt 10pt; border-radius: 5pt; background: ${PRINT_COLORS['warning-soft']}; color: ${warning}; }
table { width: 100%; margin-bottom: 4pt; border-collapse: collapse; table-layout: fixed; font-size: 9pt; }
th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; border-bottom: 1px solid ${outline}; }
th { border-bottom-color: ${control}; color: ${muted}; font-size: 8pt; vertical-align: bottom; }
.numeric { text-align: right; }
.italic { font-style: italic; }
.status { display: inline-block; width: 7pt; height: 7pt; margin-right: 4pt; border-radius: 50%; }
.species th:last-child { width: 13%; }
.wide { font-size: 8pt; }
.wide th:nth-child(1) { width: 18.5%; }
.wide th:nth-child(2), .wide th:nth-child(4) { width: 15.3%; }
.wide th:nth-child(3) { width: 23%; }
.calendar th { font-size: 7pt; }
.calendar th:first-child { width: 19%; }
.calendar .numeric { padding-inline: 0; text-align: center; }
`,
};
