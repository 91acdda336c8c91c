import memoize from 'lodash/memoize';

import { getLocale } from './languages';

const INDIC_DIGIT = /[०-९০-৯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Replaces the digits of Indian scripts with 0-9 and leaves all other characters. */
export function normalizeDigits(text: string): string {
  // In each of these Unicode blocks, the code points of the digits end in hexadecimal 6 to F.
  return text.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

// Constructing a formatter costs far more than using one, and list rows format many values.
const getNumberFormat = memoize(
  (language: string, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(getLocale(language), options),
  (language, options) => language + JSON.stringify(options),
);

export function formatNumber(
  value: number,
  language: string,
  options: Intl.NumberFormatOptions = {},
): string {
  return getNumberFormat(language, options).format(value);
}

/** An area or a length that is computed from an outline has at most three reliable digits. */
export function roundMeasure(value: number): number {
  return Number(value.toPrecision(3));
}
