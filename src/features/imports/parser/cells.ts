import { normalizeDigits } from '~/lib/numbers';

const MISSING_VALUE = /^(na|n\/a|#n\/a|nan|null|-+|–|—)$/i;

/** The apostrophe that keeps a spreadsheet from running text as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\n\r])/;

/** Returns the text of a cell, or '' for a missing value. */
export function cleanCell(cell: string | undefined = ''): string {
  const text = cell.trim().replace(FORMULA_GUARD, '');
  return MISSING_VALUE.test(text) ? '' : text;
}

/** Prepares a date, coordinate or count: Latin digits, lower case, single spaces, plain hyphens. */
export function normalizeValue(text: string): string {
  return normalizeDigits(text)
    .replace(/[！-～]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Cuts to `maxLength` UTF-16 code units without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '') : text;
}
